import { StyleSheet, View } from 'react-native';
import { isInStrikeZone, type Zone } from '../../domain/zones';
import { AppText } from '../common';
import { useCellStyle, ZoneGrid } from '../grid';
import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
    {
        heading: 'The view',
        text: 'The grid is what you see from behind the catcher. Tap the cell where the pitch crossed the plate, and it is saved at once. The pitch type stays as you left it.',
    },
    {
        heading: 'Corner misses',
        text: 'The grid has no corners. For a pitch that is both high and wide, or low and wide, tap the nearer outside cell.',
    },
    {
        heading: 'A strike outside the zone',
        text: 'If the batter swings at a pitch outside the zone or fouls it off, tap Strike (swing/foul) and then the cell. The toggle turns itself off after one pitch.',
    },
    {
        heading: 'A mis-tap',
        text: 'Undo takes back the last pitch. Flip turns it from a strike to a ball, or back. Tap the line between them to correct any pitch.',
    },
    { heading: 'No sound?', text: 'Sounds follow the silent switch. On Android, vibrate mode mutes them too.' },
];

export function HelpScreen() {
    return (
        <ArticleScreen title="How to chart" sections={SECTIONS}>
            <ZoneGrid style={styles.grid} renderCell={(zone) => <ExampleCell zone={zone} />} />
        </ArticleScreen>
    );
}

function ExampleCell({ zone }: { zone: Zone }) {
    return (
        <View style={useCellStyle(zone)} aria-hidden>
            <AppText fitsBox>{isInStrikeZone(zone) ? 'Strike' : 'Ball'}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { width: '100%', maxWidth: 360, height: 240, alignSelf: 'center' },
});

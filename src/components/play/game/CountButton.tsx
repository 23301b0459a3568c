import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../../domain/situation';
import { selectSituation } from '../../../state/charting/chartingSelectors';
import { useAppSelector } from '../../../state/hooks';
import { RADIUS, SCOREBOARD } from '../../../styles/theme';
import { ScoreboardFigure, Touchable } from '../../common';
import { SituationDialog } from './SituationDialog';

export function CountButton() {
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <Touchable
                accessibilityHint="Changes the batter, the count or the inning"
                onPress={() => setIsDialogOpen(true)}
                style={styles.button}
                testID="edit-situation"
            >
                <CountFigure />
            </Touchable>
            {isDialogOpen && <SituationDialog onClose={() => setIsDialogOpen(false)} />}
        </>
    );
}

function CountFigure() {
    const situation = useAppSelector(selectSituation);
    return <ScoreboardFigure label={`Inning ${situation.inning}`} value={formatCount(situation)} testID="count" />;
}

const styles = StyleSheet.create({
    button: { flex: 1.1, flexDirection: 'row', borderRadius: RADIUS.panel, backgroundColor: SCOREBOARD.panel },
});

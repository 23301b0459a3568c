import { StyleSheet, View } from 'react-native';
import appConfig from '../../../app.json';
import { SPACE, useColors } from '../../styles/theme';
import { AppText, Wordmark } from '../common';
import { ArticleScreen } from './ArticleScreen';

const SECTIONS = [
    {
        heading: 'Privacy',
        text: 'Mittmark has no account and uses no network. What you chart is stored on this phone. It leaves only when you save or share it, or as part of your phone’s own backup.',
    },
    {
        heading: 'Typeface',
        text: 'IBM Plex Sans, © 2017 IBM Corp., with Reserved Font Name “Plex”. Used under the SIL Open Font License 1.1 (openfontlicense.org).',
    },
    {
        heading: 'Icons',
        text: 'Material Design Icons by Pictogrammers, and Material Symbols by Google. Used under the Apache License 2.0 (apache.org/licenses/LICENSE-2.0).',
    },
];

export function AboutScreen() {
    const colors = useColors();
    return (
        <ArticleScreen title="About" sections={SECTIONS}>
            <View style={styles.identity}>
                <Wordmark color={colors.text} isLarge />
                <AppText isMuted>{`Version ${appConfig.expo.version}`}</AppText>
            </View>
        </ArticleScreen>
    );
}

const styles = StyleSheet.create({
    identity: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.lg },
});

import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/format';
import { describePitch, getResult, RULING_NAMES } from '../../domain/pitch';
import type { Session } from '../../domain/session';
import { describeEvent } from '../../domain/sessionEvent';
import { selectLastOutcomeName, selectLastPitch, selectTrailingEvent } from '../../state/charting/chartingSelectors';
import { flipLastPitch, undoLastEntry } from '../../state/charting/correctionThunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createThemedStyles, RADIUS, SIZE, SPACE, useColors } from '../../styles/theme';
import { AppIcon, AppText, Row, Touchable } from '../common';
import { PanelButton } from './PanelButton';
import { SpeedButton } from './SpeedButton';

interface LastPitchRowProps {
    session: Session;
}

export function LastPitchRow({ session }: LastPitchRowProps) {
    const styles = useStyles();
    const colors = useColors();
    const dispatch = useAppDispatch();
    return (
        <Row style={styles.row}>
            <PanelButton text="Undo" icon="undo" isCompact onPress={() => dispatch(undoLastEntry())} testID="undo" />
            <Touchable
                accessibilityHint="Opens the pitch log"
                onPress={() => router.navigate(`/session/${session.id}/log`)}
                style={styles.line}
                testID="open-live-log"
            >
                <LastPitchText session={session} />
                <AppIcon name="chevron-right" color={colors.mutedText} size={18} />
            </Touchable>
            {session.recordsSpeed && <SpeedButton />}
            <PanelButton
                text="Flip"
                aria-label="Flip the last pitch between strike and ball"
                icon="swap-vertical"
                isCompact
                onPress={() => dispatch(flipLastPitch())}
                testID="flip"
            />
        </Row>
    );
}

function LastPitchText({ session }: LastPitchRowProps) {
    const styles = useStyles();
    const colors = useColors();
    const lastPitch = useAppSelector(selectLastPitch);
    const trailingEvent = useAppSelector(selectTrailingEvent);
    const outcomeName = useAppSelector(selectLastOutcomeName);

    const resultName = lastPitch && RULING_NAMES[lastPitch.call ?? getResult(lastPitch)];
    const pitchText = lastPitch
        ? describePitch(lastPitch, session.pitchLabels, outcomeName ?? resultName)
        : 'Tap where the pitch crossed';
    // After an event, Flip and the marks still act on the last pitch, so it stays in view.
    const eventText = trailingEvent && joinDetails(lastPitch && `#${lastPitch.seq}`, resultName, describeEvent(trailingEvent));
    return (
        <AppText
            variant="smallLabel"
            aria-live="polite"
            color={outcomeName || trailingEvent ? colors.warningText : colors.text}
            fitsBox
            numberOfLines={2}
            style={styles.text}
            testID="last-pitch"
        >
            {eventText ?? pitchText}
        </AppText>
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        row: { gap: 6 },
        line: {
            flex: 1,
            height: SIZE.touchTarget,
            flexDirection: 'row',
            alignItems: 'center',
            paddingLeft: SPACE.sm,
            borderRadius: RADIUS.panel,
            backgroundColor: colors.tint,
        },
        text: { flex: 1 },
    })
);

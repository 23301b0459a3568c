import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { createThemedStyles, SCOREBOARD, SPACE } from '../../styles/theme';
import { ZoneGrid } from '../grid';
import { PadCell } from './PadCell';

export function Pad() {
    const styles = useStyles();
    const isChoosingTarget = useAppSelector((state) => state.charting.isChoosingTarget);
    return (
        <ZoneGrid
            style={[styles.pad, isChoosingTarget && styles.targetMode]}
            renderCell={(zone) => <PadCell zone={zone} isChoosingTarget={isChoosingTarget} />}
            testID="pad"
        />
    );
}

const useStyles = createThemedStyles((colors) =>
    StyleSheet.create({
        pad: { flex: 1 },
        // The border replaces the grid's padding, so the cells keep their size.
        targetMode: { padding: 0, borderWidth: SPACE.xs, borderColor: SCOREBOARD.amber, backgroundColor: colors.warningTint },
    })
);

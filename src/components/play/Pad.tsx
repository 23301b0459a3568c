import { StyleSheet } from 'react-native';
import { ZoneGrid } from '../grid';
import { PadCell } from './PadCell';

export function Pad() {
    return <ZoneGrid style={styles.pad} renderCell={(zone) => <PadCell zone={zone} />} testID="pad" />;
}

const styles = StyleSheet.create({
    pad: { flex: 1 },
});

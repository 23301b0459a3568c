import { StyleSheet } from 'react-native';
import { describeZone, type Zone } from '../../domain/zones';
import { useColors } from '../../styles/theme';
import { AppIcon, Touchable } from '../common';
import { useCellStyle } from './cellStyles';
import { ZoneGrid } from './ZoneGrid';

interface ZonePickerProps {
    value: Zone;
    onChange: (zone: Zone) => void;
    describeCell?: (zone: Zone) => string;
    caption?: string;
}

export function ZonePicker({ value, onChange, describeCell = describeZone, caption }: ZonePickerProps) {
    const renderCell = (zone: Zone) => (
        <PickerCell zone={zone} label={describeCell(zone)} isSelected={zone === value} onSelect={onChange} />
    );
    return <ZoneGrid style={styles.grid} renderCell={renderCell} caption={caption} />;
}

interface PickerCellProps {
    zone: Zone;
    label: string;
    isSelected: boolean;
    onSelect: (zone: Zone) => void;
}

function PickerCell({ zone, label, isSelected, onSelect }: PickerCellProps) {
    const colors = useColors();
    const cellStyle = useCellStyle(zone);
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(zone)}
            style={[cellStyle, isSelected && { backgroundColor: colors.selected }]}
            testID={`pick-zone-${zone}`}
        >
            {isSelected && <AppIcon name="baseball" color={colors.onSelected} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    grid: { height: 204 },
});

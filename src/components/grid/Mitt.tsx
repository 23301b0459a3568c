import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { SCOREBOARD } from '../../styles/theme';

interface MittProps {
    size: number;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** Marks the target. */
export const Mitt = memo(function Mitt({ size, style, testID }: MittProps) {
    return (
        <View style={style} testID={testID}>
            <Svg
                width={size}
                height={size}
                viewBox="0 0 32 32"
                fill="none"
                stroke={SCOREBOARD.navy}
                strokeWidth={1.6}
                strokeLinecap="round"
            >
                <Path
                    d="M18 2C26 2 30.5 8 30.5 15C30.5 21 27 25.5 23 27.5L22.5 30.5H11L10.5 27.5C5 25 1.5 19 1.5 13C1.5 8 6 7 8.5 11.5C9 6 12 2 18 2Z"
                    fill={SCOREBOARD.amber}
                    strokeLinejoin="round"
                />
                <Circle cx={18} cy={16.5} r={5} />
                <Path d="M8.5 11.5L10.5 17M14 7L15 9M19 5.5V8M24 7.5L22.7 9.5M11 26.5H22.5" />
            </Svg>
        </View>
    );
});

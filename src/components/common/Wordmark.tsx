import { memo } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { LOGO_CELLS } from '../../styles/logo';
import { SCOREBOARD } from '../../styles/theme';
import { AppText } from './AppText';
import { Row } from './Row';

interface WordmarkProps {
    color: string;
    isLarge?: boolean;
}

export const Wordmark = memo(function Wordmark({ color, isLarge }: WordmarkProps) {
    const size = isLarge ? 44 : 20;
    return (
        <Row>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                {LOGO_CELLS.map(({ zone, isBall, rect }) => (
                    <Rect key={zone} {...rect} fill={isBall ? SCOREBOARD.amber : color} />
                ))}
            </Svg>
            <AppText variant={isLarge ? 'display' : 'smallLabel'} color={color} allowFontScaling={false}>
                Mittmark
            </AppText>
        </Row>
    );
});

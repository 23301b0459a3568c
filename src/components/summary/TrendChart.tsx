import { StyleSheet, View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { formatMonthDay } from '../../domain/calendar';
import { SESSION_KIND_NAMES } from '../../domain/session';
import type { TrendPoint } from '../../domain/statistics/progress';
import { useColors } from '../../styles/theme';
import { AppText, Fill } from '../common';

const CHART_HEIGHT = 120;
const MARGIN = 8;
const AXIS_WIDTH = 30;
const GRID_RATES = [0, 0.5, 1];

const getY = (rate: number) => MARGIN + (1 - rate) * (CHART_HEIGHT - 2 * MARGIN);

interface TrendChartProps {
    points: readonly TrendPoint[];
    color: string;
}

/** Games are filled dots on a solid line; bullpens are hollow dots on a dashed one. */
export function TrendChart({ points, color }: TrendChartProps) {
    const colors = useColors();
    const dots = points.flatMap(({ session, pitchCount, strikeRate }, index) =>
        pitchCount === 0
            ? []
            : { x: `${((index + 0.5) * 100) / points.length}%`, y: getY(strikeRate), isGame: session.kind === 'game' }
    );

    return (
        <View style={styles.chart} testID="trend-chart">
            {GRID_RATES.map((rate) => (
                <AppText
                    key={rate}
                    variant="tiny"
                    isMuted
                    allowFontScaling={false}
                    aria-hidden
                    style={[styles.axisLabel, { top: getY(rate) - MARGIN }]}
                >{`${rate * 100}%`}</AppText>
            ))}
            <Svg width="100%" height={CHART_HEIGHT}>
                {GRID_RATES.map((rate) => (
                    <Line key={rate} x1="2%" x2="100%" y1={getY(rate)} y2={getY(rate)} stroke={colors.outline} />
                ))}
                {dots.map(({ x, y, isGame }, index) => {
                    const next = dots.slice(index + 1).find((dot) => dot.isGame === isGame);
                    return (
                        next && (
                            <Line
                                key={x}
                                x1={x}
                                y1={y}
                                x2={next.x}
                                y2={next.y}
                                stroke={color}
                                strokeWidth={2}
                                strokeDasharray={isGame ? undefined : '4 4'}
                            />
                        )
                    );
                })}
                {dots.map(({ x, y, isGame }) => (
                    <Circle key={x} cx={x} cy={y} r={5} stroke={color} strokeWidth={2} fill={isGame ? color : colors.surface} />
                ))}
            </Svg>
            <View style={styles.labels}>
                {points.map(({ session, strikePercent }) => (
                    <Fill key={session.id} accessible testID="trend-point">
                        <AppText variant="smallLabel" isCentered fitsBox>
                            {strikePercent}
                        </AppText>
                        <AppText
                            variant="tiny"
                            isMuted
                            isCentered
                            fitsBox
                            numberOfLines={2}
                        >{`${SESSION_KIND_NAMES[session.kind]}\n${formatMonthDay(session.date)}`}</AppText>
                    </Fill>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { paddingLeft: AXIS_WIDTH },
    axisLabel: { position: 'absolute', left: 0, width: AXIS_WIDTH, textAlign: 'right' },
    labels: { flexDirection: 'row' },
});

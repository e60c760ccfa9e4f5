import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatMonthDay, formatShortDate } from '../../domain/formatDate'
import { formatGoalHours } from '../../domain/formatDuration'
import { findHoldingPeriod } from '../../domain/holdingPeriod'
import { countDaysBetween, type LocalDate } from '../../domain/localDate'
import { buildRunningTotal } from '../../domain/progressSeries'
import type { CountedLog } from '../../domain/totals'
import { useAppTheme } from '../../theme/theme'
import { calculateChartGeometry } from './chartGeometry'
import { ChartLabel } from './ChartLabel'
import { LegendItem } from './LegendItem'
import { describeRunningTotal } from './progressText'
import { RunningTotalPlot } from './RunningTotalPlot'

const PLOT_HEIGHT = 128
const TODAY_LABEL_WIDTH = 48
/** The distance from either edge within which "Today" would touch a date label. */
const TODAY_LABEL_MARGIN = 72
const TODAY_LABEL_MARGIN_WITH_YEAR = 108
/** On a longer axis, a month and day alone are ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 330

interface RunningTotalChartProps {
    log: CountedLog
    today: LocalDate
}

export function RunningTotalChart({ log, today }: RunningTotalChartProps) {
    const { colors } = useAppTheme()
    const [width, setWidth] = useState(0)
    const series = buildRunningTotal(log, today)
    const geometry = calculateChartGeometry({
        series,
        today,
        holdingEndDate: findHoldingPeriod(log, today)?.endDate ?? null,
        width,
        height: PLOT_HEIGHT,
    })
    const { startDate, endDate, todayPoint, goalY, holdingEndX } = geometry
    const hasYear = countDaysBetween(startDate, endDate) > MAX_DAYS_WITHOUT_YEAR
    const formatDate = hasYear ? formatShortDate : formatMonthDay
    const margin = hasYear ? TODAY_LABEL_MARGIN_WITH_YEAR : TODAY_LABEL_MARGIN
    const hasTodayLabel = todayPoint.x > margin && todayPoint.x < width - margin

    return (
        <View
            accessible
            role="img"
            aria-label={describeRunningTotal(log, today)}
            onLayout={(event) => {
                setWidth(event.nativeEvent.layout.width)
            }}
        >
            <View style={styles.plot}>
                {width > 0 && (
                    <RunningTotalPlot
                        geometry={geometry}
                        width={width}
                        height={PLOT_HEIGHT}
                    />
                )}
                {goalY !== null && (
                    <ChartLabel
                        text={`Goal ${formatGoalHours(series.goalMinutes)} h`}
                        style={[
                            styles.goalLabel,
                            geometry.isGoalLabelOnRight &&
                                styles.rightGoalLabel,
                            { bottom: PLOT_HEIGHT - goalY + 2 },
                        ]}
                    />
                )}
            </View>
            <View style={styles.axis}>
                <ChartLabel text={formatDate(startDate)} />
                {hasTodayLabel && (
                    <ChartLabel
                        text="Today"
                        style={[
                            styles.todayLabel,
                            { left: todayPoint.x - TODAY_LABEL_WIDTH / 2 },
                        ]}
                    />
                )}
                <ChartLabel
                    text={endDate === today ? 'Today' : formatDate(endDate)}
                />
            </View>
            <View style={styles.legend}>
                {series.projection && (
                    <LegendItem
                        icon="dots-horizontal"
                        iconColor={colors.primary}
                        text="At this pace"
                    />
                )}
                {holdingEndX !== null && (
                    <LegendItem
                        icon="power-on"
                        iconColor={colors.outline}
                        text="Holding period ends"
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    plot: { height: PLOT_HEIGHT, marginTop: 26 },
    goalLabel: { position: 'absolute' },
    rightGoalLabel: { right: 16 },
    axis: { flexDirection: 'row', justifyContent: 'space-between' },
    todayLabel: {
        position: 'absolute',
        width: TODAY_LABEL_WIDTH,
        textAlign: 'center',
    },
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 16,
        marginTop: 8,
    },
})

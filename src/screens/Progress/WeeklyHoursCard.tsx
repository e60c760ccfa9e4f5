import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { formatMonthDay } from '../../domain/formatDate'
import { formatHours } from '../../domain/formatDuration'
import type { LocalDate } from '../../domain/localDate'
import { listRecentWeeks, type WeekTotals } from '../../domain/progressSeries'
import type { CountedLog } from '../../domain/totals'
import { CATEGORY_ICONS } from '../../theme/categories'
import { useAppTheme } from '../../theme/theme'
import { ChartLabel } from './ChartLabel'
import { LegendItem } from './LegendItem'
import { describeWeeks } from './progressText'

const MAX_BAR_HEIGHT = 110
const MIN_SEGMENT_HEIGHT = 3
const SEGMENT_GAP = 2
/** Keeps a few minutes from filling the chart. */
const MIN_SCALE_MINUTES = 60

interface WeeklyHoursCardProps {
    log: CountedLog
    today: LocalDate
}

export function WeeklyHoursCard({ log, today }: WeeklyHoursCardProps) {
    const { colors } = useAppTheme()
    const weeks = listRecentWeeks(log, today)
    const scaleMinutes = Math.max(
        MIN_SCALE_MINUTES,
        ...weeks.map(({ totalMinutes }) => totalMinutes),
    )

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <AppText role="heading" variant="titleMedium">
                    Hours per week
                </AppText>
                <View aria-hidden style={styles.legend}>
                    <LegendItem
                        icon={CATEGORY_ICONS.day}
                        iconColor={colors.dayBar}
                        text="Day"
                        tone="day"
                    />
                    <LegendItem
                        icon={CATEGORY_ICONS.night}
                        iconColor={colors.night}
                        text={log.goal.nightLabel}
                        tone="night"
                    />
                </View>
            </View>
            <View
                accessible
                role="img"
                aria-label={describeWeeks(weeks, today)}
            >
                <View style={styles.bars}>
                    {weeks.map((week) => (
                        <WeekBar
                            key={week.weekStart}
                            week={week}
                            scaleMinutes={scaleMinutes}
                        />
                    ))}
                </View>
                <View style={styles.axis}>
                    <ChartLabel
                        text={formatMonthDay(weeks[0]?.weekStart ?? today)}
                    />
                    <ChartLabel text="This week" />
                </View>
            </View>
        </Card>
    )
}

interface WeekBarProps {
    week: WeekTotals
    /** The minutes of a bar of full height. */
    scaleMinutes: number
}

/** Night is stacked on day, with a gap that separates them without color. */
function WeekBar({ week, scaleMinutes }: WeekBarProps) {
    const { colors } = useAppTheme()
    const getSegmentHeight = (minutes: number) =>
        minutes === 0
            ? 0
            : Math.max(
                  MIN_SEGMENT_HEIGHT,
                  (minutes / scaleMinutes) * MAX_BAR_HEIGHT,
              )
    const nightHeight = getSegmentHeight(week.nightMinutes)
    const dayHeight = getSegmentHeight(week.dayMinutes)
    const dayY = nightHeight > 0 ? nightHeight + SEGMENT_GAP : 0
    const segmentProps = { x: '12%', width: '76%', rx: 4 }

    return (
        <View style={styles.bar}>
            <ChartLabel
                text={formatHours(week.totalMinutes)}
                style={styles.value}
            />
            {week.totalMinutes > 0 && (
                <Svg
                    width="100%"
                    height={dayHeight > 0 ? dayY + dayHeight : nightHeight}
                >
                    <Rect
                        {...segmentProps}
                        height={nightHeight}
                        fill={colors.night}
                    />
                    <Rect
                        {...segmentProps}
                        transform={`translate(0 ${dayY})`}
                        height={dayHeight}
                        fill={colors.dayBar}
                    />
                </Svg>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    legend: { flexDirection: 'row', gap: 12 },
    bars: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        minHeight: MAX_BAR_HEIGHT,
        marginHorizontal: -4,
    },
    bar: { flex: 1, gap: 2 },
    value: { textAlign: 'center' },
    axis: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginTop: 6,
    },
})

import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { InfoNote } from '../../components/InfoNote'
import { formatDayHeader } from '../../domain/formatDate'
import {
    formatDuration,
    formatDurationInWords,
} from '../../domain/formatDuration'
import type { Goal } from '../../domain/goal'
import type { LocalDate } from '../../domain/localDate'
import { describeDayDifference, type LogDay } from '../../domain/logDays'

interface DayHeaderProps {
    day: LogDay
    goal: Goal
    today: LocalDate
}

export function DayHeader({ day, goal, today }: DayHeaderProps) {
    const title = formatDayHeader(day.date, today)
    const { totalMinutes } = day.logged
    const difference = describeDayDifference(day, goal)

    return (
        <View style={styles.header}>
            <View
                accessible
                role="heading"
                aria-label={`${title}, ${formatDurationInWords(totalMinutes)}`}
                style={styles.row}
            >
                <AppText variant="titleSmall" tone="muted" style={styles.title}>
                    {title}
                </AppText>
                <AppText variant="titleSmall" tone="muted">
                    {formatDuration(totalMinutes)}
                </AppText>
            </View>
            {difference !== null && <InfoNote text={difference} />}
        </View>
    )
}

const styles = StyleSheet.create({
    header: { gap: 4, paddingHorizontal: 4, paddingTop: 12, paddingBottom: 8 },
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
    title: { flexGrow: 1, flexShrink: 1 },
})

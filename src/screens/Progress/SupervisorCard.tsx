import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { formatHours } from '../../domain/formatDuration'
import { sumBySupervisor } from '../../domain/supervisors'
import type { CountedLog } from '../../domain/totals'
import { useHasLargeText } from '../../hooks/useHasLargeText'
import { useMembers } from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'

const BAR_HEIGHT = 10

interface SupervisorCardProps {
    log: CountedLog
}

export function SupervisorCard({ log }: SupervisorCardProps) {
    const { colors } = useAppTheme()
    const hasLargeText = useHasLargeText()
    const rows = sumBySupervisor(log, useMembers()).map(
        ({ supervisorId, name, counted }) => ({
            key: supervisorId,
            name,
            minutes: counted.totalMinutes,
            color: colors.primary,
        }),
    )
    // Earlier hours have no supervisor, but without them the rows would not add up to the total.
    const priorRow = {
        key: 'prior',
        name: 'Earlier hours',
        minutes: log.prior.counted.totalMinutes,
        color: colors.outline,
    }
    const allRows = priorRow.minutes > 0 ? [...rows, priorRow] : rows
    const maxMinutes = Math.max(1, ...allRows.map(({ minutes }) => minutes))

    return (
        <Card style={styles.card}>
            <AppText role="heading" variant="titleMedium">
                By supervisor
            </AppText>
            {allRows.map(({ key, name, minutes, color }) => (
                <View
                    key={key}
                    accessible
                    role="img"
                    aria-label={`${name}: ${formatHours(minutes)} hours`}
                    style={styles.row}
                >
                    <AppText
                        style={hasLargeText ? styles.nameAboveBar : styles.name}
                    >
                        {name}
                    </AppText>
                    <View style={styles.track}>
                        <View
                            style={[
                                styles.bar,
                                {
                                    width: `${(100 * minutes) / maxMinutes}%`,
                                    backgroundColor: color,
                                },
                            ]}
                        />
                    </View>
                    <AppText style={styles.hours}>
                        {`${formatHours(minutes)} h`}
                    </AppText>
                </View>
            ))}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 10 },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: 8,
    },
    nameAboveBar: { width: '100%' },
    name: { width: '34%' },
    track: { flex: 1 },
    bar: {
        height: BAR_HEIGHT,
        minWidth: BAR_HEIGHT,
        borderRadius: BAR_HEIGHT / 2,
    },
    hours: { minWidth: 48, textAlign: 'right' },
})

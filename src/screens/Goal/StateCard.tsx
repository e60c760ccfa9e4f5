import { Fragment } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider, Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { formatMonthYear } from '../../domain/formatDate'
import { formatGoalHours } from '../../domain/formatDuration'
import type { Goal } from '../../domain/goal'
import {
    formatHoldingPeriod,
    formatPermitAge,
    type StateRule,
} from '../../domain/stateRules'
import { useAppTheme, type Tone } from '../../theme/theme'

interface StateCardProps {
    rule: StateRule
    /** `rule` with the chosen variant applied. */
    goal: Goal
}

export function StateCard({ rule, goal }: StateCardProps) {
    const { colors } = useAppTheme()
    const { totalMinutes, dayMinutes, nightMinutes, weatherMinutes } =
        goal.required
    const facts = [
        ...(dayMinutes > 0
            ? [{ label: 'By day', value: `${formatGoalHours(dayMinutes)} h` }]
            : []),
        { label: 'Permit age', value: formatPermitAge(rule.permitAgeMonths) },
        { label: 'Holding period', value: formatHoldingPeriod(goal) },
        { label: 'Rules as of', value: formatMonthYear(rule.sourceDate) },
    ]

    return (
        <Card style={[styles.card, { borderColor: colors.primary }]}>
            <View style={styles.titleRow}>
                <AppText
                    role="heading"
                    variant="titleLarge"
                    style={styles.title}
                >
                    {rule.name}
                </AppText>
                <Icon source="check-circle" size={24} color={colors.primary} />
            </View>
            {totalMinutes === 0 ? (
                <View style={styles.noMinimum}>
                    <AppText variant="headlineSmall" style={styles.hours}>
                        No minimum hours
                    </AppText>
                    <AppText variant="bodySmall" tone="muted">
                        You can still log every drive.
                    </AppText>
                </View>
            ) : (
                <View style={styles.figures}>
                    <HoursFigure label="Total" minutes={totalMinutes} />
                    <HoursFigure
                        label={goal.nightLabel}
                        minutes={nightMinutes}
                        tone="night"
                    />
                    {!rule.weatherCountsAsNight && (
                        <HoursFigure
                            label="Bad weather"
                            minutes={weatherMinutes}
                            tone="weather"
                        />
                    )}
                </View>
            )}
            {facts.map(({ label, value }) => (
                <Fragment key={label}>
                    <Divider bold />
                    <View
                        accessible
                        aria-label={`${label}, ${value}`}
                        style={styles.fact}
                    >
                        <AppText tone="muted" style={styles.factText}>
                            {label}
                        </AppText>
                        <AppText style={styles.factText}>{value}</AppText>
                    </View>
                </Fragment>
            ))}
        </Card>
    )
}

interface HoursFigureProps {
    label: string
    minutes: number
    tone?: Tone
}

function HoursFigure({ label, minutes, tone }: HoursFigureProps) {
    const isRequired = minutes > 0
    const hours = formatGoalHours(minutes)
    const spokenHours = isRequired ? `${hours} hours` : 'not required'

    return (
        <View
            accessible
            aria-label={`${label}, ${spokenHours}`}
            style={styles.figure}
        >
            <AppText
                variant="headlineSmall"
                tone={isRequired ? tone : 'muted'}
                style={isRequired && styles.hours}
            >
                {isRequired ? `${hours} h` : 'None'}
            </AppText>
            <AppText variant="bodySmall" tone="muted">
                {label}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    card: {
        borderWidth: 2,
        paddingHorizontal: 14,
        paddingTop: 12,
        paddingBottom: 8,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    title: { flex: 1, fontSize: 20, fontWeight: '500' },
    noMinimum: { paddingTop: 8, paddingBottom: 16 },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 8,
        paddingTop: 8,
        paddingBottom: 16,
    },
    figure: { flexGrow: 1 },
    hours: { fontWeight: '700' },
    fact: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 12,
        paddingVertical: 10,
    },
    factText: { fontSize: 15 },
})

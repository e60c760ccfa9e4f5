import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { AppButton } from '../../components/AppButton'
import { Card } from '../../components/Card'
import { InfoNote } from '../../components/InfoNote'
import { describeCountedDifference } from '../../domain/countingReasons'
import type { LocalDate } from '../../domain/localDate'
import { calculateProgress } from '../../domain/progress'
import type { CountedLog } from '../../domain/totals'
import { GUTTER } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'
import { Confetti } from './Confetti'
import { SummaryDetails } from './SummaryDetails'
import { buildSummaryText } from './summaryText'
import { TotalRing } from './TotalRing'
import { useHomeLayout } from './useHomeLayout'

const RING_SIZE = 152
const NARROW_RING_SIZE = 116

interface SummaryCardProps {
    log: CountedLog
    today: LocalDate
}

/** Home's main card. It opens Progress, and reads to a screen reader as one text. */
export function SummaryCard({ log, today }: SummaryCardProps) {
    const router = useRouter()
    const { colors } = useAppTheme()
    const { isNarrow, hasLargeText } = useHomeLayout()
    const { total, hasGoal, isGoalMet } = calculateProgress(log)
    const text = buildSummaryText(log, today)
    const countedNote = describeCountedDifference(log)
    const ringCaption = total.isRequired
        ? `of ${total.goalHoursText} hours`
        : 'hours'
    const label = [
        `${total.hoursText} ${ringCaption}`,
        `${text.headline} ${text.caption}`,
        [text.outlook, text.date].filter(Boolean).join(' '),
        [text.dateNote, countedNote].filter(Boolean).join(' '),
    ]
        .filter(Boolean)
        .join('. ')
    const isCompact = isNarrow && !hasLargeText
    // Muted text lacks contrast on the tinted card.
    const detailTone = isGoalMet ? 'default' : 'muted'
    const isGoalChosen = log.goal.type !== 'none'

    return (
        <Card
            isPadded={false}
            style={isGoalMet && { backgroundColor: colors.primaryContainer }}
        >
            <TouchableRipple
                role="button"
                aria-label={label}
                accessibilityHint="Opens Progress"
                onPress={() => {
                    router.navigate('/progress')
                }}
            >
                <View style={styles.content}>
                    <View
                        style={[
                            hasLargeText ? styles.column : styles.row,
                            isCompact && styles.compactRow,
                        ]}
                    >
                        <TotalRing
                            hoursText={total.hoursText}
                            caption={ringCaption}
                            fraction={total.fraction}
                            isGoalMet={isGoalMet}
                            size={isCompact ? NARROW_RING_SIZE : RING_SIZE}
                        />
                        <View
                            style={
                                hasLargeText
                                    ? styles.textBelowRing
                                    : styles.textBesideRing
                            }
                        >
                            <SummaryDetails
                                text={text}
                                detailTone={detailTone}
                                isCompact={isCompact}
                            />
                        </View>
                    </View>
                    {text.dateNote !== null && (
                        <InfoNote
                            icon="calendar-blank-outline"
                            text={text.dateNote}
                        />
                    )}
                    {countedNote !== null && (
                        <InfoNote text={countedNote} tone={detailTone} />
                    )}
                </View>
            </TouchableRipple>
            {isGoalMet && <Confetti />}
            {!hasGoal && (
                <AppButton
                    mode="contained-tonal"
                    label={isGoalChosen ? 'Set a custom goal' : 'Choose a goal'}
                    style={styles.goalButton}
                    onPress={() => {
                        router.navigate({
                            pathname: isGoalChosen ? '/custom-goal' : '/goal',
                            params: { teenId: log.teen.id },
                        })
                    }}
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    content: { gap: 8, padding: GUTTER },
    row: { flexDirection: 'row', alignItems: 'center', gap: 20 },
    compactRow: { gap: 14 },
    column: { alignItems: 'center', gap: 12 },
    textBesideRing: { flex: 1 },
    textBelowRing: { alignSelf: 'stretch' },
    goalButton: { marginHorizontal: GUTTER, marginBottom: GUTTER },
})

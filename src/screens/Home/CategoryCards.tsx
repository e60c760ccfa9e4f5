import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import type { CategoryProgress } from '../../domain/progress'
import { CATEGORY_ICONS } from '../../theme/categories'
import { SECTION_GAP } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'
import { formatHoursOfGoal } from '../common/formatHoursOfGoal'
import { ProgressRing } from './ProgressRing'
import { useHomeLayout } from './useHomeLayout'

const RING_SIZE = 52
const DENSE_RING_SIZE = 40

interface CategoryCardsProps {
    categories: CategoryProgress[]
    /** While false, nothing is known to be required or not. */
    isGoalChosen: boolean
}

export function CategoryCards({
    categories,
    isGoalChosen,
}: CategoryCardsProps) {
    const { isNarrow, hasLargeText } = useHomeLayout()
    const isRingAboveText = !hasLargeText && categories.length > 2
    const isDense = isRingAboveText || (isNarrow && !hasLargeText)

    return (
        <View
            style={[
                hasLargeText ? styles.cardColumn : styles.cardRow,
                isDense && styles.denseCardRow,
            ]}
        >
            {categories.map((progress) => (
                <CategoryCard
                    key={progress.category}
                    progress={progress}
                    status={isGoalChosen ? describeStatus(progress) : 'so far'}
                    isRingAboveText={isRingAboveText}
                    isDense={isDense}
                />
            ))}
        </View>
    )
}

function describeStatus({
    isRequired,
    isMet,
    hoursLeftText,
}: CategoryProgress) {
    if (!isRequired) return 'Not required'
    return isMet ? 'Done' : `${hoursLeftText} to go`
}

interface CategoryCardProps {
    progress: CategoryProgress
    status: string
    isRingAboveText: boolean
    isDense: boolean
}

function CategoryCard({
    progress,
    status,
    isRingAboveText,
    isDense,
}: CategoryCardProps) {
    const { colors } = useAppTheme()
    const { hasLargeText } = useHomeLayout()
    const { category, label, fraction, isMet } = progress
    if (category === 'total') return null

    const hours = formatHoursOfGoal(progress)
    const textStyle = isRingAboveText && styles.centeredText

    return (
        <Card
            accessible
            role="img"
            aria-label={`${label}: ${hours} hours. ${status}`}
            isPadded={false}
            style={[
                styles.card,
                isDense && styles.denseCard,
                isRingAboveText && styles.verticalCard,
                !hasLargeText && styles.cardInRow,
            ]}
        >
            <ProgressRing
                fraction={fraction}
                size={isDense ? DENSE_RING_SIZE : RING_SIZE}
                color={category === 'day' ? colors.dayBar : colors[category]}
            >
                <Icon
                    source={isMet ? 'check-bold' : CATEGORY_ICONS[category]}
                    size={isDense ? 18 : 20}
                    color={colors[category]}
                />
            </ProgressRing>
            <View style={styles.text}>
                <AppText variant="bodySmall" tone="muted" style={textStyle}>
                    {label}
                </AppText>
                <AppText
                    variant={isDense ? 'titleSmall' : 'titleMedium'}
                    style={textStyle}
                >
                    {`${hours}\u00a0h`}
                </AppText>
                <AppText variant="bodySmall" tone="muted" style={textStyle}>
                    {status}
                </AppText>
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    cardRow: { flexDirection: 'row', gap: SECTION_GAP },
    denseCardRow: { gap: 8 },
    cardColumn: { gap: SECTION_GAP },
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 12,
        paddingLeft: 12,
        paddingRight: 4,
    },
    denseCard: { gap: 8, paddingVertical: 10, paddingLeft: 8 },
    verticalCard: { flexDirection: 'column', gap: 4, paddingLeft: 4 },
    cardInRow: { flex: 1 },
    text: { flexShrink: 1, maxWidth: '100%' },
    centeredText: { textAlign: 'center' },
})

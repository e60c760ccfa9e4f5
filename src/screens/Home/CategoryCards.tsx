import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import type { CategoryProgress } from '../../domain/progress'
import { CATEGORY_ICONS } from '../../theme/categories'
import { SECTION_GAP } from '../../theme/metrics'
import { useAppTheme } from '../../theme/theme'
import { ProgressRing } from './ProgressRing'
import { useHomeLayout } from './useHomeLayout'

interface CategoryCardsProps {
    categories: CategoryProgress[]
}

export function CategoryCards({ categories }: CategoryCardsProps) {
    const { isNarrow, hasLargeText } = useHomeLayout()
    const isRingAboveText = !hasLargeText && (isNarrow || categories.length > 2)

    return (
        <View
            style={[
                hasLargeText ? styles.cardColumn : styles.cardRow,
                isRingAboveText && styles.denseCardRow,
            ]}
        >
            {categories.map((progress) => (
                <CategoryCard
                    key={progress.category}
                    progress={progress}
                    isRingAboveText={isRingAboveText}
                    isInRow={!hasLargeText}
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
    isRingAboveText: boolean
    isInRow: boolean
}

function CategoryCard({
    progress,
    isRingAboveText,
    isInRow,
}: CategoryCardProps) {
    const { colors } = useAppTheme()
    const { category, label, fraction, isRequired, isMet } = progress
    if (category === 'total') return null

    const hours = isRequired
        ? `${progress.hoursText} of ${progress.goalHoursText}`
        : progress.hoursText
    const status = describeStatus(progress)
    const textStyle = isRingAboveText && styles.centeredText

    return (
        <Card
            accessible
            role="img"
            aria-label={`${label}: ${hours} hours. ${status}`}
            isPadded={false}
            style={[
                isRingAboveText ? styles.verticalCard : styles.horizontalCard,
                isInRow && styles.cardInRow,
            ]}
        >
            <ProgressRing
                fraction={fraction}
                size={isRingAboveText ? 44 : 52}
                color={category === 'day' ? colors.dayBar : colors[category]}
            >
                <Icon
                    source={isMet ? 'check-bold' : CATEGORY_ICONS[category]}
                    size={20}
                    color={colors[category]}
                />
            </ProgressRing>
            <View style={styles.text}>
                <AppText variant="bodySmall" tone="muted" style={textStyle}>
                    {label}
                </AppText>
                <AppText
                    variant={isRingAboveText ? 'titleSmall' : 'titleMedium'}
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
    cardInRow: { flex: 1 },
    horizontalCard: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 12,
        paddingLeft: 12,
        paddingRight: 4,
    },
    verticalCard: {
        alignItems: 'center',
        gap: 4,
        paddingVertical: 10,
        paddingHorizontal: 4,
    },
    text: { flexShrink: 1, maxWidth: '100%' },
    centeredText: { textAlign: 'center' },
})

import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { InfoNote } from '../../components/InfoNote'
import { SKILLS } from '../../domain/skills'
import { useAppTheme } from '../../theme/theme'

interface SkillsSummaryProps {
    doneCount: number
}

export function SkillsSummary({ doneCount }: SkillsSummaryProps) {
    const { colors } = useAppTheme()
    const countText = `${String(doneCount)} of ${String(SKILLS.length)}`
    const percent = (100 * doneCount) / SKILLS.length
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percent}%`),
    }))

    return (
        <Card style={styles.card}>
            <View
                accessible
                aria-label={`${countText} skills practiced`}
                style={styles.headline}
            >
                <AppText variant="headlineLarge">{countText}</AppText>
                <AppText variant="bodyLarge" tone="muted">
                    skills practiced
                </AppText>
            </View>
            <View
                style={[
                    styles.track,
                    { backgroundColor: colors.surfaceVariant },
                ]}
            >
                <Animated.View
                    style={[
                        styles.track,
                        { backgroundColor: colors.primary },
                        fillStyle,
                    ]}
                />
            </View>
            {doneCount === SKILLS.length && (
                <InfoNote
                    icon="flag-checkered"
                    tone="primary"
                    text="Every skill is checked off. Well done!"
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 8 },
    headline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 8,
    },
    track: { height: 10, borderRadius: 5, overflow: 'hidden' },
})

import { StyleSheet } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { useAppTheme } from '../../theme/theme'
import { ProgressRing } from './ProgressRing'

interface TotalRingProps {
    hoursText: string
    caption: string
    fraction: number
    isGoalMet: boolean
    size: number
}

export function TotalRing({
    hoursText,
    caption,
    fraction,
    isGoalMet,
    size,
}: TotalRingProps) {
    const { colors } = useAppTheme()
    // The figure is sized to the ring, which does not grow with the system's text size.
    const fontSize = Math.round((size * 1.1) / Math.max(4, hoursText.length))

    return (
        <ProgressRing fraction={fraction} size={size} color={colors.primary}>
            {isGoalMet && (
                <Icon
                    source="check-bold"
                    size={Math.round(size / 7)}
                    color={colors.primary}
                />
            )}
            <AppText
                variant="displayMedium"
                maxFontSizeMultiplier={1}
                style={{ fontSize, lineHeight: Math.round(fontSize * 1.15) }}
            >
                {hoursText}
            </AppText>
            <AppText
                variant="bodySmall"
                tone={isGoalMet ? 'default' : 'muted'}
                maxFontSizeMultiplier={1.1}
                style={isGoalMet && styles.captionBelowIcon}
            >
                {caption}
            </AppText>
        </ProgressRing>
    )
}

const styles = StyleSheet.create({
    captionBelowIcon: { marginBottom: 12 },
})

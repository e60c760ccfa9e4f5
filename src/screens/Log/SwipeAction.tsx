import { StyleSheet } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'
import Animated, {
    useAnimatedStyle,
    type SharedValue,
} from 'react-native-reanimated'

import { AppText } from '../../components/AppText'
import type { IconName } from '../../theme/icons'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'
import { useToneColors, type Tone } from '../../theme/theme'

interface SwipeActionProps {
    icon: IconName
    label: string
    tone: Tone
    /** 0 while the row is closed, 1 when it is open. */
    progress: SharedValue<number>
    onPress: () => void
}

export function SwipeAction({
    icon,
    label,
    tone,
    progress,
    onPress,
}: SwipeActionProps) {
    const { container, onContainer } = useToneColors(tone)
    // Under a closed row, its color would show in the card's antialiased corners.
    const visibility = useAnimatedStyle(() => ({
        opacity: progress.get() > 0 ? 1 : 0,
    }))

    return (
        <Animated.View style={[{ backgroundColor: container }, visibility]}>
            <TouchableRipple
                role="button"
                aria-label={label}
                onPress={onPress}
                style={styles.button}
            >
                <>
                    <Icon source={icon} size={22} color={onContainer} />
                    <AppText
                        variant="labelMedium"
                        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                        style={{ color: onContainer }}
                    >
                        {label}
                    </AppText>
                </>
            </TouchableRipple>
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    button: {
        flex: 1,
        width: 76,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
})

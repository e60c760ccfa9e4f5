import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'
import Animated, {
    useAnimatedStyle,
    withSpring,
    withTiming,
} from 'react-native-reanimated'

import { useAppTheme } from '../../theme/theme'

const SIZE = 26

interface TickMarkProps {
    isDone: boolean
}

/** An empty ring that a check mark springs into. */
export function TickMark({ isDone }: TickMarkProps) {
    const { colors } = useAppTheme()
    const checkStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isDone ? 1 : 0, { duration: 120 }),
        transform: [
            {
                scale: withSpring(isDone ? 1 : 0.5, {
                    duration: 250,
                    dampingRatio: 0.6,
                }),
            },
        ],
    }))

    return (
        <View aria-hidden>
            <Icon source="circle-outline" size={SIZE} color={colors.outline} />
            <Animated.View
                style={[
                    styles.check,
                    { backgroundColor: colors.surface },
                    checkStyle,
                ]}
            >
                <Icon
                    source="check-circle"
                    size={SIZE}
                    color={colors.primary}
                />
            </Animated.View>
        </View>
    )
}

const styles = StyleSheet.create({
    check: { position: 'absolute', borderRadius: SIZE / 2 },
})

import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
    Easing,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'

import { useAppTheme } from '../../theme/theme'

const FILL_DURATION_MS = 900

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface ProgressRingProps {
    /** 0 to 1. */
    fraction: number
    size: number
    color: string
    /** Shown at the center. */
    children: ReactNode
}

/** Fills clockwise from the top. The card around it carries the text for screen readers. */
export function ProgressRing({
    fraction,
    size,
    color,
    children,
}: ProgressRingProps) {
    const { colors } = useAppTheme()
    const strokeWidth = Math.max(6, Math.round(size / 10))
    const center = size / 2
    const radius = center - strokeWidth / 2
    const circumference = 2 * Math.PI * radius
    // Round caps would close the ring early, and an unmet goal must not look met.
    const maxUnmetFraction = 1 - (1.5 * strokeWidth) / circumference
    const arcFraction = fraction < 1 ? Math.min(fraction, maxUnmetFraction) : 1

    const animatedFraction = useSharedValue(0)
    useEffect(() => {
        animatedFraction.set(
            withTiming(arcFraction, {
                duration: FILL_DURATION_MS,
                easing: Easing.out(Easing.cubic),
            }),
        )
    }, [animatedFraction, arcFraction])
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: circumference * (1 - animatedFraction.get()),
    }))

    const circleProps = {
        cx: center,
        cy: center,
        r: radius,
        strokeWidth,
        fill: 'none',
    }
    return (
        <View style={[styles.ring, { width: size, height: size }]}>
            <View aria-hidden style={styles.drawing}>
                <Svg width={size} height={size}>
                    <Circle {...circleProps} stroke={colors.surfaceVariant} />
                    <AnimatedCircle
                        {...circleProps}
                        stroke={fraction > 0 ? color : 'none'}
                        strokeLinecap="round"
                        strokeDasharray={[circumference, circumference]}
                        animatedProps={arcProps}
                    />
                </Svg>
            </View>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    ring: { alignItems: 'center', justifyContent: 'center' },
    drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
})

import { StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'

import { useAppTheme } from '../../theme/theme'

const PIECE_DELAY_MS = 60

/** Positions are percentages of the card, along its edges and clear of its text. */
const PIECES = [
    { left: '4%', top: '9%', angleDegrees: 30 },
    { left: '10%', top: '3%', angleDegrees: -50 },
    { left: '41%', top: '5%', angleDegrees: 65 },
    { left: '52%', top: '2%', angleDegrees: -20 },
    { left: '66%', top: '5%', angleDegrees: 40 },
    { left: '79%', top: '2%', angleDegrees: -65 },
    { left: '89%', top: '7%', angleDegrees: 15 },
    { left: '95%', top: '19%', angleDegrees: -40 },
    { left: '96%', top: '68%', angleDegrees: 55 },
    { left: '90%', top: '90%', angleDegrees: -25 },
    { left: '44%', top: '92%', angleDegrees: 35 },
    { left: '4%', top: '86%', angleDegrees: -55 },
] as const

/** Decorates its parent. The pieces fall into position once. */
export function Confetti() {
    const { colors } = useAppTheme()
    const pieceColors = [colors.dayBar, colors.night, colors.primary]

    return (
        <View aria-hidden style={styles.overlay}>
            {PIECES.map(({ left, top, angleDegrees }, index) => (
                <Animated.View
                    key={left + top}
                    entering={FadeInUp.delay(index * PIECE_DELAY_MS)}
                    style={[styles.position, { left, top }]}
                >
                    <View
                        style={[
                            styles.piece,
                            {
                                backgroundColor:
                                    pieceColors[index % pieceColors.length],
                                transform: [{ rotate: `${angleDegrees}deg` }],
                            },
                        ]}
                    />
                </Animated.View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    position: { position: 'absolute' },
    piece: { width: 10, height: 5, borderRadius: 2 },
})

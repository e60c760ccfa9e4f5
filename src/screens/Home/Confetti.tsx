import { StyleSheet, View } from 'react-native'
import Animated, { FadeInUp } from 'react-native-reanimated'

import { useAppTheme } from '../../theme/theme'

const PIECE_DELAY_MS = 60

/** Every piece lies in the card's padding, so that it is clear of the text at any size. */
const PIECES = [
    { position: { left: 7, top: 26 }, angleDegrees: 60 },
    { position: { left: 22, top: 8 }, angleDegrees: -35 },
    { position: { left: '38%', top: 7 }, angleDegrees: 40 },
    { position: { left: '52%', top: 5 }, angleDegrees: -20 },
    { position: { left: '66%', top: 8 }, angleDegrees: 30 },
    { position: { left: '80%', top: 5 }, angleDegrees: -45 },
    { position: { right: 12, top: 12 }, angleDegrees: 25 },
    { position: { right: 3, top: '34%' }, angleDegrees: -65 },
    { position: { right: 4, top: '66%' }, angleDegrees: 70 },
    { position: { right: 20, bottom: 8 }, angleDegrees: -25 },
    { position: { left: '68%', bottom: 5 }, angleDegrees: 35 },
    { position: { left: '44%', bottom: 8 }, angleDegrees: -40 },
    { position: { left: 14, bottom: 10 }, angleDegrees: 45 },
] as const

/** Decorates its parent. The pieces fall into position once. */
export function Confetti() {
    const { colors } = useAppTheme()
    const pieceColors = [colors.dayBar, colors.night, colors.primary]

    return (
        <View aria-hidden style={styles.overlay}>
            {PIECES.map(({ position, angleDegrees }, index) => (
                <Animated.View
                    key={index}
                    entering={FadeInUp.delay(index * PIECE_DELAY_MS)}
                    style={[styles.position, position]}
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

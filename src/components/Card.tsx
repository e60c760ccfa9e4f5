import { StyleSheet, View, type ViewProps } from 'react-native'

import { CARD_RADIUS, GUTTER } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'

interface CardProps extends ViewProps {
    /** False when the content is rows or a ripple that reaches the edges. */
    isPadded?: boolean
}

export function Card({ isPadded = true, style, ...viewProps }: CardProps) {
    const { colors } = useAppTheme()
    return (
        <View
            style={[
                styles.card,
                isPadded && styles.padded,
                { backgroundColor: colors.surface },
                style,
            ]}
            {...viewProps}
        />
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
    padded: { padding: GUTTER },
})

import { StyleSheet, View } from 'react-native'

import { useToneColors, type Tone } from '../theme/theme'
import { AppText } from './AppText'

interface BadgeProps {
    label: string
    tone?: Tone
}

/** A short status beside a row's text. */
export function Badge({ label, tone = 'muted' }: BadgeProps) {
    const { container, onContainer } = useToneColors(tone)
    return (
        <View style={[styles.badge, { backgroundColor: container }]}>
            <AppText variant="labelSmall" style={{ color: onContainer }}>
                {label}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    badge: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        borderRadius: 6,
        paddingHorizontal: 6,
        paddingVertical: 1,
    },
})

import { StyleSheet, View } from 'react-native'
import { ActivityIndicator, Icon, TouchableRipple } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { MIN_TARGET_SIZE } from '../theme/metrics'
import { useToneColors, type Tone } from '../theme/theme'
import { AppText } from './AppText'

interface ActionRowProps {
    icon: IconName
    label: string
    tone?: Tone
    isBusy?: boolean
    onPress: () => void
}

/** One action in a dialog. Unlike a button's, its label wraps. */
export function ActionRow({
    icon,
    label,
    tone = 'default',
    isBusy = false,
    onPress,
}: ActionRowProps) {
    const { text } = useToneColors(tone)
    return (
        <TouchableRipple
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            onPress={onPress}
        >
            <View style={styles.row}>
                {isBusy ? (
                    <ActivityIndicator size={24} />
                ) : (
                    <Icon source={icon} size={24} color={text} />
                )}
                <AppText variant="bodyLarge" tone={tone} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        minHeight: MIN_TARGET_SIZE,
        paddingVertical: 6,
    },
    label: { flex: 1 },
})

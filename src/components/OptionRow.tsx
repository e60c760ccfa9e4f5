import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import { MIN_TARGET_SIZE } from '../theme/metrics'
import type { Tone } from '../theme/theme'
import { AppText } from './AppText'

interface OptionRowProps extends Pick<
    ViewProps,
    'role' | 'aria-checked' | 'aria-busy'
> {
    leading: ReactNode
    label: string
    description?: string
    tone?: Tone
    onPress: () => void
}

/** The layout of ChoiceRow and ActionRow. Its container supplies the side padding. */
export function OptionRow({
    leading,
    label,
    description,
    tone,
    ...rippleProps
}: OptionRowProps) {
    return (
        <TouchableRipple
            aria-label={description ? `${label}, ${description}` : label}
            {...rippleProps}
        >
            <View style={styles.row}>
                {leading}
                <View style={styles.text}>
                    <AppText variant="bodyLarge" tone={tone}>
                        {label}
                    </AppText>
                    {description ? (
                        <AppText variant="bodySmall" tone="muted">
                            {description}
                        </AppText>
                    ) : null}
                </View>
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
    text: { flex: 1 },
})

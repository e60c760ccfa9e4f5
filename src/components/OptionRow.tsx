import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import type { Tone } from '../theme/theme'
import { AppText } from './AppText'
import { rowStyles } from './rowStyles'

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
            <View style={[rowStyles.row, styles.row]}>
                {leading}
                <View style={rowStyles.text}>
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
    row: { paddingHorizontal: 0, paddingVertical: 6 },
})

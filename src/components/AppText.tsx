import { StyleSheet } from 'react-native'
import { Text, type TextProps } from 'react-native-paper'

import { MAX_FONT_SCALE } from '../theme/metrics'
import { useToneColors, type Tone } from '../theme/theme'

interface AppTextProps extends Omit<TextProps<never>, 'ref'> {
    tone?: Tone
}

/** Paper's Text with a tone and tabular figures. */
export function AppText({
    tone = 'default',
    variant = 'bodyMedium',
    style,
    ...textProps
}: AppTextProps) {
    const { text } = useToneColors(tone)
    return (
        <Text
            variant={variant}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, { color: text }, style]}
            {...textProps}
        />
    )
}

const styles = StyleSheet.create({
    text: { fontVariant: ['tabular-nums'] },
})

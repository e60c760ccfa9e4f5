import { StyleSheet, type StyleProp, type TextStyle } from 'react-native'

import { AppText } from '../../components/AppText'
import type { Tone } from '../../theme/theme'

/** Labels share a fixed width, so larger text would collide. */
const CHART_MAX_FONT_SCALE = 1.2

interface ChartLabelProps {
    text: string
    tone?: Tone
    style?: StyleProp<TextStyle>
}

export function ChartLabel({ text, tone = 'muted', style }: ChartLabelProps) {
    return (
        <AppText
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
            style={[styles.label, style]}
        >
            {text}
        </AppText>
    )
}

const styles = StyleSheet.create({
    label: { fontSize: 12, lineHeight: 16 },
})

import { StyleSheet, View } from 'react-native'

import type { DayNightSplit } from '../domain/dayNightSplit'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { useAppTheme, type Tone } from '../theme/theme'
import { AppText } from './AppText'

const BAR_HEIGHT = 10

interface CaptionProps {
    text: string
    tone?: Tone
    textAlign?: 'left' | 'center' | 'right'
}

interface DayNightBarProps {
    /** Null, or a split without segments, leaves an empty track. */
    split: DayNightSplit | null
    leftCaption: CaptionProps
    /** The sunset or sunrise. */
    centerText?: string | null
    rightCaption?: CaptionProps
}

/** A drive's day and night parts, in driving order and to scale. */
export function DayNightBar({
    split,
    leftCaption,
    centerText,
    rightCaption,
}: DayNightBarProps) {
    const { colors } = useAppTheme()
    const parts = (split?.segments ?? []).map(({ minutes, isNight }) => ({
        flex: minutes,
        backgroundColor: isNight ? colors.night : colors.dayBar,
    }))
    const track = { flex: 1, backgroundColor: colors.surfaceVariant }

    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.bar}>
                {(parts.length > 0 ? parts : [track]).map((part, index) => (
                    <View key={index} style={[styles.segment, part]} />
                ))}
            </View>
            <View style={styles.captions}>
                <Caption {...leftCaption} />
                {centerText ? (
                    <Caption textAlign="center" text={centerText} />
                ) : null}
                {rightCaption && (
                    <Caption textAlign="right" {...rightCaption} />
                )}
            </View>
        </View>
    )
}

function Caption({ text, tone = 'muted', textAlign }: CaptionProps) {
    return (
        <AppText
            variant="bodySmall"
            tone={tone}
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={[styles.caption, { textAlign }]}
        >
            {text}
        </AppText>
    )
}

const styles = StyleSheet.create({
    container: { gap: 8 },
    bar: { flexDirection: 'row', gap: 3 },
    segment: {
        height: BAR_HEIGHT,
        minWidth: BAR_HEIGHT,
        borderRadius: BAR_HEIGHT / 2,
    },
    captions: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
    caption: { flexShrink: 1 },
})

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { DayNightSegment } from '../domain/dayNightSplit'
import { useAppTheme } from '../theme/theme'

const BAR_HEIGHT = 10

interface DayNightBarProps {
    /** With none, the bar is an empty track. */
    segments: readonly DayNightSegment[]
    /** Captions spread under the bar. They carry its meaning for screen readers. */
    children?: ReactNode
}

/** A drive's day and night parts, in driving order and to scale. */
export function DayNightBar({ segments, children }: DayNightBarProps) {
    const { colors } = useAppTheme()
    const parts = segments.map(({ minutes, isNight }) => ({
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
            <View style={styles.captions}>{children}</View>
        </View>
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
    captions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 8,
    },
})

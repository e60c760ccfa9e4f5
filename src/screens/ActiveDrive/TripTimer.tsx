import { StyleSheet, useWindowDimensions } from 'react-native'

import { AppText } from '../../components/AppText'
import {
    formatDurationInWords,
    formatElapsed,
} from '../../domain/formatDuration'
import { MS_PER_MINUTE } from '../../domain/localDate'
import { useTripElapsedMs, type Trip } from '../../hooks/useTrips'
import { GUTTER } from '../../theme/metrics'

const MAX_FONT_SIZE = 104
const MAX_WINDOW_HEIGHT_SHARE = 0.115
/** An upper bound for a digit's width in the system fonts, in ems. */
const CHARACTER_WIDTH_EM = 0.6

interface TripTimerProps {
    trip: Trip
}

/** The only component of the screen that renders every second. */
export function TripTimer({ trip }: TripTimerProps) {
    const elapsedMs = useTripElapsedMs(trip)
    const { width, height } = useWindowDimensions()
    const text = formatElapsed(elapsedMs)
    const fontSize = Math.floor(
        Math.min(
            MAX_FONT_SIZE,
            height * MAX_WINDOW_HEIGHT_SHARE,
            (width - 2 * GUTTER) / (text.length * CHARACTER_WIDTH_EM),
        ),
    )

    return (
        <AppText
            role="timer"
            // Whole minutes, so that a screen reader does not speak every second.
            aria-label={formatDurationInWords(
                Math.floor(elapsedMs / MS_PER_MINUTE),
            )}
            tone={trip.runningDrive ? 'default' : 'muted'}
            maxFontSizeMultiplier={1}
            style={[
                styles.timer,
                { fontSize, lineHeight: Math.round(fontSize * 1.2) },
            ]}
        >
            {text}
        </AppText>
    )
}

const styles = StyleSheet.create({
    timer: { fontWeight: '300', letterSpacing: -1 },
})

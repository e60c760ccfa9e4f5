import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { ThemeProvider } from 'react-native-paper'

import { useSchemeTheme } from '../../hooks/useSchemeTheme'
import type { Trip } from '../../hooks/useTrips'
import { StoppedDriveView } from './StoppedDriveView'
import { TripView } from './TripView'
import { useFollowedTrip } from './useFollowedTrip'

/** Always dark, because the phone is lit in a car at night. */
export function ActiveDriveScreen() {
    const { driveId = '' } = useLocalSearchParams<{ driveId?: string }>()
    const theme = useSchemeTheme('dark')
    const isFocused = useIsFocused()

    return (
        <ThemeProvider theme={theme}>
            {isFocused && <StatusBar style="light" />}
            <ActiveDriveContent key={driveId} initialDriveId={driveId} />
        </ThemeProvider>
    )
}

interface ActiveDriveContentProps {
    initialDriveId: string
}

function ActiveDriveContent({ initialDriveId }: ActiveDriveContentProps) {
    const followed = useFollowedTrip(initialDriveId)
    // Stays on screen while it closes, so that this phone's End does not look like another's.
    const [closingTrip, setClosingTrip] = useState<Trip | null>(null)
    const trip = closingTrip ?? followed.trip

    if (!trip) return <StoppedDriveView driveId={followed.driveId} />
    return (
        <TripView
            trip={trip}
            isClosing={closingTrip !== null}
            onClosing={setClosingTrip}
        />
    )
}

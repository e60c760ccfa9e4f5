import { useIsFocused, useLocalSearchParams } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useState } from 'react'
import { ThemeProvider } from 'react-native-paper'

import { useServices } from '../../context/ServicesProvider'
import type { Trip } from '../../hooks/useTrips'
import { createTheme } from '../../theme/theme'
import { StoppedDriveView } from './StoppedDriveView'
import { TripView } from './TripView'
import { useFollowedTrip } from './useFollowedTrip'

/** Always dark, because the phone is lit in a car at night. */
export function ActiveDriveScreen() {
    const { driveId = '' } = useLocalSearchParams<{ driveId?: string }>()
    const { getPalette } = useServices()
    const isFocused = useIsFocused()

    return (
        <ThemeProvider theme={createTheme('dark', getPalette('dark'))}>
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

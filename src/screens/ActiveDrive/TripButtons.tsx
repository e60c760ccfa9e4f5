import { StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { isOverdue } from '../../domain/drive'
import { useOpenDrive } from '../../hooks/useOpenDrive'
import type { Trip } from '../../hooks/useTrips'
import { useDriveMinuteClock } from './useDriveMinuteClock'
import type { TripControls } from './useTripControls'

interface TripButtonsProps {
    trip: Trip
    controls: TripControls
}

export function TripButtons({ trip, controls }: TripButtonsProps) {
    const openDrive = useOpenDrive()
    const now = useDriveMinuteClock(trip.since)
    const { runningDrive } = trip

    if (runningDrive && isOverdue(runningDrive, now)) {
        return (
            <AppButton
                size="large"
                icon="clock-edit-outline"
                label="Set end time"
                onPress={() => {
                    openDrive(trip.driveId)
                }}
            />
        )
    }

    // Resume takes the position of Pause, so that a double tap never ends the trip.
    return (
        <View style={styles.row}>
            <AppButton
                compact
                size="large"
                mode={runningDrive ? 'contained-tonal' : 'contained'}
                icon={runningDrive ? 'pause' : 'play'}
                label={runningDrive ? 'Pause' : 'Resume'}
                onPress={() => {
                    if (runningDrive) controls.pauseDrive(runningDrive)
                    else controls.resumeDrive()
                }}
                style={styles.pause}
            />
            <AppButton
                compact
                size="large"
                mode={runningDrive ? 'contained' : 'contained-tonal'}
                icon="stop"
                label="End drive"
                onPress={controls.endTrip}
                style={styles.end}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
    pause: { flexGrow: 1 },
    end: { flexGrow: 2 },
})

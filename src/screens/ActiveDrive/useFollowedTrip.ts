import { useState } from 'react'

import { useTrips, type Trip } from '../../hooks/useTrips'
import { useDrive } from '../../store/hooks'

interface FollowedTrip {
    /** Undefined once the timer has stopped. */
    trip: Trip | undefined
    /** The trip's current or last drive. */
    driveId: string
}

/** Pause and Resume, on any phone, replace the drive, so this follows the teen's next one. */
export function useFollowedTrip(initialDriveId: string): FollowedTrip {
    const trips = useTrips()
    const initialDrive = useDrive(initialDriveId)
    const [last, setLast] = useState({
        driveId: initialDriveId,
        teenId: initialDrive?.teenId,
    })
    const trip =
        trips.find(({ driveId }) => driveId === last.driveId) ??
        trips.find(({ teenId }) => teenId === last.teenId)

    if (trip && (trip.driveId !== last.driveId || trip.teenId !== last.teenId))
        setLast({ driveId: trip.driveId, teenId: trip.teenId })
    return { trip, driveId: last.driveId }
}

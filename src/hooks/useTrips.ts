import type { Conditions } from '../domain/drive'
import { MS_PER_MINUTE } from '../domain/localDate'
import type { Drive } from '../domain/records'
import {
    useDriveBreak,
    useEarlierTripMinutes,
    useRunningDrives,
} from '../store/hooks'
import { useNow } from './useNow'

const TICK_INTERVAL_MS = 1000

/** A timer in progress: a running drive, or a break between two drives. */
export interface Trip extends Conditions {
    /** During a break, the ID of the drive that Resume starts. */
    driveId: string
    teenId: string
    supervisorId: string
    /** When the running drive or the break began. */
    since: string
    /** Null during a break. */
    runningDrive: Drive | null
}

/** The family's running drives, then this phone's break. */
export function useTrips(): Trip[] {
    const driveBreak = useDriveBreak()
    const runningTrips = useRunningDrives().map((drive) => ({
        ...drive,
        driveId: drive.id,
        since: drive.start,
        runningDrive: drive,
    }))
    if (!driveBreak) return runningTrips

    const pausedTrip = {
        ...driveBreak,
        driveId: driveBreak.nextDriveId,
        since: driveBreak.pausedAt,
        runningDrive: null,
    }
    return [...runningTrips, pausedTrip]
}

/** The combined driving time. It changes every second, so call it in the component that shows it. */
export function useTripElapsedMs(trip: Trip): number {
    const earlierMs = useEarlierTripMinutes(trip.driveId) * MS_PER_MINUTE
    const sinceMs = Date.parse(trip.since)
    const now = useNow(TICK_INTERVAL_MS, sinceMs)
    if (!trip.runningDrive) return earlierMs
    return earlierMs + Math.max(0, now.getTime() - sinceMs)
}

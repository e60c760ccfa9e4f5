import { MAX_DRIVE_MINUTES } from './limits'
import { MS_PER_MINUTE } from './localDate'
import { calculateNightMinutes, type Interval } from './nightMinutes'
import {
    chooseFallbackPosition,
    getDrivePosition,
    roundPosition,
    type Position,
} from './position'
import type { Drive, Teen } from './records'
import { floorToMinute } from './zonedTime'

export type Conditions = Pick<Drive, 'rain' | 'snow' | 'fog'>

export const CONDITIONS: readonly { key: keyof Conditions; label: string }[] = [
    { key: 'rain', label: 'Rain' },
    { key: 'snow', label: 'Snow' },
    { key: 'fog', label: 'Fog' },
]

const LONG_DRIVE_MINUTES = 4 * 60
const DEFAULT_MANUAL_DRIVE_MINUTES = 30

export interface NewDriveOptions {
    id: string
    teen: Teen
    /** The teen's drives, which supply the most frequent position. */
    drives: readonly Drive[]
    /** An empty string leaves the choice to the drive form. */
    supervisorId: string
    /** The member who uses this phone. */
    createdBy: string
    now: Date
    conditions?: Conditions
}

export function hasBadWeather({ rain, snow, fog }: Conditions): boolean {
    return rain || snow || fog
}

/** "Rain, Fog", or an empty string for a drive with no tag. */
export function formatConditions(conditions: Conditions): string {
    return CONDITIONS.filter(({ key }) => conditions[key])
        .map(({ label }) => label)
        .join(', ')
}

/** Whether the drive is over 4 hours, so that Save asks to check the end time. */
export function isLongDrive(drive: Pick<Drive, 'minutes'>): boolean {
    return drive.minutes > LONG_DRIVE_MINUTES
}

/** Whole minutes since the drive started; 0 when another phone's clock put the start ahead. */
export function getElapsedMinutes(drive: Drive, now: Date): number {
    return Math.max(
        0,
        Math.floor((now.getTime() - Date.parse(drive.start)) / MS_PER_MINUTE),
    )
}

/** Whether a running drive is past 12 hours, so that the user must set its end time. */
export function isOverdue(drive: Drive, now: Date): boolean {
    return (
        drive.status === 'running' &&
        getElapsedMinutes(drive, now) > MAX_DRIVE_MINUTES
    )
}

/** When an ended drive was last edited. An End by another member has a timestamp before the end. */
export function getLastEditTime({ end, updatedAt }: Drive): string {
    return end !== null && end > updatedAt ? end : updatedAt
}

/** A running drive that starts at `now`, with the teen's fallback position. */
export function createRunningDrive(options: NewDriveOptions): Drive {
    const { id, teen, drives, supervisorId, createdBy, now, conditions } =
        options
    return {
        id,
        familyId: teen.familyId,
        teenId: teen.id,
        supervisorId,
        start: now.toISOString(),
        end: null,
        status: 'running',
        minutes: 0,
        nightMinutes: 0,
        rain: conditions?.rain ?? false,
        snow: conditions?.snow ?? false,
        fog: conditions?.fog ?? false,
        manual: false,
        note: '',
        ...chooseFallbackPosition(teen, drives),
        timeZone: teen.timeZone,
        createdBy,
        updatedBy: createdBy,
        updatedAt: now.toISOString(),
        deleted: false,
    }
}

/** The unsaved drive that Add drive opens with: the 30 minutes up to `now`. */
export function createManualDrive(options: NewDriveOptions): Drive {
    const endMs = floorToMinute(options.now.getTime())
    return setDriveTimes(
        { ...createRunningDrive(options), manual: true },
        {
            startMs: endMs - DEFAULT_MANUAL_DRIVE_MINUTES * MS_PER_MINUTE,
            endMs,
        },
    )
}

/** The drive as ended with these times, its minutes recalculated at its stored position. */
export function setDriveTimes(
    drive: Drive,
    { startMs, endMs }: Interval,
): Drive {
    const start = new Date(startMs)
    const end = new Date(endMs)
    return {
        ...drive,
        status: 'done',
        start: start.toISOString(),
        end: end.toISOString(),
        minutes: Math.floor((endMs - startMs) / MS_PER_MINUTE),
        nightMinutes: calculateNightMinutes({
            start,
            end,
            position: getDrivePosition(drive),
            timeZone: drive.timeZone,
        }),
    }
}

/** Stores the phone's position, rounded. A drive that has ended gets new night minutes. */
export function attachDevicePosition(drive: Drive, position: Position): Drive {
    const locatedDrive: Drive = {
        ...drive,
        ...roundPosition(position),
        positionSource: 'device',
    }
    if (drive.end === null) return locatedDrive
    return setDriveTimes(locatedDrive, {
        startMs: Date.parse(drive.start),
        endMs: Date.parse(drive.end),
    })
}

/** The times that ending at `now` would store: whole minutes from the floored start. */
export function getTimedInterval(drive: Drive, now: Date): Interval {
    const startMs = floorToMinute(Date.parse(drive.start))
    return {
        startMs,
        endMs: startMs + getElapsedMinutes(drive, now) * MS_PER_MINUTE,
    }
}

export type EndDriveResult =
    | { outcome: 'ended'; drive: Drive }
    | { outcome: 'too_short' }
    | { outcome: 'too_long' }

/** Ends a running drive at `now`. A drive that has already ended is returned as it is. */
export function endRunningDrive(drive: Drive, now: Date): EndDriveResult {
    if (drive.status === 'done') return { outcome: 'ended', drive }
    if (getElapsedMinutes(drive, now) < 1) return { outcome: 'too_short' }
    if (isOverdue(drive, now)) return { outcome: 'too_long' }
    return {
        outcome: 'ended',
        drive: setDriveTimes(drive, getTimedInterval(drive, now)),
    }
}

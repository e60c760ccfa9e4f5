import { getTimedInterval } from './drive'
import { getDriveTimes } from './driveTimes'
import { formatTime } from './formatDate'
import { MS_PER_DAY, MS_PER_MINUTE } from './localDate'
import { findNightIntervals, type Interval } from './nightMinutes'
import { getDrivePosition } from './position'
import type { Drive } from './records'

interface DayNightSegment {
    isNight: boolean
    minutes: number
}

export interface SunEvent {
    type: 'sunset' | 'sunrise'
    epochMs: number
}

export interface DayNightSplit {
    /** In driving order. Empty during a running drive's first minute. */
    segments: DayNightSegment[]
    dayMinutes: number
    nightMinutes: number
    /** The first sunset or sunrise in the drive, else the nearest; null in polar day or night. */
    sunEvent: SunEvent | null
}

function listSegments(
    range: Interval,
    nights: readonly Interval[],
): DayNightSegment[] {
    const boundariesMs = [
        range.startMs,
        ...nights.flatMap(({ startMs, endMs }) => [startMs, endMs]),
        range.endMs,
    ].map((epochMs) => Math.min(Math.max(epochMs, range.startMs), range.endMs))
    // The boundaries alternate: day starts at even indexes and night at odd ones.
    return boundariesMs
        .map((startMs, index) => ({
            isNight: index % 2 === 1,
            minutes: Math.floor(
                ((boundariesMs[index + 1] ?? startMs) - startMs) /
                    MS_PER_MINUTE,
            ),
        }))
        .filter(({ minutes }) => minutes > 0)
}

function findNearestSunEvent(
    range: Interval,
    searchRange: Interval,
    nights: readonly Interval[],
): SunEvent | null {
    const getDistanceMs = ({ epochMs }: SunEvent) =>
        Math.max(0, range.startMs - epochMs, epochMs - range.endMs)
    const [nearest] = nights
        .flatMap(({ startMs, endMs }): SunEvent[] => [
            { type: 'sunset', epochMs: startMs },
            { type: 'sunrise', epochMs: endMs },
        ])
        .filter(
            ({ epochMs }) =>
                epochMs > searchRange.startMs && epochMs < searchRange.endMs,
        )
        .sort(
            (a, b) =>
                getDistanceMs(a) - getDistanceMs(b) || a.epochMs - b.epochMs,
        )
    return nearest ?? null
}

/** The day and night parts of a drive, by sunset and sunrise. A running drive is cut at `now`. */
export function splitDayAndNight(drive: Drive, now: Date): DayNightSplit {
    const range =
        drive.status === 'running'
            ? getTimedInterval(drive, now)
            : getDriveTimes(drive)
    const searchRange = {
        startMs: range.startMs - MS_PER_DAY / 2,
        endMs: range.endMs + MS_PER_DAY / 2,
    }
    const nights = findNightIntervals(searchRange, {
        position: getDrivePosition(drive),
        timeZone: drive.timeZone,
    })
    const segments = listSegments(range, nights)
    const sumMinutes = (isNight: boolean) =>
        segments.reduce(
            (sum, segment) =>
                sum + (segment.isNight === isNight ? segment.minutes : 0),
            0,
        )
    return {
        segments,
        dayMinutes: sumMinutes(false),
        nightMinutes: sumMinutes(true),
        sunEvent: findNearestSunEvent(range, searchRange, nights),
    }
}

/** "Sunset 5:00 PM" or "Sunrise 7:05 AM" in the drive's `timeZone`. */
export function formatSunEvent(
    { type, epochMs }: SunEvent,
    timeZone: string,
): string {
    return `${type === 'sunset' ? 'Sunset' : 'Sunrise'} ${formatTime(epochMs, timeZone)}`
}

/** `splitDayAndNight` for a running drive together with the drives before its breaks. */
export function splitTripDayAndNight(
    earlierDrives: readonly Drive[],
    runningDrive: Drive,
    now: Date,
): DayNightSplit {
    return earlierDrives
        .map((drive) => splitDayAndNight(drive, now))
        .reduceRight(
            (later, earlier) => ({
                segments: [...earlier.segments, ...later.segments],
                dayMinutes: earlier.dayMinutes + later.dayMinutes,
                nightMinutes: earlier.nightMinutes + later.nightMinutes,
                sunEvent: later.sunEvent,
            }),
            splitDayAndNight(runningDrive, now),
        )
}

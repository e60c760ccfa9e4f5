import { getOrCreate } from './cache'
import {
    MS_PER_DAY,
    MS_PER_MINUTE,
    type LocalDate,
    type LocalTime,
} from './localDate'

/** A point in time: a Date, an ISO string with an offset, or epoch milliseconds. */
export type Instant = Date | string | number

export interface LocalDateTime {
    date: LocalDate
    time: LocalTime
}

interface Zone {
    clockFormat: Intl.DateTimeFormat
    offsetMsByUtcDay: Map<number, number>
}

const zones = new Map<string, Zone>()
const zoneNameFormats = new Map<string, Intl.DateTimeFormat>()

export function toEpochMs(instant: Instant): number {
    return new Date(instant).getTime()
}

export function floorToMinute(epochMs: number): number {
    return Math.floor(epochMs / MS_PER_MINUTE) * MS_PER_MINUTE
}

function createZone(timeZone: string): Zone {
    return {
        clockFormat: new Intl.DateTimeFormat('en-US', {
            timeZone,
            year: 'numeric',
            month: 'numeric',
            day: 'numeric',
            hour: 'numeric',
            minute: 'numeric',
            hour12: false,
        }),
        offsetMsByUtcDay: new Map(),
    }
}

// Parses `format` output because `formatToParts` is unreliable on iOS (facebook/hermes#1172).
function readOffsetMs(zone: Zone, epochMs: number): number {
    const text = zone.clockFormat.format(epochMs)
    const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] =
        text.match(/\d+/g)?.map(Number) ?? []
    // `hour12: false` prints midnight as hour 24 in some engines.
    const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute)
    return wallClockMs - floorToMinute(epochMs)
}

/** The zone's offset from UTC. Intl is slow on Hermes, so it is asked once for each UTC day. */
export function getOffsetMs(epochMs: number, timeZone: string): number {
    const zone = getOrCreate(zones, timeZone, createZone)
    const readDayOffsetMs = (utcDay: number) =>
        readOffsetMs(zone, utcDay * MS_PER_DAY)
    const utcDay = Math.floor(epochMs / MS_PER_DAY)
    const offsetMs = getOrCreate(zone.offsetMsByUtcDay, utcDay, readDayOffsetMs)
    const nextOffsetMs = getOrCreate(
        zone.offsetMsByUtcDay,
        utcDay + 1,
        readDayOffsetMs,
    )
    return offsetMs === nextOffsetMs ? offsetMs : readOffsetMs(zone, epochMs)
}

/** The date and time that a clock in `timeZone` shows at `instant`. */
export function toLocalDateTime(
    instant: Instant,
    timeZone: string,
): LocalDateTime {
    const epochMs = toEpochMs(instant)
    const wallClock = new Date(
        epochMs + getOffsetMs(epochMs, timeZone),
    ).toISOString()
    return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) }
}

/** The date in `timeZone` at `instant`. Today for a teen is `toLocalDate(now, teen.timeZone)`. */
export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
    return toLocalDateTime(instant, timeZone).date
}

function toWallClockMs({ date, time }: LocalDateTime): number {
    return Date.parse(`${date}T${time}:00Z`)
}

/**
 * Every epoch millisecond value at which a clock in `timeZone` shows `local`, ascending:
 * none in a daylight saving gap, two in a repeated hour, otherwise one.
 */
export function findInstants(local: LocalDateTime, timeZone: string): number[] {
    const wallClockMs = toWallClockMs(local)
    const nearbyOffsetsMs = new Set([
        getOffsetMs(wallClockMs - MS_PER_DAY, timeZone),
        getOffsetMs(wallClockMs + MS_PER_DAY, timeZone),
    ])
    return [...nearbyOffsetsMs]
        .map((offsetMs) => wallClockMs - offsetMs)
        .filter(
            (epochMs) =>
                epochMs + getOffsetMs(epochMs, timeZone) === wallClockMs,
        )
}

/**
 * One Date for `local`, such as a picker's value: the first of a repeated hour, and for a
 * time in a daylight saving gap, the time that the clock was moved forward to.
 */
export function toInstant(local: LocalDateTime, timeZone: string): Date {
    const wallClockMs = toWallClockMs(local)
    const [firstMs] = findInstants(local, timeZone)
    return new Date(
        firstMs ??
            wallClockMs - getOffsetMs(wallClockMs - MS_PER_DAY, timeZone),
    )
}

/** The zone's short name at `instant`, such as "CST" or "GMT+1". */
export function getZoneName(instant: Instant, timeZone: string): string {
    const format = getOrCreate(
        zoneNameFormats,
        timeZone,
        () =>
            new Intl.DateTimeFormat('en-US', {
                timeZone,
                timeZoneName: 'short',
            }),
    )
    const text = format.format(toEpochMs(instant))
    return text.slice(text.lastIndexOf(' ') + 1)
}

import { resolveGoal } from './goal'
import type { Drive, PositionSource, Teen } from './records'

export interface Position {
    lat: number
    lon: number
}

export type DrivePosition = Pick<Drive, 'lat' | 'lon' | 'positionSource'>

const EARTH_RADIUS_KM = 6371
const MAX_DISTANCE_FROM_STATE_KM = 1000

const POSITION_DESCRIPTIONS: Record<PositionSource, string> = {
    device: 'Sunset and sunrise are for where this drive started.',
    most_frequent: 'Sunset and sunrise are for where you usually drive.',
    state_reference:
        'Sunset and sunrise are for your state’s center of population.',
    none: 'Without a location, night is counted from 6:00 PM to 6:00 AM.',
}

/** The sentence that tells the user which position the sun times come from. */
export function describePositionSource(positionSource: PositionSource): string {
    return POSITION_DESCRIPTIONS[positionSource]
}

/** Rounds to 0.1 degree, which is enough for sun times and too coarse to reveal a home. */
export function roundPosition({ lat, lon }: Position): Position {
    return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 }
}

export function getDrivePosition({
    lat,
    lon,
}: Pick<Drive, 'lat' | 'lon'>): Position | null {
    return lat === null || lon === null ? null : { lat, lon }
}

function calculateDistanceKm(from: Position, to: Position): number {
    const toRadians = (degrees: number) => (degrees * Math.PI) / 180
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lon - from.lon) / 2) ** 2
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine))
}

/** A tie goes to the position used last, so that every phone picks the same one. */
function findMostFrequentPosition(
    teenId: string,
    drives: readonly Drive[],
): Position | null {
    const usages = new Map<
        string,
        { position: Position; driveCount: number; lastStart: string }
    >()
    for (const drive of drives) {
        if (
            drive.teenId !== teenId ||
            drive.deleted ||
            drive.positionSource !== 'device'
        )
            continue
        const position = getDrivePosition(drive)
        if (position === null) continue
        const key = `${String(position.lat)},${String(position.lon)}`
        const usage = usages.get(key) ?? {
            position,
            driveCount: 0,
            lastStart: drive.start,
        }
        usage.driveCount += 1
        if (drive.start > usage.lastStart) usage.lastStart = drive.start
        usages.set(key, usage)
    }
    const [mostFrequent] = [...usages.values()].sort(
        (a, b) =>
            b.driveCount - a.driveCount ||
            Date.parse(b.lastStart) - Date.parse(a.lastStart),
    )
    return mostFrequent?.position ?? null
}

/**
 * The position for a new drive until the phone supplies one: the teen's most frequent phone
 * position unless it is far from the goal's state, then the state's reference point, then none.
 */
export function chooseFallbackPosition(
    teen: Teen,
    drives: readonly Drive[],
): DrivePosition {
    const { rule } = resolveGoal(teen)
    const reference = rule && { lat: rule.refLat, lon: rule.refLon }
    const mostFrequent = findMostFrequentPosition(teen.id, drives)
    if (
        mostFrequent &&
        (!reference ||
            calculateDistanceKm(mostFrequent, reference) <=
                MAX_DISTANCE_FROM_STATE_KM)
    ) {
        return { ...mostFrequent, positionSource: 'most_frequent' }
    }
    if (reference) return { ...reference, positionSource: 'state_reference' }
    return { lat: null, lon: null, positionSource: 'none' }
}

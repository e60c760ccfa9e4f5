import { formatSunEvent, type SunEvent } from '../../domain/dayNightSplit'
import { getDriveTimes } from '../../domain/driveTimes'
import { formatTime } from '../../domain/formatDate'
import type { Drive } from '../../domain/records'

/** The caption between a drive's start and end. It says so when `sunEvent` is not between them. */
export function describeSunEvent(sunEvent: SunEvent, drive: Drive): string {
    const { startMs, endMs } = getDriveTimes(drive)
    const name = `${formatTime(sunEvent.epochMs, drive.timeZone)} ${sunEvent.type}`
    if (sunEvent.epochMs < startMs) return `After ${name}`
    if (sunEvent.epochMs > endMs) return `Before ${name}`
    return formatSunEvent(sunEvent, drive.timeZone)
}

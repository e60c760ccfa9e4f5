import { calculateProgress, type Progress } from './progress'
import type { CountedLog } from './totals'

function describeHoursToGo(
    { hoursToGoText, night }: Progress,
    { goal }: CountedLog,
): string {
    const hoursToGo = `${hoursToGoText} hours to go`
    if (night.minutesLeft === 0) return hoursToGo
    const nightPhrase = goal.rule?.weatherCountsAsNight
        ? 'at night or in bad weather'
        : 'at night'
    return `${hoursToGo} (${night.hoursLeftText} ${nightPhrase})`
}

/**
 * The weekly reminder's text from every teen's log: "12.5 hours to go (3.0 at night)", with a
 * named line for each teen when there are several. Null when no teen has hours to go.
 */
export function buildReminderBody(logs: readonly CountedLog[]): string | null {
    const lines = logs.flatMap((log) => {
        const progress = calculateProgress(log)
        if (progress.minutesToGo === 0) return []
        const line = describeHoursToGo(progress, log)
        return logs.length > 1 ? [`${log.teen.name}: ${line}`] : [line]
    })
    return lines.length > 0 ? lines.join('\n') : null
}

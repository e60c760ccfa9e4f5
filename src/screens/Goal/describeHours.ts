import { formatGoalHours } from '../../domain/formatDuration'
import type { Goal } from '../../domain/goal'

/** "65 hours, 10 at night" or "No minimum hours". */
export function describeHours({ required, rule }: Goal): string {
    if (required.totalMinutes === 0) return 'No minimum hours'
    const total = `${formatGoalHours(required.totalMinutes)} hours`
    if (required.nightMinutes === 0) return total
    const night = `${total}, ${formatGoalHours(required.nightMinutes)} at night`
    return rule?.weatherCountsAsNight ? `${night} or in bad weather` : night
}

import type { CategoryProgress } from '../../domain/progress'

/** "41.2 of 65", or "41.2" for a category that is not required. */
export function formatHoursOfGoal({
    hoursText,
    goalHoursText,
    isRequired,
}: CategoryProgress): string {
    return isRequired ? `${hoursText} of ${goalHoursText}` : hoursText
}

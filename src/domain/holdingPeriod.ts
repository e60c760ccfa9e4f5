import { addDays, addMonths, type LocalDate } from './localDate'
import { formatHoldingPeriod } from './stateRules'
import type { CountedLog } from './totals'

export interface HoldingPeriod {
    /** "6-month holding period", "180-day holding period" or "holding period of 12 months and 1 day". */
    name: string
    /** Null until there is a permit date or a drive to count from. */
    endDate: LocalDate | null
    /** False when it is counted from the first drive, which may be later than the state counts. */
    isFromPermitDate: boolean
    /** True from `endDate` on. */
    isOver: boolean
}

function formatName({ goal }: CountedLog): string {
    if (goal.holdingDays === 0)
        return `${String(goal.holdingMonths)}-month holding period`
    if (goal.holdingMonths === 0)
        return `${String(goal.holdingDays)}-day holding period`
    return `holding period of ${formatHoldingPeriod(goal)}`
}

/** The wait before the teen can apply, or null when the goal has none. */
export function findHoldingPeriod(
    log: CountedLog,
    today: LocalDate,
): HoldingPeriod | null {
    const { holdingMonths, holdingDays } = log.goal
    if (holdingMonths === 0 && holdingDays === 0) return null
    const startDate = log.teen.permitDate ?? log.drives[0]?.date
    const endDate =
        startDate === undefined
            ? null
            : addDays(addMonths(startDate, holdingMonths), holdingDays)
    return {
        name: formatName(log),
        endDate,
        isFromPermitDate: log.teen.permitDate !== null,
        isOver: endDate !== null && endDate <= today,
    }
}

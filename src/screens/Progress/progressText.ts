import { estimateFinish } from '../../domain/estimate'
import { formatLongDate } from '../../domain/formatDate'
import { formatHours } from '../../domain/formatDuration'
import { findHoldingPeriod } from '../../domain/holdingPeriod'
import type { LocalDate } from '../../domain/localDate'
import { calculateProgress } from '../../domain/progress'
import {
    calculateWeeklyTarget,
    type WeekTotals,
} from '../../domain/progressSeries'
import type { CountedLog } from '../../domain/totals'
import { formatHoursOfGoal } from '../common/formatHoursOfGoal'

interface Headline {
    title: string
    description: string
}

function describeHoldingEnd(log: CountedLog, today: LocalDate): string {
    const holdingPeriod = findHoldingPeriod(log, today)
    if (!holdingPeriod) return 'Export the log to print and sign it.'
    const { name, endDate, isOver } = holdingPeriod
    if (endDate === null) return `The ${name} still applies.`
    return isOver
        ? `The ${name} is over too.`
        : `The ${name} runs until ${formatLongDate(endDate, today)}.`
}

/** Where the current pace leads, or what to log to find out. */
function describePace(log: CountedLog, today: LocalDate): string {
    const { hoursDate, message } = estimateFinish(log, today)
    if (hoursDate === null) return message === null ? '' : `${message}.`
    const date = formatLongDate(hoursDate, today)
    return message === null
        ? `At this pace, the hours are done on ${date}.`
        : `The hours are done on ${date} at the earliest. ${message}.`
}

export function buildHeadline(log: CountedLog, today: LocalDate): Headline {
    const { total, hasGoal, isGoalMet, hoursToGoText } = calculateProgress(log)
    if (!hasGoal) {
        return {
            title: `${total.hoursText} hours so far`,
            description:
                log.goal.type === 'none'
                    ? 'Choose a goal to see how far there is to go.'
                    : 'No minimum of hours applies.',
        }
    }
    if (isGoalMet) {
        return {
            title: `All ${total.goalHoursText} hours are done`,
            description: describeHoldingEnd(log, today),
        }
    }

    const target = calculateWeeklyTarget(log, today)
    const holdingPeriod = findHoldingPeriod(log, today)
    if (!target || !holdingPeriod) {
        return {
            title: `${hoursToGoText} hours to go`,
            description: describePace(log, today),
        }
    }
    const date = formatLongDate(target.date, today)
    return target.isAchievable
        ? {
              title: `${formatHours(target.minutesPerWeek)} hours a week gets there by ${date}`,
              description: `That is when the ${holdingPeriod.name} ends.`,
          }
        : {
              title: `${hoursToGoText} hours to go`,
              description: `That is more than can count by ${date}, when the ${holdingPeriod.name} ends.`,
          }
}

/** The running total chart for a screen reader. */
export function describeRunningTotal(
    log: CountedLog,
    today: LocalDate,
): string {
    const { total } = calculateProgress(log)
    const hours = formatHoursOfGoal(total)
    return `Running total: ${hours} hours. ${describePace(log, today)}`.trim()
}

/** The weekly chart for a screen reader. */
export function describeWeeks(
    weeks: readonly WeekTotals[],
    today: LocalDate,
): string {
    const sentences = weeks.map(({ weekStart, totalMinutes, nightMinutes }) => {
        const week = `Week of ${formatLongDate(weekStart, today)}`
        const hours = `${formatHours(totalMinutes)} hours`
        if (totalMinutes === 0) return `${week}: no drives.`
        return nightMinutes === 0
            ? `${week}: ${hours}.`
            : `${week}: ${hours}, ${formatHours(nightMinutes)} at night.`
    })
    return sentences.join(' ')
}

import { estimateFinish } from '../../domain/estimate'
import { formatLongDate } from '../../domain/formatDate'
import { findHoldingPeriod } from '../../domain/holdingPeriod'
import { addMonths, type LocalDate } from '../../domain/localDate'
import { calculateProgress } from '../../domain/progress'
import type { CountedLog } from '../../domain/totals'

/** The main card's text outside the ring, from top to bottom. */
export interface SummaryText {
    /** "23.8 hours" */
    headline: string
    /** "to go in Pennsylvania" */
    caption: string
    /** The label of `date`, such as "Estimated finish", or the reason why there is no date. */
    outlook: string | null
    /** "April 18" */
    date: string | null
    /** What qualifies `date`. */
    dateNote: string | null
}

type DateText = Omit<SummaryText, 'headline' | 'caption'>

const NO_DATE: DateText = { outlook: null, date: null, dateNote: null }
const DISTANT_MONTH_COUNT = 12
const DISTANT_DATE_NOTE = 'This date moves closer as you log more drives.'

function describeHoldingPeriod(log: CountedLog, today: LocalDate): DateText {
    const holdingPeriod = findHoldingPeriod(log, today)
    if (!holdingPeriod) return NO_DATE
    const { name, endDate, isOver } = holdingPeriod
    if (endDate === null)
        return { ...NO_DATE, outlook: `The ${name} still applies` }
    return {
        outlook: isOver ? 'Holding period ended' : 'Holding period ends',
        date: formatLongDate(endDate, today),
        dateNote: null,
    }
}

function describeEstimate(log: CountedLog, today: LocalDate): DateText {
    const { finishDate, isEarliest, holdingNote, message } = estimateFinish(
        log,
        today,
    )
    if (finishDate === null) return { ...NO_DATE, outlook: message }
    // The first drives give a pace that is spread over 4 weeks, and so a date years away.
    const isDistant =
        holdingNote === null &&
        finishDate > addMonths(today, DISTANT_MONTH_COUNT)
    const notes = [
        holdingNote,
        isDistant && DISTANT_DATE_NOTE,
        message && `${message}.`,
    ].filter(Boolean)
    return {
        outlook: isEarliest ? 'Finish at the earliest' : 'Estimated finish',
        date: formatLongDate(finishDate, today),
        dateNote: notes.length > 0 ? notes.join(' ') : null,
    }
}

export function buildSummaryText(
    log: CountedLog,
    today: LocalDate,
): SummaryText {
    const { goal, teen } = log
    const { hasGoal, isGoalMet, hoursToGoText } = calculateProgress(log)

    if (goal.type === 'none') {
        return {
            headline: goal.name,
            caption: 'Choose a state to see the hours it requires',
            ...NO_DATE,
        }
    }
    if (!hasGoal) {
        return {
            headline: 'No minimum',
            caption: goal.rule ? `in ${goal.name}` : 'in this goal',
            ...describeHoldingPeriod(log, today),
        }
    }
    if (isGoalMet) {
        const isWaiting = findHoldingPeriod(log, today)?.isOver === false
        return {
            headline: isWaiting ? 'Hours done' : 'Goal met',
            caption: `Well done, ${teen.name}`,
            ...describeHoldingPeriod(log, today),
        }
    }
    return {
        headline: `${hoursToGoText} hours`,
        caption: goal.rule ? `to go in ${goal.name}` : 'to go',
        ...describeEstimate(log, today),
    }
}

import { estimateFinish } from '../../domain/estimate'
import { formatLongDate } from '../../domain/formatDate'
import { findHoldingPeriod } from '../../domain/holdingPeriod'
import type { LocalDate } from '../../domain/localDate'
import { calculateProgress } from '../../domain/progress'
import type { CountedLog } from '../../domain/totals'

/** The text beside the main ring, from top to bottom. */
export interface SummaryText {
    /** "23.8 hours" */
    headline: string
    /** "to go in Pennsylvania" */
    caption: string
    /** "Estimated finish" and "April 18" */
    milestone: { label: string; date: string } | null
    /** Phrases that qualify the milestone, or say why there is none. */
    remarks: string[]
}

type Outlook = Pick<SummaryText, 'milestone' | 'remarks'>

function describeHoldingPeriod(log: CountedLog, today: LocalDate): Outlook {
    const holdingPeriod = findHoldingPeriod(log, today)
    if (!holdingPeriod) return { milestone: null, remarks: [] }
    const { name, endDate, isOver } = holdingPeriod
    if (endDate === null)
        return { milestone: null, remarks: [`The ${name} still applies`] }
    return {
        milestone: {
            label: isOver ? 'Holding period ended' : 'Holding period ends',
            date: formatLongDate(endDate, today),
        },
        remarks: [],
    }
}

function describeEstimate(log: CountedLog, today: LocalDate): Outlook {
    const { finishDate, isEarliest, holdingNote, message } = estimateFinish(
        log,
        today,
    )
    const remarks = [holdingNote, message].filter((remark) => remark !== null)
    if (finishDate === null) return { milestone: null, remarks }
    return {
        milestone: {
            label: isEarliest ? 'Finish at the earliest' : 'Estimated finish',
            date: formatLongDate(finishDate, today),
        },
        remarks,
    }
}

export function buildSummaryText(
    log: CountedLog,
    today: LocalDate,
): SummaryText {
    const { goal, teen } = log
    const { hasGoal, isGoalMet, hoursToGoText } = calculateProgress(log)
    const goalPhrase = goal.rule ? `in ${goal.name}` : 'for your goal'

    if (goal.type === 'none') {
        return {
            headline: goal.name,
            caption: 'Choose a state to see the hours it requires',
            milestone: null,
            remarks: [],
        }
    }
    if (!hasGoal) {
        return {
            headline: 'No minimum',
            caption: `of hours ${goalPhrase}`,
            ...describeHoldingPeriod(log, today),
        }
    }
    if (isGoalMet) {
        const isWaiting = findHoldingPeriod(log, today)?.isOver === false
        return {
            headline: isWaiting ? 'Hours done' : 'Goal met',
            caption: `Well done, ${teen.name}!`,
            ...describeHoldingPeriod(log, today),
        }
    }
    return {
        headline: `${hoursToGoText} hours`,
        caption: `to go ${goalPhrase}`,
        ...describeEstimate(log, today),
    }
}

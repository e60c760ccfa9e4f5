import { formatLongDate, formatMonthYear } from '../domain/formatDate'
import { formatDurationInWords } from '../domain/formatDuration'
import type { LocalDate } from '../domain/localDate'
import { calculateProgress } from '../domain/progress'
import type { CountedLog } from '../domain/totals'
import { renderText } from './html'
import { estimateTextHeightPx, type Block } from './pagination'

const TITLE_HEIGHT_PX = 38
const FACT_PADDING_PX = 4

function describeRequirement(log: CountedLog): string {
    const { hasGoal, total, subcategories } = calculateProgress(log)
    if (!hasGoal) return 'No minimum'
    const parts = subcategories
        .filter(({ isRequired }) => isRequired)
        .map(
            ({ label, goalMinutes }) =>
                `${label.toLowerCase()} ${formatDurationInWords(goalMinutes)}`,
        )
    return [`Total ${formatDurationInWords(total.goalMinutes)}`, ...parts].join(
        '; ',
    )
}

/** The title and who, under which rules and when. A fact with no value is left out. */
export function buildHeadingBlock(log: CountedLog, today: LocalDate): Block {
    const { teen, goal } = log
    const { rule, variant } = goal
    const facts = [
        { label: 'Student driver', value: teen.name },
        {
            label: rule ? 'State' : 'Goal',
            value: variant
                ? `${goal.name} (${variant.eligibility})`
                : goal.name,
        },
        {
            label: 'Required practice',
            value: goal.type === 'none' ? null : describeRequirement(log),
        },
        {
            label: 'Rule source',
            value:
                rule &&
                `${rule.sourceName}, ${formatMonthYear(rule.sourceDate)}`,
        },
        {
            label: 'Permit issued',
            value: teen.permitDate && formatLongDate(teen.permitDate),
        },
        { label: 'Log prepared', value: formatLongDate(today) },
    ].flatMap(({ label, value }) => (value === null ? [] : [{ label, value }]))

    const rows = facts.map(
        ({ label, value }) =>
            `<tr>${renderText('th', label)}${renderText('td', value)}</tr>`,
    )
    return {
        html: `<h1>Supervised Driving Log</h1><table class="facts">${rows.join('')}</table>`,
        heightPx: facts.reduce(
            (sumPx, { value }) =>
                sumPx + estimateTextHeightPx(value, 80) + FACT_PADDING_PX,
            TITLE_HEIGHT_PX,
        ),
    }
}

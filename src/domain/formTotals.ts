import { listLogReasons } from './countingReasons'
import { formatLongDate } from './formatDate'
import { formatHoursAndMinutes } from './formatDuration'
import { calculateProgress, type Category } from './progress'
import type { CountedLog } from './totals'

export interface FormTotalsRow {
    key: Category | 'firstDrive' | 'lastDrive'
    label: string
    /** The text to show and copy: counted time such as "41 h 12 min", or a date. */
    value: string
    /** Logged time, only where it differs from `value`. */
    loggedValue: string | null
}

/** Total, day, night and bad weather, then the first and last drive when the log has any. */
export function listFormTotalsRows(log: CountedLog): FormTotalsRow[] {
    const { total, day, night, weather } = calculateProgress(log)
    const rows = [total, day, night, weather].map(
        ({ category, label, minutes }): FormTotalsRow => {
            const loggedMinutes = log.logged[`${category}Minutes`]
            return {
                key: category,
                label,
                value: formatHoursAndMinutes(minutes),
                loggedValue:
                    loggedMinutes === minutes
                        ? null
                        : formatHoursAndMinutes(loggedMinutes),
            }
        },
    )
    const firstDrive = log.drives[0]
    const lastDrive = log.drives[log.drives.length - 1]
    if (!firstDrive || !lastDrive) return rows
    return [
        ...rows,
        {
            key: 'firstDrive',
            label: 'First drive',
            value: formatLongDate(firstDrive.date),
            loggedValue: null,
        },
        {
            key: 'lastDrive',
            label: 'Last drive',
            value: formatLongDate(lastDrive.date),
            loggedValue: null,
        },
    ]
}

/** The text that "Copy all" puts on the clipboard. */
export function buildFormTotalsText(log: CountedLog): string {
    const rowLines = listFormTotalsRows(log).map(
        ({ label, value, loggedValue }) =>
            loggedValue === null
                ? `${label}: ${value}`
                : `${label}: ${value} (${loggedValue} logged)`,
    )
    const title = `Supervised driving for ${log.teen.name}`
    return [
        log.goal.rule ? `${title}, ${log.goal.name}` : title,
        ...rowLines,
        ...listLogReasons(log),
    ].join('\n')
}

import { listLogReasons } from '../domain/countingReasons'
import { formatHoursAndMinutes } from '../domain/formatDuration'
import { calculateProgress } from '../domain/progress'
import type { Member } from '../domain/records'
import { sumBySupervisor } from '../domain/supervisors'
import type { CountedLog } from '../domain/totals'
import {
    renderTableHead,
    renderTableRow,
    renderText,
    type Column,
} from './html'
import { CELL_PADDING_PX, estimateTextHeightPx, type Block } from './pagination'

const TABLE_START_HEIGHT_PX = 60
const SUPERVISOR_PERCENT = 36
/** The totals table, both headings, paragraph margins and the signature lines. */
const CERTIFICATION_FIXED_HEIGHT_PX = 256

function listTimeColumns(
    hasCountedColumn: boolean,
    widthPercent: number,
): Column[] {
    const titles = hasCountedColumn ? ['Logged', 'Counted'] : ['Logged']
    return titles.map((title) => ({
        title,
        widthPercent: widthPercent / titles.length,
        isNumeric: true,
    }))
}

function listTimeTexts(
    hasCountedColumn: boolean,
    loggedMinutes: number,
    countedMinutes: number,
): string[] {
    return (
        hasCountedColumn ? [loggedMinutes, countedMinutes] : [loggedMinutes]
    ).map(formatHoursAndMinutes)
}

/** Each supervisor's time, with a blank for a license number, which the app never stores. */
export function buildSupervisorBlocks(
    log: CountedLog,
    members: readonly Member[],
): Block[] {
    const hasCountedColumn =
        log.counted.totalMinutes !== log.logged.totalMinutes
    const columns = [
        { title: 'Name', widthPercent: SUPERVISOR_PERCENT },
        ...listTimeColumns(hasCountedColumn, 32),
        { title: 'Driver’s license number', widthPercent: 32 },
    ]
    const table = {
        html: `<h2>Supervisors</h2><table>${renderTableHead(columns)}`,
        heightPx: TABLE_START_HEIGHT_PX,
    }
    return sumBySupervisor(log, members).map(({ name, logged, counted }) => {
        const times = listTimeTexts(
            hasCountedColumn,
            logged.totalMinutes,
            counted.totalMinutes,
        )
        return {
            html: `<tbody>${renderTableRow([name, ...times, ''], columns)}</tbody>`,
            heightPx:
                estimateTextHeightPx(name, SUPERVISOR_PERCENT) +
                CELL_PADDING_PX,
            table,
        }
    })
}

function renderTotalsTable(log: CountedLog, hasCountedColumn: boolean): string {
    const { total, day, night, weather } = calculateProgress(log)
    const columns = [
        { title: 'Category', widthPercent: 36 },
        ...listTimeColumns(hasCountedColumn, 32),
        { title: 'Required', widthPercent: 32, isNumeric: true },
    ]
    const rows = [total, day, night, weather].map(
        ({ category, label, minutes, goalMinutes, isRequired }) => {
            const times = listTimeTexts(
                hasCountedColumn,
                log.logged[`${category}Minutes`],
                minutes,
            )
            const required = isRequired
                ? formatHoursAndMinutes(goalMinutes)
                : '–'
            return renderTableRow([label, ...times, required], columns)
        },
    )
    return `<table class="totals">${renderTableHead(columns)}<tbody>${rows.join('')}</tbody></table>`
}

/** Totals and the signature are one block, so that the signed page always shows the totals. */
export function buildCertificationBlock(log: CountedLog): Block {
    const reasons = listLogReasons(log)
    const hasFixedNight = log.drives.some(
        ({ drive }) => drive.positionSource === 'none',
    )
    const explanation = [
        hasFixedNight
            ? 'Logged night minutes run from sunset to sunrise, or from 6:00 PM to 6:00 AM for a drive with no location.'
            : 'Logged night minutes run from sunset to sunrise.',
        'Bad-weather time is also part of the day and night time.',
        ...reasons,
    ].join(' ')
    const statement = `I certify that ${log.teen.name} completed the supervised driving practice recorded in this log, and that the log is true and correct to the best of my knowledge.`
    return {
        html: `<div class="certification">
<h2>Totals</h2>${renderTotalsTable(log, reasons.length > 0)}${renderText('p', explanation)}
<h2>Certification</h2>${renderText('p', statement)}
<div class="signatures"><div>Signature of parent or guardian</div><div>Printed name</div><div>Date</div></div>
</div>`,
        heightPx:
            CERTIFICATION_FIXED_HEIGHT_PX +
            estimateTextHeightPx(explanation) +
            estimateTextHeightPx(statement),
    }
}

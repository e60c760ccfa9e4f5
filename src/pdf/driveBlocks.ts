import type { CountedDrive } from '../domain/countedDrive'
import { formatConditions } from '../domain/drive'
import { endsOnNextDay } from '../domain/driveTimes'
import {
    formatShortDate,
    formatTime,
    formatZoneLabel,
} from '../domain/formatDate'
import { formatHoursAndMinutes } from '../domain/formatDuration'
import { OVERLAP_MESSAGE } from '../domain/overlap'
import type { Member } from '../domain/records'
import { getMemberName } from '../domain/supervisors'
import type { CountedLog, LoggedAndCounted } from '../domain/totals'
import { getOffsetMs } from '../domain/zonedTime'
import {
    renderTableHead,
    renderTableRow,
    renderText,
    type Column,
} from './html'
import {
    CELL_PADDING_PX,
    estimateTextHeightPx,
    LINE_HEIGHT_PX,
    type Block,
    type TableStart,
} from './pagination'

interface DriveTable extends TableStart {
    columns: Column[]
    hasCountedColumns: boolean
    conditionsPercent: number
    supervisorPercent: number
}

const TABLE_START_HEIGHT_PX = 74
const DETAIL_PADDING_PX = 4

function createDriveTable(hasCountedColumns: boolean): DriveTable {
    const conditionsPercent = hasCountedColumns ? 11 : 16
    const supervisorPercent = hasCountedColumns ? 14 : 26
    const countedColumns = [
        { title: 'Counted minutes', widthPercent: 8.5, isNumeric: true },
        { title: 'Counted night', widthPercent: 8.5, isNumeric: true },
    ]
    const columns = [
        { title: 'Date', widthPercent: 13 },
        { title: 'Start', widthPercent: 10 },
        { title: 'End', widthPercent: 10 },
        { title: 'Minutes', widthPercent: 8.5, isNumeric: true },
        { title: 'Night minutes', widthPercent: 8.5, isNumeric: true },
        ...(hasCountedColumns ? countedColumns : []),
        { title: 'Conditions', widthPercent: conditionsPercent },
        { title: 'Supervisor', widthPercent: supervisorPercent },
        { title: 'Initials', widthPercent: 8 },
    ]
    return {
        html: `<h2>Drives</h2><table>${renderTableHead(columns)}`,
        heightPx: TABLE_START_HEIGHT_PX,
        columns,
        hasCountedColumns,
        conditionsPercent,
        supervisorPercent,
    }
}

function listMinuteTexts(
    { logged, counted }: LoggedAndCounted,
    table: DriveTable,
): string[] {
    return (table.hasCountedColumns ? [logged, counted] : [logged]).flatMap(
        ({ totalMinutes, nightMinutes }) => [
            String(totalMinutes),
            String(nightMinutes),
        ],
    )
}

/** What a reader needs to reconcile the row, then the family's note. */
function describeDetails(
    { drive, startMs, endMs, isOverlapping }: CountedDrive,
    teenTimeZone: string,
): string {
    const zoneLabel = formatZoneLabel(startMs, drive.timeZone, teenTimeZone)
    const hasClockChange =
        getOffsetMs(startMs, drive.timeZone) !==
        getOffsetMs(endMs, drive.timeZone)
    return [
        zoneLabel !== null && `Times are ${zoneLabel}.`,
        endsOnNextDay(drive) && 'Ends the next day.',
        hasClockChange && 'Clocks changed during this drive.',
        isOverlapping && `${OVERLAP_MESSAGE}.`,
        drive.note !== '' && `Note: ${drive.note}`,
    ]
        .filter(Boolean)
        .join(' ')
}

/** `details` goes on a line of its own, under the row and as wide as the table. */
function buildRowBlock(
    rowHtml: string,
    textHeightPx: number,
    details: string,
    table: DriveTable,
): Block {
    const rowHeightPx = textHeightPx + CELL_PADDING_PX
    if (details === '')
        return {
            html: `<tbody>${rowHtml}</tbody>`,
            heightPx: rowHeightPx,
            table,
        }
    const detailCell = renderText(
        'td',
        details,
        `class="detail" colspan="${String(table.columns.length)}"`,
    )
    return {
        html: `<tbody>${rowHtml}<tr>${detailCell}</tr></tbody>`,
        heightPx:
            rowHeightPx + estimateTextHeightPx(details) + DETAIL_PADDING_PX,
        table,
    }
}

function buildEarlierHoursBlock(
    prior: LoggedAndCounted,
    table: DriveTable,
): Block {
    const { totalMinutes, weatherMinutes } = prior.logged
    const rowHtml = renderTableRow(
        ['Earlier hours', '', '', ...listMinuteTexts(prior, table), '', '', ''],
        table.columns,
    )
    const weather =
        weatherMinutes > 0
            ? `, with ${formatHoursAndMinutes(weatherMinutes)} in bad weather`
            : ''
    const details = `${formatHoursAndMinutes(totalMinutes)} carried over from another log${weather}.`
    return buildRowBlock(rowHtml, LINE_HEIGHT_PX, details, table)
}

/** One block for earlier hours, if any, then one for each drive in date order. */
export function buildDriveBlocks(
    log: CountedLog,
    members: readonly Member[],
): Block[] {
    const table = createDriveTable(log.adjustments.length > 0)
    const driveBlocks = log.drives.map((countedDrive) => {
        const { drive, date, startMs, endMs } = countedDrive
        const conditions = formatConditions(drive) || '–'
        const supervisor = getMemberName(members, drive.supervisorId)
        const texts = [
            formatShortDate(date),
            formatTime(startMs, drive.timeZone),
            formatTime(endMs, drive.timeZone),
            ...listMinuteTexts(countedDrive, table),
            conditions,
            supervisor,
            '',
        ]
        const textHeightPx = Math.max(
            estimateTextHeightPx(conditions, table.conditionsPercent),
            estimateTextHeightPx(supervisor, table.supervisorPercent),
        )
        const details = describeDetails(countedDrive, log.teen.timeZone)
        return buildRowBlock(
            renderTableRow(texts, table.columns),
            textHeightPx,
            details,
            table,
        )
    })
    return log.prior.logged.totalMinutes > 0
        ? [buildEarlierHoursBlock(log.prior, table), ...driveBlocks]
        : driveBlocks
}

import type { LocalDate } from '../domain/localDate'
import type { Member } from '../domain/records'
import type { CountedLog } from '../domain/totals'
import { buildDriveBlocks } from './driveBlocks'
import { buildHeadingBlock } from './headingBlock'
import { renderText } from './html'
import { paginateBlocks } from './pagination'
import { STYLESHEET } from './stylesheet'
import { buildCertificationBlock, buildSupervisorBlocks } from './summaryBlocks'

export const EMPTY_LOG_MESSAGE = 'No drives to export'

/** The printable log as one HTML document for US Letter, or null when it has no drives. */
export function buildLogHtml(options: {
    log: CountedLog
    /** Include members who have left: their drives keep their name. */
    members: readonly Member[]
    today: LocalDate
}): string | null {
    const { log, members, today } = options
    if (log.drives.length === 0) return null

    const title = `Supervised driving log: ${log.teen.name}`
    const pages = paginateBlocks([
        buildHeadingBlock(log, today),
        ...buildDriveBlocks(log, members),
        ...buildSupervisorBlocks(log, members),
        buildCertificationBlock(log),
    ])
    const sections = pages.map((pageHtml, index) => {
        const pageNumber = `Page ${String(index + 1)} of ${String(pages.length)}`
        const runningHead =
            renderText('span', title) + renderText('span', pageNumber)
        return `<section class="page"><div class="running-head">${runningHead}</div>${pageHtml}</section>`
    })
    return `<!DOCTYPE html>
<html lang="en-US">
<head><meta charset="utf-8">${renderText('title', title)}<style>${STYLESHEET}</style></head>
<body>${sections.join('\n')}</body>
</html>`
}

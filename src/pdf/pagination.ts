// WebKit, which prints on iOS, does not reliably repeat <thead> or keep rows whole across pages.
// So pages are filled here from estimated heights, and each page gets a table of its own.

/** The opening of a table, repeated on every page that its rows reach. */
export interface TableStart {
    html: string
    heightPx: number
}

/** A part of the document that is never split across pages. */
export interface Block {
    html: string
    heightPx: number
    /** Set when `html` is a `<tbody>` of that table. */
    table?: TableStart
}

export const LINE_HEIGHT_PX = 14

/** A table cell's vertical padding and one border. */
export const CELL_PADDING_PX = 7

// US Letter with half-inch margins is 720 by 960 px in Chromium. WebKit may print CSS
// pixels larger, and has not been measured, so less is assumed.
const CONTENT_WIDTH_PX = 620
const CONTENT_HEIGHT_PX = 800

const CELL_INSET_PX = 9
const NARROW_CHARACTER_PX = 5.6
const CAPITAL_CHARACTER_PX = 8
const WIDE_CHARACTER_PX = 13

/** An estimate, on the high side, of the height of `text` in `widthPercent` of the page. */
export function estimateTextHeightPx(text: string, widthPercent = 100): number {
    const characterCount = Array.from(text).length
    const capitalCount = text.match(/[A-Zmw]/g)?.length ?? 0
    const wideCount = text.match(/[^\u0020-\u024f]/gu)?.length ?? 0
    const textWidthPx =
        (characterCount - capitalCount - wideCount) * NARROW_CHARACTER_PX +
        capitalCount * CAPITAL_CHARACTER_PX +
        wideCount * WIDE_CHARACTER_PX
    const lineWidthPx = (CONTENT_WIDTH_PX * widthPercent) / 100 - CELL_INSET_PX
    return Math.ceil(textWidthPx / lineWidthPx) * LINE_HEIGHT_PX
}

function splitIntoPages(blocks: readonly Block[]): Block[][] {
    let page: Block[] = []
    const pages = [page]
    let usedHeightPx = 0
    for (const block of blocks) {
        const tableStartPx = block.table?.heightPx ?? 0
        const isTableOpen = page[page.length - 1]?.table === block.table
        usedHeightPx += block.heightPx + (isTableOpen ? 0 : tableStartPx)
        if (usedHeightPx > CONTENT_HEIGHT_PX && page.length > 0) {
            page = []
            pages.push(page)
            usedHeightPx = block.heightPx + tableStartPx
        }
        page.push(block)
    }
    return pages
}

function renderPage(blocks: readonly Block[]): string {
    return blocks
        .map(({ html, table }, index) => {
            if (!table) return html
            const opening = blocks[index - 1]?.table === table ? '' : table.html
            const closing = blocks[index + 1]?.table === table ? '' : '</table>'
            return opening + html + closing
        })
        .join('\n')
}

/** The HTML of each page. */
export function paginateBlocks(blocks: readonly Block[]): string[] {
    return splitIntoPages(blocks).map(renderPage)
}

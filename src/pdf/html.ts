const ENTITIES: Record<string, string> = {
    '&': '&amp;',
    '<': '&lt;',
    '>': '&gt;',
    '"': '&quot;',
}

function escapeHtml(text: string): string {
    return text.replace(
        /[&<>"]/g,
        (character) => ENTITIES[character] ?? character,
    )
}

/** An element whose content is `text`, escaped. `attributes` is inserted as it is. */
export function renderText(
    tagName: string,
    text: string,
    attributes = '',
): string {
    return `<${tagName} ${attributes}>${escapeHtml(text)}</${tagName}>`
}

export interface Column {
    title: string
    widthPercent: number
    isNumeric?: boolean
}

function getAlignment(column: Column | undefined): string {
    return column?.isNumeric ? 'class="numeric"' : ''
}

export function renderTableHead(columns: readonly Column[]): string {
    const cells = columns.map((column) =>
        renderText(
            'th',
            column.title,
            `${getAlignment(column)} style="width: ${String(column.widthPercent)}%"`,
        ),
    )
    return `<thead><tr>${cells.join('')}</tr></thead>`
}

/** A row of escaped `texts`, one for each of `columns`. */
export function renderTableRow(
    texts: readonly string[],
    columns: readonly Column[],
): string {
    const cells = texts.map((text, index) =>
        renderText('td', text, getAlignment(columns[index])),
    )
    return `<tr>${cells.join('')}</tr>`
}

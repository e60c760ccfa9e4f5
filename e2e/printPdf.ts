import { test, type Page } from '@playwright/test'
import { execFileSync } from 'node:child_process'

export function runPoppler(command: 'pdftotext' | 'pdfinfo', pdfPath: string) {
    const parameters =
        command === 'pdftotext' ? ['-layout', pdfPath, '-'] : [pdfPath]
    return execFileSync(command, parameters, { encoding: 'utf8' })
}

/** Prints `html` and returns the PDF's path, its text with single spaces, and that text by page. */
export async function printPdf(page: Page, html: string) {
    const path = test.info().outputPath('log.pdf')
    await page.setContent(html)
    await page.pdf({ path, preferCSSPageSize: true })
    const text = runPoppler('pdftotext', path).replace(/ +/g, ' ')
    return { path, text, pages: text.split('\f').slice(0, -1) }
}

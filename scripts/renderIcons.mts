// Renders the drawings in assets/source to the PNG files that the app config and the stores use.
import { chromium } from '@playwright/test'
import { readFileSync } from 'node:fs'

import { executablePath } from '../e2e/chromium.ts'

interface IconFile {
    path: string
    source: 'scene' | 'glyph' | 'play'
    width: number
    height?: number
    /** The part of the drawing to render; the whole 108-unit grid by default. */
    viewBox?: string
    css?: string
}

const LAUNCHER_VIEW_BOX = '18 18 72 72'

const ICON_FILES: IconFile[] = [
    {
        path: 'assets/icon.png',
        source: 'scene',
        width: 1024,
        viewBox: LAUNCHER_VIEW_BOX,
    },
    {
        path: 'assets/adaptive-foreground.png',
        source: 'scene',
        width: 1024,
        css: '#sky { display: none }',
    },
    {
        path: 'assets/adaptive-background.png',
        source: 'scene',
        width: 1024,
        css: '#land { display: none }',
    },
    { path: 'assets/adaptive-monochrome.png', source: 'glyph', width: 1024 },
    {
        path: 'assets/notification-icon.png',
        source: 'glyph',
        width: 96,
        viewBox: '27 27 54 54',
    },
    { path: 'assets/shortcut-start-drive.png', source: 'play', width: 432 },
    {
        path: 'assets/splash-icon.png',
        source: 'scene',
        width: 1024,
        viewBox: LAUNCHER_VIEW_BOX,
        css: 'svg { border-radius: 50% }',
    },
    {
        path: 'assets/splash-icon-dark.png',
        source: 'scene',
        width: 1024,
        viewBox: LAUNCHER_VIEW_BOX,
        css: 'svg { border-radius: 50% } #road { fill: #2e3732 }',
    },
    {
        path: 'metadata/en-US/images/icon.png',
        source: 'scene',
        width: 512,
        viewBox: LAUNCHER_VIEW_BOX,
    },
    {
        path: 'metadata/en-US/images/featureGraphic.png',
        source: 'scene',
        width: 1024,
        height: 500,
        viewBox: '-28 12 164 80',
    },
]

const browser = await chromium.launch({ executablePath })
const page = await browser.newPage()

for (const {
    path,
    source,
    width,
    height = width,
    viewBox,
    css = '',
} of ICON_FILES) {
    const svg = readFileSync(`assets/source/${source}.svg`, 'utf8')
    await page.setViewportSize({ width, height })
    await page.setContent(
        `<style>body { margin: 0 } svg { display: block; width: 100vw; height: 100vh } ${css}</style>` +
            (viewBox ? svg.replace('0 0 108 108', viewBox) : svg),
    )
    await page.screenshot({ path, omitBackground: true })
}

await browser.close()

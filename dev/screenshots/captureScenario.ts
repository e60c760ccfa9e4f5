import { test, type Page } from '@playwright/test'

import { openScenario } from '../../e2e/openScenario'
import type { Scenario } from '../scenario'
import { enlargeText } from './enlargeText'

/** A Sunday, 6 PM in the browser's time zone (America/New_York). */
export const NOW = new Date('2027-01-10T18:00-05:00')

export const LONG_NAME = 'Maximiliana Wolfeschlegelstein-Hausenber'

const OUTPUT_DIRECTORY = 'screenshots'
export const ANIMATION_DURATION_MS = 700

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }
const LARGE_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } }
const MEDIUM_PHONE = {
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
}

const VARIANTS = [
    { name: 'large-light', phone: LARGE_PHONE, colorScheme: 'light' },
    { name: 'large-dark', phone: LARGE_PHONE, colorScheme: 'dark' },
    { name: 'small-dark', phone: SMALL_PHONE, colorScheme: 'dark' },
    { name: 'small-light', phone: SMALL_PHONE, colorScheme: 'light' },
    // Last, because enlarging the text cannot be undone.
    {
        name: 'text-200',
        phone: MEDIUM_PHONE,
        colorScheme: 'light',
        fontScale: 2,
    },
] as const

interface CaptureOptions extends Scenario {
    path?: string
    now?: Date
}

/**
 * Declares one state: opens the app in `options`, runs `reachState`, which must wait until
 * the state is visible, and writes each variant to screenshots/<name>/.
 */
export function captureScenario(
    name: string,
    options: CaptureOptions,
    reachState: (page: Page) => Promise<unknown>,
): void {
    const { path = '/', now = NOW, ...scenario } = options

    test(name, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page)
        const emulatePhone = async ({
            width,
            height,
            insets,
        }: typeof SMALL_PHONE) => {
            await page.setViewportSize({ width, height })
            await devTools.send('Emulation.setSafeAreaInsetsOverride', {
                insets,
            })
        }

        await emulatePhone(LARGE_PHONE)
        await page.clock.install({ time: now })
        await openScenario(page, scenario, path)
        await reachState(page)
        await page.mouse.move(0, 0)

        for (const variant of VARIANTS) {
            const fontScale = 'fontScale' in variant ? variant.fontScale : 1
            await page.evaluate((scale) => {
                globalThis.testSetup = { fontScale: scale }
            }, fontScale)
            await emulatePhone(variant.phone)
            await page.emulateMedia({ colorScheme: variant.colorScheme })
            await page.waitForTimeout(ANIMATION_DURATION_MS)
            if (fontScale > 1) {
                await page.evaluate(enlargeText, fontScale)
                await page.waitForTimeout(ANIMATION_DURATION_MS)
            }
            await page.screenshot({
                path: `${OUTPUT_DIRECTORY}/${name}/${variant.name}.png`,
            })
        }
    })
}

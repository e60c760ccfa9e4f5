import { test } from '@playwright/test'

import { openScenario } from '../../e2e/openScenario'
import { buildDrive } from '../../test/builders'
import { buildDemoSeed } from '../demoFamily'
import { ANIMATION_DURATION_MS, NOW } from './captureScenario'

const OUTPUT_DIRECTORY = 'metadata/en-US/images/phoneScreenshots'

const seed = buildDemoSeed(NOW)
const runningDrive = buildDrive({
    status: 'running',
    start: '2027-01-10T16:30-05:00',
    rain: true,
})

const PICTURES = [
    { name: '1-home', path: '/' },
    {
        name: '2-active-drive',
        path: `/active-drive?driveId=${runningDrive.id}`,
        drives: [runningDrive],
        now: new Date('2027-01-10T17:12:16-05:00'),
    },
    { name: '3-log', path: '/log' },
    { name: '4-progress', path: '/progress' },
    { name: '5-family', path: '/family' },
]

// Google Play takes an aspect ratio of at most 2:1.
test.use({ viewport: { width: 405, height: 810 }, deviceScaleFactor: 2 })

for (const { name, path, drives = seed.drives, now = NOW } of PICTURES) {
    test(name, async ({ page }) => {
        await page.clock.install({ time: now })
        // The release shows no ad.
        await openScenario(
            page,
            { seed: { ...seed, drives }, adOutcome: 'fail' },
            path,
        )
        await page.getByRole('heading').last().waitFor()
        await page.waitForTimeout(ANIMATION_DURATION_MS * 2)
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` })
    })
}

import { expect, test } from '@playwright/test'

import { buildDemoSeed } from '../dev/demoFamily'
import { openTab, pressButton } from './flows'
import { openScenario } from './openScenario'

const SCREENFUL_ROW_COUNT = 20

test('a covered Log keeps no more than a screenful of rows', async ({
    page,
}) => {
    await openScenario(page, { seed: buildDemoSeed(new Date()) })
    await openTab(page, 'Log')
    const rows = page.getByText(/\d – \d|M – \d/)
    await rows.first().click()

    await pressButton(page, 'Save')

    await expect(rows.first()).toBeVisible()
    expect(await rows.count()).toBeLessThanOrEqual(SCREENFUL_ROW_COUNT)
})

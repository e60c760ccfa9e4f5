import type { Page } from '@playwright/test'

import type { Scenario } from '../dev/scenario'

/** Opens the app at `path` on the in-memory server and storage that `scenario` describes. */
export async function openScenario(page: Page, scenario: Scenario, path = '/') {
    await page.addInitScript(
        (testSetup) => Object.assign(globalThis, { testSetup }),
        { scenario },
    )
    await page.goto(path)
}

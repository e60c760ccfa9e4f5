import type { Page } from '@playwright/test'

import { buildDrive } from '../../test/builders'
import { buildDemoSeed, buildPhoneSeed, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const path = '/form-totals'

function waitForTotals(page: Page) {
    return page.getByRole('button', { name: 'Copy all' }).waitFor()
}

captureScenario('form-totals-empty', { path, seed: buildPhoneSeed() }, (page) =>
    page.getByText('No hours yet').waitFor(),
)

captureScenario(
    'form-totals-partial',
    { path, seed: buildDemoSeed(NOW) },
    waitForTotals,
)

captureScenario(
    'form-totals-complete',
    {
        path,
        seed: buildPhoneSeed({
            teens: [
                {
                    ...SAM,
                    stateCode: 'TX',
                    priorMinutes: 1740,
                    priorNightMinutes: 600,
                },
            ],
            drives: [
                buildDrive({ start: '2027-01-09T09:00-05:00', minutes: 200 }),
            ],
        }),
    },
    waitForTotals,
)

captureScenario(
    'form-totals-long-names',
    {
        path,
        seed: buildDemoSeed(NOW, {
            teens: [
                {
                    ...SAM,
                    name: LONG_NAME,
                    goalType: 'custom',
                    stateCode: null,
                    customTotalH: 50,
                },
            ],
        }),
    },
    waitForTotals,
)

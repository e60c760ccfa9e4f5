import type { Page } from '@playwright/test'

import type { Teen } from '../../src/domain/records'
import { pressButton } from '../../e2e/flows'
import { buildPhoneSeed, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME } from './captureScenario'

const NO_GOAL = { goalType: null, stateCode: null }

function buildOptions(path: string, teen: Partial<Teen>) {
    return { path, seed: buildPhoneSeed({ teens: [{ ...SAM, ...teen }] }) }
}

const waitForSearch = (page: Page) => page.getByRole('searchbox').waitFor()
const waitForHours = (page: Page) =>
    page.getByRole('textbox', { name: 'Total hours' }).waitFor()

captureScenario('goal-list', buildOptions('/goal', NO_GOAL), waitForSearch)

captureScenario('goal-no-match', buildOptions('/goal', NO_GOAL), (page) =>
    page.getByRole('searchbox').fill('Ontario'),
)

captureScenario(
    'goal-selected',
    buildOptions('/goal', { ...NO_GOAL, permitDate: '2026-10-18' }),
    async (page) => {
        await page.getByRole('searchbox').fill('pe')
        await page.getByRole('radio', { name: 'Pennsylvania' }).click()
    },
)

captureScenario(
    'goal-variants',
    buildOptions('/goal', { stateCode: 'MD' }),
    waitForSearch,
)

captureScenario(
    'goal-no-minimum',
    buildOptions('/goal', { stateCode: 'AR' }),
    waitForSearch,
)

captureScenario(
    'goal-long-name',
    buildOptions('/goal', {
        name: LONG_NAME,
        stateCode: 'AK',
        priorMinutes: 1320,
    }),
    waitForSearch,
)

captureScenario(
    'goal-custom',
    buildOptions('/custom-goal', { name: LONG_NAME }),
    waitForHours,
)

captureScenario(
    'goal-custom-invalid',
    buildOptions('/custom-goal', {}),
    async (page) => {
        await page.getByRole('textbox', { name: 'Total hours' }).fill('40')
        await page.getByRole('textbox', { name: 'Night hours' }).fill('45')
        await page
            .getByRole('textbox', { name: 'Bad-weather hours' })
            .fill('abc')
        await pressButton(page, 'Use this goal')
    },
)

captureScenario(
    'goal-earlier-hours',
    buildOptions('/earlier-hours', {
        priorMinutes: 1320,
        priorNightMinutes: 240,
    }),
    waitForHours,
)

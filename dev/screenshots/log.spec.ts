import type { Page } from '@playwright/test'

import { swipeLeft } from '../../e2e/swipeLeft'
import { buildDrive, buildMember } from '../../test/builders'
import { buildDemoSeed, buildPhoneSeed, DANA, LUIS, SAM } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const path = '/log'
const seed = buildDemoSeed(NOW)
const sunsetDrive = buildDrive({ start: '2027-01-10T16:30-05:00', minutes: 60 })
const schoolDrive = buildDrive({
    start: '2027-01-10T07:40-05:00',
    minutes: 20,
    supervisorId: LUIS.id,
    note: 'To school',
})

function pressExport(page: Page) {
    return page.getByRole('button', { name: 'Export PDF' }).click()
}

captureScenario('log-empty', { path, seed: buildPhoneSeed() }, (page) =>
    page.getByRole('button', { name: 'Add a past drive' }).waitFor(),
)

captureScenario('log-long', { path, seed }, (page) =>
    page.getByRole('heading', { name: /Yesterday/ }).waitFor(),
)

captureScenario(
    'log-not-synced',
    {
        path,
        isOffline: true,
        seed: {
            ...seed,
            drives: [...(seed.drives ?? []), schoolDrive],
            pending: { drives: [sunsetDrive] },
        },
    },
    (page) => page.getByRole('button', { name: /Not synced/ }).waitFor(),
)

captureScenario(
    'log-refused',
    {
        path,
        seed: {
            ...seed,
            refused: { code: 'supervisor_not_adult', drives: [sunsetDrive] },
        },
    },
    (page) => page.getByText('1 drive couldn’t sync').waitFor(),
)

captureScenario(
    'log-overlap',
    {
        path,
        seed: buildPhoneSeed({
            members: [DANA, LUIS],
            drives: [
                buildDrive({ start: '2027-01-10T14:00-05:00', minutes: 60 }),
                buildDrive({
                    start: '2027-01-10T14:30-05:00',
                    minutes: 60,
                    supervisorId: LUIS.id,
                }),
            ],
        }),
    },
    (page) => page.getByRole('heading', { name: /Today/ }).waitFor(),
)

captureScenario(
    'log-capped-day',
    {
        path,
        seed: buildPhoneSeed({
            teens: [{ ...SAM, stateCode: 'TX', priorMinutes: 1320 }],
            drives: [
                buildDrive({ start: '2027-01-09T09:00-05:00', minutes: 50 }),
                buildDrive({ start: '2027-01-09T13:00-05:00', minutes: 150 }),
                buildDrive({ start: '2027-01-07T16:40-05:00', minutes: 75 }),
            ],
        }),
    },
    (page) => page.getByRole('heading', { name: /Yesterday/ }).waitFor(),
)

captureScenario(
    'log-long-names',
    {
        path,
        seed: buildPhoneSeed({
            members: [buildMember({ name: LONG_NAME })],
            teens: [{ ...SAM, name: LONG_NAME, stateCode: 'AK' }],
            drives: [
                buildDrive({
                    start: '2027-01-09T11:30-05:00',
                    minutes: 455,
                    snow: true,
                    fog: true,
                    note: 'Over the pass and back, with a stop for chains. '.repeat(
                        4,
                    ),
                }),
            ],
        }),
    },
    (page) => page.getByRole('heading', { name: /Yesterday/ }).waitFor(),
)

captureScenario('log-swiped', { path, seed }, async (page) => {
    await swipeLeft(page.getByRole('button', { name: /^Yesterday, 10:05 –/ }))
    await page.getByRole('button', { name: 'Edit', exact: true }).waitFor()
})

captureScenario(
    'log-exporting',
    { path, seed, exportOutcome: 'hang' },
    async (page) => {
        await pressExport(page)
        await page.getByText('Exporting…').waitFor()
    },
)

captureScenario(
    'log-export-failed',
    { path, seed, exportOutcome: 'fail' },
    async (page) => {
        await pressExport(page)
        await page.getByText('Couldn’t export the PDF').waitFor()
    },
)

captureScenario(
    'log-nothing-to-export',
    { path, seed: buildPhoneSeed() },
    async (page) => {
        await pressExport(page)
        await page.getByText('No drives to export').waitFor()
    },
)

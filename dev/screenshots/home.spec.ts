import type { Page } from '@playwright/test'

import type { Teen } from '../../src/domain/records'
import { buildDrive } from '../../test/builders'
import { buildDemoSeed, buildPhoneSeed, DANA, LUIS, SAM } from '../demoFamily'
import { buildTeenSeed, FINISHED_HOURS, TEXAS_SEED } from './progressSeeds'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const seed = buildDemoSeed(NOW)
const drives = seed.drives ?? []

const waitForText = (text: string | RegExp) => (page: Page) =>
    page.getByText(text).first().waitFor()
const waitForStart = waitForText('Start drive')
const scrollToText = (text: string | RegExp) => (page: Page) =>
    page
        .getByText(text)
        .first()
        .evaluate((element) => {
            element.scrollIntoView({ block: 'center' })
        })

function captureTeen(name: string, teen: Partial<Teen>) {
    captureScenario(name, { seed: buildTeenSeed(teen) }, waitForStart)
}

function buildRunningSeed(start: string, createdBy = DANA.id) {
    const runningDrive = buildDrive({ status: 'running', start, createdBy })
    return { ...seed, drives: [...drives, runningDrive] }
}

captureScenario('home-empty', { seed: buildPhoneSeed() }, waitForStart)
captureScenario('home-several-teens', { seed }, waitForStart)
captureScenario('home-counted-differs', { seed: TEXAS_SEED }, waitForStart)
captureScenario(
    'home-ad-collapsed',
    { seed: buildTeenSeed({}), adOutcome: 'fail' },
    waitForStart,
)
captureScenario(
    'home-no-teen',
    { seed: buildPhoneSeed({ teens: [] }) },
    waitForText('No teen yet'),
)
captureTeen('home-in-progress', {})
captureTeen('home-no-goal', { goalType: null, stateCode: null })
captureTeen('home-no-minimum', { stateCode: 'AR' })
captureTeen('home-night-or-weather', { stateCode: 'AK' })
captureTeen('home-holding-period-open', FINISHED_HOURS)
captureTeen('home-goal-met', { ...FINISHED_HOURS, permitDate: '2026-06-01' })

captureScenario(
    'home-drive-running-here',
    { seed: buildRunningSeed('2027-01-10T17:18-05:00') },
    waitForText('Back to your drive'),
)
captureScenario(
    'home-drive-by-dana',
    {
        seed: {
            ...buildRunningSeed('2027-01-10T17:18-05:00'),
            memberId: LUIS.id,
        },
    },
    waitForText('Drive in progress by Dana'),
)
captureScenario(
    'home-over-12-hours',
    { seed: buildRunningSeed('2027-01-09T17:18-05:00') },
    waitForText('Set the end time'),
)

const drivePart = buildDrive({ start: '2027-01-10T17:20-05:00', minutes: 25 })
const driveBreak = {
    nextDriveId: '00000000-0000-4000-9000-00000000ffff',
    teenId: SAM.id,
    supervisorId: DANA.id,
    pausedAt: '2027-01-10T22:45:00.000Z',
    driveIds: [drivePart.id],
    rain: false,
    snow: false,
    fog: false,
}
captureScenario(
    'home-on-a-break',
    {
        seed: {
            ...seed,
            drives: [...drives, drivePart],
            settings: { ...seed.settings, driveBreak },
        },
    },
    waitForText('Resume or end the drive'),
)

captureScenario(
    'home-offline',
    { seed: { ...seed, pending: { drives: [drivePart] } }, isOffline: true },
    waitForText('You’re offline'),
)
captureScenario(
    'home-refused',
    {
        seed: {
            ...seed,
            refused: { drives: [drivePart], code: 'supervisor_not_adult' },
        },
    },
    scrollToText('1 change couldn’t sync'),
)
captureScenario(
    'home-overlap',
    {
        seed: {
            ...seed,
            drives: [
                ...drives,
                buildDrive({ start: '2027-01-10T14:00-05:00', minutes: 60 }),
                buildDrive({
                    start: '2027-01-10T14:30-05:00',
                    minutes: 60,
                    supervisorId: LUIS.id,
                }),
            ],
        },
    },
    scrollToText('2 drives overlap'),
)

captureScenario(
    'home-teen-chooses-adult',
    {
        seed: {
            ...seed,
            members: [DANA, { ...LUIS, role: 'teen', name: 'Sam' }],
            memberId: LUIS.id,
            teens: [{ ...SAM, memberId: LUIS.id }],
            drives: [],
        },
    },
    async (page) => {
        await page.getByRole('button', { name: 'Start drive' }).click()
        await page.getByText('Who is supervising?').waitFor()
    },
)

captureScenario(
    'home-long-names',
    {
        seed: {
            ...buildRunningSeed('2027-01-10T17:18-05:00', LUIS.id),
            members: seed.members.map((member) => ({
                ...member,
                name: LONG_NAME,
            })),
            teens: [{ ...SAM, ...FINISHED_HOURS, name: LONG_NAME }],
        },
    },
    waitForText(/Drive in progress by/),
)

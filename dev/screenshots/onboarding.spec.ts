import type { Page } from '@playwright/test'

import { pressButton, submitJoinForm } from '../../e2e/flows'
import { buildDemoSeed, buildPhoneSeed } from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const serverSeed = buildDemoSeed(NOW)
const firstSyncSeed = buildPhoneSeed({
    teens: [],
    session: { isFirstSyncPending: true },
})

const waitForText = (text: string | RegExp) => (page: Page) =>
    page.getByText(text).filter({ visible: true }).first().waitFor()

captureScenario('welcome', {}, waitForText('Join with code'))

captureScenario(
    'create-empty',
    { path: '/create-family' },
    waitForText('Continue'),
)

captureScenario('create-invalid', { path: '/create-family' }, async (page) => {
    await page
        .getByRole('textbox', { name: 'Your name' })
        .fill(`${LONG_NAME}gerdorff`)
    await pressButton(page, 'Continue')
})

captureScenario('create-teen', { path: '/create-family' }, async (page) => {
    await page.getByRole('radio', { name: 'Teen' }).click()
    await page.getByRole('textbox', { name: 'Your name' }).fill(LONG_NAME)
})

captureScenario(
    'join-empty',
    { path: '/join-family' },
    waitForText('Your role'),
)

captureScenario('join-invalid', { path: '/join-family' }, (page) =>
    submitJoinForm(page, 'KTR', { name: '' }),
)

captureScenario(
    'join-submitting',
    { path: '/join-family', serverSeed, serverDelayMs: 60_000 },
    (page) => submitJoinForm(page, 'KTRMWD'),
)

captureScenario(
    'join-code-not-found',
    { path: '/join-family' },
    async (page) => {
        await submitJoinForm(page, 'KTRMWD')
        await page.getByText('Code not found').waitFor()
    },
)

captureScenario(
    'join-no-connection',
    { path: '/join-family', isOffline: true },
    async (page) => {
        await submitJoinForm(page, 'KTRMWD')
        await page.getByText('No connection – try again').waitFor()
    },
)

captureScenario(
    'join-too-many-tries',
    {
        path: '/join-family',
        serverError: { status: 429, code: 'too_many_joins' },
    },
    async (page) => {
        await submitJoinForm(page, 'KTRMWD')
        await page.getByText('Too many tries').waitFor()
    },
)

captureScenario(
    'join-are-you',
    { path: '/join-family', serverSeed },
    async (page) => {
        await submitJoinForm(page, 'KTRMWD', { name: 'Dana' })
        await page.getByText('Are you Dana?').waitFor()
    },
)

captureScenario(
    'join-first-sync',
    { seed: firstSyncSeed, serverDelayMs: 60_000 },
    waitForText('Getting the log…'),
)

captureScenario(
    'join-first-sync-offline',
    { seed: firstSyncSeed, isOffline: true },
    waitForText('Try again'),
)

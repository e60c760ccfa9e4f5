import type { Page } from '@playwright/test'

import { pressButton } from '../../e2e/flows'
import { buildDrive, buildMember } from '../../test/builders'
import {
    buildDemoSeed,
    buildPhoneSeed,
    DANA,
    GRANDPA_JOE,
    LUIS,
    RILEY,
    SAM,
} from '../demoFamily'
import { captureScenario, LONG_NAME, NOW } from './captureScenario'

const path = '/family'
const seed = buildDemoSeed(NOW)
const lastAdultSeed = buildDemoSeed(NOW, {
    members: [DANA, { ...LUIS, hasDevice: false }, GRANDPA_JOE],
})
const SAMMY = buildMember({
    id: '00000000-0000-4000-8000-00000000a004',
    name: 'Sammy',
    role: 'teen',
})
const longNameSeed = buildDemoSeed(NOW, {
    members: [DANA, { ...LUIS, name: LONG_NAME }, SAMMY],
    teens: [{ ...SAM, name: LONG_NAME }, RILEY],
})
const accessEnded = {
    seed: buildDemoSeed(NOW, {
        teens: [SAM, { ...RILEY, name: LONG_NAME }],
        pending: { drives: [buildDrive()] },
    }),
    serverSeed: { ...seed, members: [{ ...DANA, hasDevice: false }, LUIS] },
}

function pressButtons(...names: (string | RegExp)[]) {
    return async (page: Page) => {
        for (const name of names) await pressButton(page, name)
    }
}

const waitForText = (text: string) => (page: Page) =>
    page.getByText(text).first().waitFor()

const scrollToText = (text: string) => (page: Page) =>
    page.getByText(text).scrollIntoViewIfNeeded()

captureScenario(
    'family-code-pending',
    {
        path,
        isOffline: true,
        seed: buildPhoneSeed({
            session: { code: null },
            pending: { members: [DANA], teens: [SAM] },
        }),
    },
    waitForText('Your code will appear'),
)

captureScenario(
    'family-one-member',
    { path, seed: buildPhoneSeed() },
    waitForText('KTRMWD'),
)

captureScenario('family-many', { path, seed }, waitForText('KTRMWD'))

captureScenario(
    'family-long-names',
    { path, seed: longNameSeed },
    waitForText('KTRMWD'),
)

captureScenario(
    'family-add-supervisor',
    { path, seed },
    pressButtons('Add supervisor', 'Add'),
)

captureScenario(
    'family-teen-actions',
    { path, seed: longNameSeed },
    pressButtons(/^Maximiliana.*hours/),
)

captureScenario(
    'family-link-teen',
    { path, seed: longNameSeed },
    pressButtons(/^Riley,/, 'Link to a phone'),
)

captureScenario(
    'family-remove-teen',
    { path, seed },
    pressButtons(/^Riley,/, 'Remove teen'),
)

captureScenario(
    'family-remove-member',
    { path, seed: longNameSeed },
    pressButtons(/^Maximiliana.*Adult/, 'Remove from family'),
)

captureScenario(
    'family-replace-code-offline',
    { path, seed, isOffline: true },
    pressButtons('Replace code', 'Replace'),
)

captureScenario('family-leave', { path, seed }, pressButtons('Leave family'))

captureScenario(
    'family-leave-refused',
    {
        path,
        seed: {
            ...seed,
            refused: { code: 'drive_limit', drives: [buildDrive()] },
        },
    },
    pressButtons('Leave family', 'Leave'),
)

captureScenario(
    'family-last-adult',
    { path, seed: lastAdultSeed },
    pressButtons('Leave family'),
)

captureScenario(
    'family-delete',
    { path, seed: lastAdultSeed },
    pressButtons('Delete family'),
)

captureScenario(
    'family-notice-share-code',
    { seed: lastAdultSeed },
    scrollToText('Share code'),
)

captureScenario(
    'family-notices-teen',
    {
        seed: buildDemoSeed(NOW, {
            memberId: SAMMY.id,
            members: [
                DANA,
                GRANDPA_JOE,
                SAMMY,
                { ...LUIS, name: LONG_NAME, joinedAt: NOW.toISOString() },
            ],
        }),
    },
    scrollToText('Start my own'),
)

captureScenario('family-access-ended', accessEnded, waitForText('Join again'))

captureScenario(
    'family-access-ended-start',
    accessEnded,
    pressButtons(/^Start a new family/),
)

captureScenario(
    'family-access-ended-erase',
    accessEnded,
    pressButtons('Erase this copy'),
)

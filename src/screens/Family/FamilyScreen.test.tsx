import { screen } from '@testing-library/react-native'

import {
    buildPhoneSeed,
    DANA,
    GRANDPA_JOE,
    LUIS,
    RILEY,
    SAM,
} from '../../../dev/demoFamily'
import { buildDrive, FAMILY_ID } from '../../../test/builders'
import { advanceTime, renderApp } from '../../../test/renderApp'
import { fillField, pressButtons, selectState } from '../../../test/userSteps'

const TEEN_MEMBER = { ...LUIS, name: 'Sammy', role: 'teen' }

function openFamily(seed = {}, options = {}) {
    return renderApp({
        path: '/family',
        seed: buildPhoneSeed(seed),
        ...options,
    })
}

describe('the family code', () => {
    it('is copied', async () => {
        const { user, services } = await openFamily()

        await pressButtons(user, 'Copy code')

        expect(services.exporter.copiedTexts).toEqual(['KTRMWD'])
        expect(screen.getByText('Code copied')).toBeOnTheScreen()
    })

    it('is shared in an invitation', async () => {
        const { user, services } = await openFamily()

        await pressButtons(user, 'Share code')

        expect(services.exporter.sharedTexts).toEqual([
            expect.stringContaining('KTRMWD'),
        ])
    })

    it('says when sharing fails', async () => {
        const { user, services } = await openFamily()
        services.exporter.isFailing = true

        await pressButtons(user, 'Share code')

        expect(
            screen.getByText('Couldn’t share the code. Try again.'),
        ).toBeOnTheScreen()
    })

    it('says why the server is holding it back', async () => {
        await openFamily(
            { session: { code: null } },
            { serverError: { status: 429, code: 'too_many_families' } },
        )

        expect(screen.getByText(/^Too many new families/)).toBeOnTheScreen()
    })
})

describe('teens', () => {
    it('acceptance check 12: a second teen gets the switcher, a log and a goal of their own', async () => {
        const { user } = await openFamily({
            drives: [buildDrive({ minutes: 90 })],
        })

        await pressButtons(user, 'Add teen')
        await fillField(user, 'Teen’s name', 'Riley')
        await pressButtons(user, 'Add')
        await selectState(user, 'Texas')
        await pressButtons(user, 'Use this goal')

        expect(
            screen.getByRole('button', { name: /^0\.0 of 30 hours/ }),
        ).toBeOnTheScreen()

        await pressButtons(user, 'Riley, switch teen')
        await user.press(screen.getByRole('radio', { name: 'Sam' }))

        expect(
            screen.getByRole('button', { name: /^1\.5 of 65 hours/ }),
        ).toBeOnTheScreen()
    })

    it('refuses a second teen with the same name', async () => {
        const { user } = await openFamily()

        await pressButtons(user, 'Add teen')
        await fillField(user, 'Teen’s name', 'Sam')
        await pressButtons(user, 'Add')

        expect(screen.getByText('Sam already has a log')).toBeOnTheScreen()
    })

    it('renames a teen', async () => {
        const { user } = await openFamily()

        await pressButtons(user, /^Sam,/, 'Rename')
        await fillField(user, 'Teen’s name', 'Samuel')
        await pressButtons(user, 'Save')

        expect(
            screen.getByRole('button', {
                name: 'Samuel, Pennsylvania · 0.0 of 65 hours',
            }),
        ).toBeOnTheScreen()
    })

    it('opens the goal of a teen who is not selected', async () => {
        const { user } = await openFamily({
            teens: [SAM, RILEY],
            settings: { selectedTeenId: SAM.id },
        })

        await pressButtons(user, /^Riley,/, 'Change goal')

        expect(
            screen.getByRole('heading', { name: 'Riley’s goal' }),
        ).toBeOnTheScreen()
    })

    it('removes a teen', async () => {
        const { user } = await openFamily()

        await pressButtons(user, /^Sam,/, 'Remove teen', 'Remove')

        expect(screen.getByText('No teen yet')).toBeOnTheScreen()
    })

    it('brings a removed teen back, with their hours, on Undo', async () => {
        const { user } = await openFamily({
            drives: [buildDrive({ minutes: 90 })],
        })

        await pressButtons(user, /^Sam,/, 'Remove teen', 'Remove', 'Undo')

        expect(
            screen.getByText('Pennsylvania · 1.5 of 65 hours'),
        ).toBeOnTheScreen()
    })

    it('does not remove a teen who is driving', async () => {
        const { user } = await openFamily({
            drives: [
                buildDrive({
                    status: 'running',
                    start: '2027-01-10T17:30-05:00',
                }),
            ],
        })

        await pressButtons(user, /^Sam, Pennsylvania/, 'Remove teen', 'Remove')

        expect(screen.getByText('End Sam’s drive first')).toBeOnTheScreen()
    })

    it('links a teen’s log to their phone', async () => {
        const { user, server } = await openFamily({
            members: [DANA, TEEN_MEMBER],
        })

        await pressButtons(user, /^Sam,/, 'Link to a phone')
        await user.press(screen.getByRole('radio', { name: 'Sammy' }))
        await advanceTime(0)

        expect(server.getSnapshot(FAMILY_ID).teens).toMatchObject([
            { memberId: TEEN_MEMBER.id },
        ])
    })

    it('says why the server refused a teen', async () => {
        const { user } = await openFamily({
            refused: { code: 'teen_limit', teens: [RILEY] },
        })

        await pressButtons(user, /^Riley,.*Couldn’t sync$/)

        expect(
            screen.getByText('The family has reached its limit of 10 teens.'),
        ).toBeOnTheScreen()
    })
})

describe('members', () => {
    it('adds a supervisor offline, marked "Not synced"', async () => {
        const { user } = await openFamily({}, { isOffline: true })

        await pressButtons(user, 'Add supervisor')
        await fillField(user, 'Supervisor’s name', 'Aunt May')
        await pressButtons(user, 'Add')

        expect(
            screen.getByRole('button', {
                name: 'Aunt May, Adult · No phone, Not synced',
            }),
        ).toBeOnTheScreen()
    })

    it('renames a member', async () => {
        const { user } = await openFamily({ members: [DANA, GRANDPA_JOE] })

        await pressButtons(user, /^Grandpa Joe,/, 'Rename')
        await fillField(user, 'Name', 'Joe')
        await pressButtons(user, 'Save')

        expect(
            screen.getByRole('button', { name: 'Joe, Adult · No phone' }),
        ).toBeOnTheScreen()
    })

    it('does not offer to remove oneself', async () => {
        const { user } = await openFamily()

        await pressButtons(user, /^Dana,/)

        expect(
            screen.queryByRole('button', { name: 'Remove from family' }),
        ).toBeNull()
    })

    it('offers a teen none of the actions for adults', async () => {
        const { user } = await openFamily({
            members: [DANA, TEEN_MEMBER],
            memberId: TEEN_MEMBER.id,
        })

        expect(
            screen.queryByRole('button', {
                name: /Replace code|Delete family/,
            }),
        ).toBeNull()

        await pressButtons(user, /^Dana,/)

        expect(
            screen.queryByRole('button', { name: 'Remove from family' }),
        ).toBeNull()
    })
})

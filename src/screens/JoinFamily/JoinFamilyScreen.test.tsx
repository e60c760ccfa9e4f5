import { screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import {
    buildPhoneSeed,
    DANA,
    GRANDPA_JOE,
    RILEY,
    SAM,
} from '../../../dev/demoFamily'
import { buildDrive, FAMILY_ID } from '../../../test/builders'
import { advanceTime, renderApp } from '../../../test/renderApp'
import { fillField, openTab, pressButtons } from '../../../test/userSteps'
import { formatInvitation } from '../../domain/invitation'

const serverSeed = buildPhoneSeed({
    members: [DANA, GRANDPA_JOE],
    teens: [SAM, RILEY],
    drives: [buildDrive({ teenId: RILEY.id, minutes: 90 })],
})

async function submitJoin({
    code = 'KTRMWD',
    name = 'Luis',
    role = /^Adult/,
    ...options
} = {}) {
    const view = await renderApp({ serverSeed, ...options })
    await pressButtons(view.user, 'Join with code')
    await fillField(view.user, 'Family code', code)
    await fillField(view.user, 'Your name', name)
    await view.user.press(screen.getByRole('radio', { name: role }))
    await pressButtons(view.user, 'Join')
    return view
}

function listServerMembers(server) {
    return server
        .getSnapshot(FAMILY_ID)
        .members.map(({ name }) => name)
        .sort()
}

describe('Join family', () => {
    it('acceptance check 2: a phone that joins with the code in lowercase lists the same members', async () => {
        const { user, server } = await submitJoin({ code: 'ktrmwd' })

        await openTab(user, 'Family')

        expect(listServerMembers(server)).toEqual([
            'Dana',
            'Grandpa Joe',
            'Luis',
        ])
        expect(screen.getAllByRole('button', { name: /, Adult/ })).toHaveLength(
            3,
        )
        expect(
            screen.getByRole('button', { name: 'Luis, Adult · This phone' }),
        ).toBeOnTheScreen()
    })

    it.each([
        ['with spaces and a dash', ' ktr - MWD '],
        ['inside a pasted invitation', formatInvitation('KTRMWD')],
    ])('accepts the code %s', async (_form, code) => {
        const { getPathname } = await submitJoin({ code })

        expect(getPathname()).toBe('/')
    })

    it.each([
        ['A family code has six letters', { code: 'KTR' }],
        ['Enter a name', { name: ' ' }],
        ['Code not found', { code: 'ZZZZZZ' }],
        ['No connection – try again', { isOffline: true }],
        [
            'Too many tries. Wait an hour, then try again.',
            { serverError: { status: 429, code: 'too_many_joins' } },
        ],
    ])('shows "%s" on the form', async (expectedError, options) => {
        await submitJoin(options)

        expect(screen.getByText(expectedError)).toBeOnTheScreen()
    })

    it('keeps the input for another try after a failure', async () => {
        const { user, server, getPathname } = await submitJoin({
            isOffline: true,
        })
        server.setIsFailing(false)

        await pressButtons(user, 'Join')

        expect(getPathname()).toBe('/')
    })

    it('disables the button while it waits for the server', async () => {
        await submitJoin({ serverDelayMs: 3000 })

        expect(screen.getByRole('button', { name: 'Joining…' })).toBeDisabled()
    })
})

describe('after joining', () => {
    it('has no way back to Welcome or the form', async () => {
        await submitJoin()

        expect(router.canGoBack()).toBe(false)
    })
})

describe('first sync', () => {
    it('waits for the log before it shows Home', async () => {
        await submitJoin({ serverDelayMs: 3000 })

        await advanceTime(3000)

        expect(screen.getByText('Getting the log…')).toBeOnTheScreen()
    })

    it('continues after a restart without a connection', async () => {
        const { user, server, restartApp } = await submitJoin({
            serverDelayMs: 3000,
        })
        await advanceTime(3000)
        server.setDelayMs(0)
        server.setIsFailing(true)
        await restartApp()
        server.setIsFailing(false)

        await pressButtons(user, 'Try again')

        expect(
            screen.getByRole('button', { name: /^1\.5 of 65 hours/ }),
        ).toBeOnTheScreen()
    })
})

describe('joining under a member’s name', () => {
    it('asks "Are you Dana?"', async () => {
        await submitJoin({ name: 'Dana' })

        expect(screen.getByText('Are you Dana?')).toBeOnTheScreen()
    })

    it.each(['Dana', 'Grandpa Joe'])(
        'takes over %s with no duplicate',
        async (name) => {
            const { user, server } = await submitJoin({ name })

            await pressButtons(user, 'Yes, that’s me')
            await openTab(user, 'Family')

            expect(
                screen.getByRole('button', {
                    name: `${name}, Adult · This phone`,
                }),
            ).toBeOnTheScreen()
            expect(listServerMembers(server)).toEqual(['Dana', 'Grandpa Joe'])
        },
    )

    it('asks for another name after No', async () => {
        const { user } = await submitJoin({ name: 'Dana' })

        await pressButtons(user, 'No')

        expect(screen.getByText(/^This name is taken/)).toBeOnTheScreen()
    })
})

describe('a joining teen', () => {
    const role = /^Teen/

    it('opens on the log that has their name', async () => {
        await submitJoin({ name: 'sam', role })

        expect(
            screen.getByRole('button', { name: 'Sam, switch teen' }),
        ).toBeOnTheScreen()
        expect(screen.queryByText('Which log is yours?')).toBeNull()
    })

    it('chooses their log when no name matches', async () => {
        const { user } = await submitJoin({ name: 'Sammy', role })

        await pressButtons(user, 'Sam')

        expect(
            screen.getByRole('button', { name: 'Sam, switch teen' }),
        ).toBeOnTheScreen()
        expect(screen.queryByText('Which log is yours?')).toBeNull()
    })

    it('can start a log of their own', async () => {
        const { user } = await submitJoin({ name: 'Alex', role })

        await pressButtons(user, 'Start my own')

        expect(
            screen.getByRole('button', { name: 'Alex, switch teen' }),
        ).toBeOnTheScreen()
    })
})

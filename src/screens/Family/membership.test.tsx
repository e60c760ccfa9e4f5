import { screen } from '@testing-library/react-native'

import { DANA, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive, FAMILY_ID } from '../../../test/builders'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { fillField, pressButtons } from '../../../test/userSteps'

const CONFIRMATION_LABEL = 'Type DELETE to confirm'

function openFamily(seed = {}, options = {}) {
    return renderAppWithOtherPhone({ path: '/family', seed, ...options })
}

describe('changing the code', () => {
    it('replaces the code', async () => {
        const { user } = await openFamily()

        await pressButtons(user, 'Replace code', 'Replace')

        expect(screen.getByText('RSTAAA')).toBeOnTheScreen()
    })

    it('removes a member and replaces the code', async () => {
        const { user } = await openFamily()

        await pressButtons(user, /^Luis,/, 'Remove from family', 'Remove')

        expect(screen.queryByRole('button', { name: /^Luis,/ })).toBeNull()
        expect(screen.getByText('RSTAAA')).toBeOnTheScreen()
    })

    it('closes the actions of a member who has just left', async () => {
        const { user, changeOnOtherPhone } = await openFamily()
        await pressButtons(user, /^Luis,/)

        await changeOnOtherPhone(({ actions }) =>
            actions.leaveFamily({ discardsUnsentRecords: false }),
        )

        expect(
            screen.queryByRole('button', { name: 'Remove from family' }),
        ).toBeNull()
    })

    it('cannot be canceled once the request is under way', async () => {
        const { user } = await openFamily({}, { serverDelayMs: 3000 })

        await pressButtons(user, 'Replace code', 'Replace')

        expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
    })
})

describe('without a connection', () => {
    it.each([
        ['replacing the code', ['Replace code', 'Replace']],
        ['removing a member', [/^Luis,/, 'Remove from family', 'Remove']],
        ['leaving', ['Leave family', 'Leave']],
    ])('%s says so and changes nothing', async (_action, buttonNames) => {
        const { user } = await openFamily({}, { isOffline: true })

        await pressButtons(user, ...buttonNames)

        expect(screen.getByText('No connection – try again')).toBeOnTheScreen()

        await pressButtons(user, 'Cancel')

        expect(screen.getByText('KTRMWD')).toBeOnTheScreen()
        expect(
            screen.getByRole('button', { name: 'Luis, Adult' }),
        ).toBeOnTheScreen()
    })

    it('deleting the family says so and keeps the log', async () => {
        const { user, getPathname } = await openFamily(
            { members: [DANA] },
            { isOffline: true },
        )
        await pressButtons(user, 'Delete family')

        await fillField(user, CONFIRMATION_LABEL, 'DELETE')
        await pressButtons(user, 'Delete')

        expect(screen.getByText('No connection – try again')).toBeOnTheScreen()
        expect(getPathname()).toBe('/family')
    })
})

describe('leaving', () => {
    const refused = { code: 'drive_limit', drives: [buildDrive()] }

    it('leads to Welcome', async () => {
        const { user, getPathname } = await openFamily()

        await pressButtons(user, 'Leave family', 'Leave')

        expect(getPathname()).toBe('/welcome')
    })

    it('sends pending drives first', async () => {
        const { user, server, listSyncedDrives } = await openFamily(
            { pending: { drives: [buildDrive({ minutes: 45 })] } },
            { isOffline: true },
        )
        await pressButtons(user, 'Leave family')
        server.setIsFailing(false)

        await pressButtons(user, 'Leave')

        expect(await listSyncedDrives()).toMatchObject([{ minutes: 45 }])
    })

    it('lists the drives that the server refused', async () => {
        const { user } = await openFamily({ refused })

        await pressButtons(user, 'Leave family')

        expect(
            screen.getByText('Drive on Jan 5, 10:00 AM · 30 min'),
        ).toBeOnTheScreen()
        expect(
            screen.getByText(
                'Only on this phone. The family has reached its limit of 5,000 drives.',
            ),
        ).toBeOnTheScreen()
    })

    it('gives up refused drives only on "Leave anyway"', async () => {
        const { user, getPathname } = await openFamily({ refused })

        await pressButtons(user, 'Leave family', 'Leave', 'Leave anyway')

        expect(getPathname()).toBe('/welcome')
    })

    it('tells the only phone to keep the code', async () => {
        const { user } = await openFamily({ members: [DANA], teens: [] })

        await pressButtons(user, 'Leave family')

        expect(
            screen.getByText(/Write down the code, KTRMWD,/),
        ).toBeOnTheScreen()
    })
})

describe('the last adult', () => {
    it('can share the code instead of leaving', async () => {
        const { user, services } = await openFamily({ members: [DANA] })

        await pressButtons(user, 'Leave family', 'Share the code')

        expect(services.exporter.sharedTexts).toEqual([
            expect.stringContaining('KTRMWD'),
        ])
    })

    it('can delete the family instead of leaving', async () => {
        const { user } = await openFamily({ members: [DANA] })

        await pressButtons(user, 'Leave family', 'Delete the family')

        expect(screen.getByText('Delete the family?')).toBeOnTheScreen()
    })

    it('is stopped by the server when this phone does not know yet', async () => {
        const { user } = await openFamily(
            {},
            { serverError: { status: 409, code: 'last_adult' } },
        )

        await pressButtons(user, 'Leave family', 'Leave')

        expect(screen.getByText('You’re the last adult')).toBeOnTheScreen()
    })
})

describe('deleting the family', () => {
    it('is not offered while another adult has a phone', async () => {
        await openFamily()

        expect(
            screen.queryByRole('button', { name: 'Delete family' }),
        ).toBeNull()
    })

    it('offers each teen’s PDF first', async () => {
        const { user, services } = await openFamily({
            members: [DANA],
            teens: [SAM, RILEY],
            drives: [buildDrive(), buildDrive({ teenId: RILEY.id })],
        })

        await pressButtons(
            user,
            'Delete family',
            'Export Sam’s PDF',
            'Export Riley’s PDF',
        )

        expect(services.exporter.sharedPdfs).toMatchObject([
            { title: 'Sam’s driving log' },
            { title: 'Riley’s driving log' },
        ])
    })

    it('needs the typed word', async () => {
        const { user } = await openFamily({ members: [DANA] })
        await pressButtons(user, 'Delete family')

        await fillField(user, CONFIRMATION_LABEL, 'DELET')

        expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled()
    })

    it('erases it from the server and leads to Welcome', async () => {
        const { user, server, getPathname } = await openFamily({
            members: [DANA],
        })
        await pressButtons(user, 'Delete family')

        await fillField(user, CONFIRMATION_LABEL, 'delete ')
        await pressButtons(user, 'Delete')

        expect(server.getSnapshot(FAMILY_ID)).toBeUndefined()
        expect(getPathname()).toBe('/welcome')
    })
})

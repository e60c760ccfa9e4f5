import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS } from '../../../dev/demoFamily'
import { buildDrive, FAMILY_ID } from '../../../test/builders'
import { renderApp } from '../../../test/renderApp'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { fillField, openTab, pressButtons } from '../../../test/userSteps'

const DRIVES = Array.from({ length: 30 }, (_, index) =>
    buildDrive({
        start: `2026-12-${String(index + 1).padStart(2, '0')}T10:00-05:00`,
    }),
)

/** A phone with 30 half-hour drives, 2 of them not synced, that the server answers with 401. */
function openWithUnknownDevice() {
    const serverSeed = buildPhoneSeed({
        members: [{ ...DANA, hasDevice: false, active: false }, LUIS],
        drives: DRIVES.slice(2),
    })
    const seed = {
        ...serverSeed,
        members: [DANA, LUIS],
        pending: { drives: DRIVES.slice(0, 2) },
    }
    return renderApp({ seed, serverSeed })
}

describe('Access ended', () => {
    it('replaces the open screen when the member is removed', async () => {
        const { changeOnOtherPhone } = await renderAppWithOtherPhone({
            path: '/settings',
        })

        await changeOnOtherPhone(({ actions }) => actions.removeMember(DANA.id))

        expect(
            screen.getByRole('heading', { name: 'Access ended' }),
        ).toBeOnTheScreen()
    })

    it('keeps the unsent drives queued, also after a restart', async () => {
        const { restartApp } = await openWithUnknownDevice()

        await restartApp()

        expect(screen.getByText(/^2 changes not synced/)).toBeOnTheScreen()
    })

    it('exports all 30 drives', async () => {
        const { user, services } = await openWithUnknownDevice()

        await pressButtons(user, 'Export Sam’s PDF')

        expect(services.exporter.sharedPdfs[0].html).toContain('15 h 0 min')
    })
})

describe('joining again', () => {
    it('uploads the unsent drives and opens Home', async () => {
        const { user, server } = await openWithUnknownDevice()

        await pressButtons(user, /^Join again/)
        await fillField(user, 'Family code', 'KTRMWD')
        await pressButtons(user, 'Join')

        expect(server.getSnapshot(FAMILY_ID).drives).toHaveLength(30)
        expect(
            screen.getByRole('button', { name: /^15\.0 of 65 hours/ }),
        ).toBeOnTheScreen()
    })

    it('refuses the code of another family', async () => {
        const { user, server } = await openWithUnknownDevice()
        server.seedFamily({
            family: {
                id: 'another-family',
                code: 'ZZZZZZ',
                createdAt: DANA.joinedAt,
            },
            members: [],
        })

        await pressButtons(user, /^Join again/)
        await fillField(user, 'Family code', 'ZZZZZZ')
        await pressButtons(user, 'Join')

        expect(
            screen.getByText(/^This code belongs to a different family/),
        ).toBeOnTheScreen()
    })
})

describe('starting a new family from the copy', () => {
    it('keeps every drive under a new code', async () => {
        const { user } = await openWithUnknownDevice()

        await pressButtons(user, /^Start a new family/, 'Start')
        await openTab(user, 'Family')

        expect(screen.getByText('RSTAAA')).toBeOnTheScreen()
        expect(
            screen.getByText('Pennsylvania · 15.0 of 65 hours'),
        ).toBeOnTheScreen()
    })
})

describe('erasing the copy', () => {
    it('warns about the unsent drives', async () => {
        const { user } = await openWithUnknownDevice()

        await pressButtons(user, 'Erase this copy')

        expect(
            screen.getByText('2 changes that never synced will be lost.'),
        ).toBeOnTheScreen()
    })

    it('leads to Welcome, also after a restart', async () => {
        const { user, restartApp, getPathname } = await openWithUnknownDevice()

        await pressButtons(user, 'Erase this copy', 'Erase')
        await restartApp()

        expect(getPathname()).toBe('/welcome')
    })
})

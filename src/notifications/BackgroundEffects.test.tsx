import { screen } from '@testing-library/react-native'

import { DANA, LUIS, SAM } from '../../dev/demoFamily'
import {
    ALERT_ID,
    createAllowedNotifier,
    emitEvent,
    openApp,
    RUNNING_DRIVE,
} from '../../test/backgroundEffects'
import { createFakeQuickAction } from '../../test/fakes/fakeDevices'
import { advanceTime, renderApp } from '../../test/renderApp'

describe('a tap on a notification', () => {
    it('opens the running drive from a cold start', async () => {
        const notifier = createAllowedNotifier()
        notifier.tap(ALERT_ID)

        const { getPathname } = await openApp(
            { drives: [RUNNING_DRIVE] },
            { services: { notifier } },
        )

        expect(getPathname()).toBe('/active-drive')
    })

    it.each([
        ['the weekly reminder', 'weekly-reminder'],
        ['a drive that has ended', ALERT_ID],
    ])('opens Home for %s', async (_kind, notificationId) => {
        const { user, notifier, getPathname } = await openApp(
            {},
            { path: '/log' },
        )
        await user.press(screen.getByRole('button', { name: 'Menu' }))
        await user.press(screen.getByRole('button', { name: 'Settings' }))

        await emitEvent(() => notifier.tap(notificationId))

        expect(getPathname()).toBe('/')
    })

    it('opens Home from another tab', async () => {
        const { notifier, getPathname } = await openApp({}, { path: '/log' })

        await emitEvent(() => notifier.tap('weekly-reminder'))

        expect(getPathname()).toBe('/')
    })
})

describe('the "Start drive" quick action', () => {
    it('is offered on a phone with a family', async () => {
        const { services } = await openApp()

        expect(services.quickAction.isAvailable).toBe(true)
    })

    it('is not offered on a fresh install', async () => {
        const { services } = await renderApp()

        expect(services.quickAction.isAvailable).toBe(false)
    })

    it('starts a drive from a cold start without a connection', async () => {
        const quickAction = createFakeQuickAction()
        quickAction.trigger()

        await openApp({}, { isOffline: true, services: { quickAction } })

        expect(
            screen.getByRole('button', { name: 'End drive' }),
        ).toBeOnTheScreen()
    })

    it('starts no second drive while one runs', async () => {
        const { services, server } = await openApp({ drives: [RUNNING_DRIVE] })

        await emitEvent(services.quickAction.trigger)
        await advanceTime(5000)

        expect(server.getSnapshot(SAM.familyId).drives).toHaveLength(1)
    })

    it('asks a teen member for the adult', async () => {
        const { services } = await openApp({
            members: [{ ...DANA, name: 'Sam', role: 'teen' }, LUIS],
            teens: [{ ...SAM, memberId: DANA.id }],
        })

        await emitEvent(services.quickAction.trigger)

        expect(screen.getByText('Who is supervising?')).toBeOnTheScreen()
    })
})

it('colors the root view like the screens', async () => {
    const setRootBackgroundColor = jest.fn().mockResolvedValue()

    await renderApp({ services: { setRootBackgroundColor } })

    expect(setRootBackgroundColor).toHaveBeenLastCalledWith('#f2f4f0')
})

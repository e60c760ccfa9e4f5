import { act, screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, RILEY, SAM } from '../../dev/demoFamily'
import { createPhoneEntries } from '../../dev/server/seeds'
import { buildDrive } from '../../test/builders'
import { createFakeQuickAction } from '../../test/fakes/fakeDevices'
import { createFakeNotifier } from '../../test/fakes/fakeNotifier'
import { createMemoryStorage } from '../../test/memoryStorage'
import { advanceTime, renderApp } from '../../test/renderApp'
import { openTestClient } from '../../test/testClient'

const SETTINGS = {
    reminder: {
        enabled: true,
        weekday: 1,
        time: '18:00',
        notificationId: null,
    },
}
const RUNNING_DRIVE = buildDrive({
    status: 'running',
    start: '2027-01-10T17:30-05:00',
})
const ALERT_ID = `still-driving:${RUNNING_DRIVE.id}`

function createAllowedNotifier() {
    return Object.assign(createFakeNotifier(), { permissionStatus: 'granted' })
}

/** Opens Dana's phone, with notifications allowed, in a family that includes Luis. */
async function openApp(seedFields = {}, { services, ...options } = {}) {
    const seed = buildPhoneSeed({ members: [DANA, LUIS], ...seedFields })
    const view = await renderApp({
        seed,
        services: { notifier: createAllowedNotifier(), ...services },
        ...options,
    })

    async function changeOnOtherPhone(change) {
        const storage = createMemoryStorage(
            createPhoneEntries({ ...seed, memberId: LUIS.id }),
        )
        const phone = await openTestClient({
            fetch: view.server.fetch,
            storage,
        })
        change(phone.actions)
        await act(() => phone.pushOutbox())
        await advanceTime(5000)
    }

    return { ...view, notifier: view.services.notifier, changeOnOtherPhone }
}

async function emitEvent(emit) {
    await act(async () => emit())
    await advanceTime(0)
}

const listBodies = (notifier) => notifier.scheduled.map(({ body }) => body)

describe('weekly reminder', () => {
    it('is rebuilt after a drive ends on this phone', async () => {
        const { user, notifier } = await openApp(
            { settings: SETTINGS, drives: [RUNNING_DRIVE] },
            { path: `/active-drive?driveId=${RUNNING_DRIVE.id}` },
        )

        await user.press(screen.getByRole('button', { name: 'End drive' }))

        expect(listBodies(notifier)).toEqual([
            '64.5 hours to go (9.5 at night)',
        ])
    })

    it('is rebuilt after a drive arrives from another phone', async () => {
        const { notifier, changeOnOtherPhone } = await openApp({
            settings: SETTINGS,
            drives: [RUNNING_DRIVE],
        })

        await changeOnOtherPhone((actions) =>
            actions.endDrive(RUNNING_DRIVE.id),
        )

        expect(listBodies(notifier)).toEqual([
            '64.5 hours to go (9.5 at night)',
        ])
    })

    it('has a line for each teen', async () => {
        const { notifier } = await openApp({
            settings: SETTINGS,
            teens: [SAM, RILEY],
        })

        expect(listBodies(notifier)).toEqual([
            'Riley: 65.0 hours to go (10.0 at night)\nSam: 65.0 hours to go (10.0 at night)',
        ])
    })

    it('is scheduled once after an app kill', async () => {
        const { notifier, restartApp } = await openApp({ settings: SETTINGS })

        await restartApp()

        expect(await notifier.getActiveIds()).toEqual(['weekly-reminder'])
    })

    it('is cancelled when the goal is met', async () => {
        const teen = {
            ...SAM,
            priorMinutes: 3870,
            priorNightMinutes: 600,
            priorWeatherMinutes: 300,
        }
        const { notifier, changeOnOtherPhone } = await openApp({
            settings: SETTINGS,
            teens: [teen],
            drives: [RUNNING_DRIVE],
        })
        expect(await notifier.getActiveIds()).toContain('weekly-reminder')

        await changeOnOtherPhone((actions) =>
            actions.endDrive(RUNNING_DRIVE.id),
        )

        expect(notifier.scheduled).toEqual([])
    })

    it('is cancelled when the family is no longer on the phone', async () => {
        const notifier = createAllowedNotifier()
        await notifier.schedule(1, '18:00', '12.5 hours to go')

        await renderApp({ services: { notifier } })

        expect(notifier.scheduled).toEqual([])
    })

    it('is cancelled when access has ended', async () => {
        const notifier = createAllowedNotifier()
        await notifier.schedule(1, '18:00', '12.5 hours to go')

        await openApp(
            { settings: SETTINGS, session: { hasAccessEnded: true } },
            { isOffline: true, services: { notifier } },
        )

        expect(notifier.scheduled).toEqual([])
    })

    it('says so when it cannot be rebuilt', async () => {
        const notifier = Object.assign(createAllowedNotifier(), {
            isFailing: true,
        })

        await openApp({ settings: SETTINGS }, { services: { notifier } })

        expect(
            await screen.findByText('Couldn’t update the weekly reminder'),
        ).toBeOnTheScreen()
    })
})

describe('"Still driving?"', () => {
    it('is scheduled for 2 hours after the start', async () => {
        const { user, notifier } = await openApp()

        await user.press(screen.getByRole('button', { name: 'Start drive' }))

        expect(notifier.scheduled).toEqual([
            expect.objectContaining({ title: 'Still driving?' }),
        ])
        expect(notifier.scheduled[0].date.toISOString()).toMatch(
            /^2027-01-11T01:00/,
        )
    })

    it('does not ask for permission', async () => {
        const { notifier } = await openApp(
            { drives: [RUNNING_DRIVE] },
            { services: { notifier: createFakeNotifier() } },
        )

        expect(notifier).toMatchObject({
            permissionStatus: 'undetermined',
            scheduled: [],
        })
    })

    it('is not scheduled for a drive that another member started', async () => {
        const { notifier } = await openApp({
            drives: [{ ...RUNNING_DRIVE, createdBy: LUIS.id }],
        })

        expect(notifier.scheduled).toEqual([])
    })

    it('is not repeated at a launch after the 2 hours', async () => {
        const { notifier } = await openApp(
            { drives: [RUNNING_DRIVE] },
            { now: new Date('2027-01-10T19:31-05:00') },
        )

        expect(notifier.scheduled).toEqual([])
    })

    it('is cancelled when another phone ends the drive', async () => {
        const { notifier, changeOnOtherPhone } = await openApp({
            drives: [RUNNING_DRIVE],
        })
        expect(await notifier.getActiveIds()).toEqual([ALERT_ID])

        await changeOnOtherPhone((actions) =>
            actions.endDrive(RUNNING_DRIVE.id),
        )

        expect(notifier.scheduled).toEqual([])
    })
})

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

import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { setAppStatus } from '../../../test/fakes/fakeAppState'
import { pickDateTime } from '../../../test/fakes/fakeComponents'
import { createFakeLocator } from '../../../test/fakes/fakeDevices'
import { renderApp } from '../../../test/renderApp'

const TEEN = {
    ...SAM,
    priorMinutes: 3150,
    priorNightMinutes: 420,
    priorWeatherMinutes: 300,
}

function openSettings({ seed = {}, ...options } = {}) {
    return renderApp({
        path: '/settings',
        seed: buildPhoneSeed({ teens: [TEEN], ...seed }),
        ...options,
    })
}

const getSwitch = () => screen.getByRole('switch', { name: 'Weekly reminder' })

describe('weekly reminder', () => {
    it('is off at first', async () => {
        await openSettings()

        expect(getSwitch()).not.toBeChecked()
    })

    it('acceptance check 11: schedules the hours to go for 1 minute ahead', async () => {
        const { user, services } = await openSettings()

        await pickDateTime(user, 'Time', '18:01')
        await user.press(getSwitch())

        expect(services.notifier.scheduled).toEqual([
            {
                id: 'weekly-reminder',
                weekday: 1,
                time: '18:01',
                body: '12.5 hours to go (3.0 at night)',
            },
        ])
    })

    it('shows its text once it is on', async () => {
        const { user } = await openSettings()

        await user.press(getSwitch())

        expect(
            screen.getByText('12.5 hours to go (3.0 at night)'),
        ).toBeOnTheScreen()
    })

    it('moves to another day', async () => {
        const { user, services } = await openSettings()
        await user.press(getSwitch())

        await user.press(screen.getByRole('button', { name: 'Day, Sunday' }))
        await user.press(screen.getByRole('radio', { name: 'Saturday' }))

        expect(services.notifier.scheduled).toEqual([
            expect.objectContaining({ weekday: 7 }),
        ])
    })

    it('is cancelled when switched off', async () => {
        const { user, services } = await openSettings()
        await user.press(getSwitch())

        await user.press(getSwitch())

        expect(services.notifier.scheduled).toEqual([])
    })

    it('stays off and says so when scheduling fails', async () => {
        const { user, services } = await openSettings()
        services.notifier.isFailing = true

        await user.press(getSwitch())

        expect(
            screen.getByText('Couldn’t change the reminder. Try again.'),
        ).toBeOnTheScreen()
        expect(getSwitch()).not.toBeChecked()
    })

    it('keeps its time when rescheduling fails', async () => {
        const { user, services } = await openSettings()
        await user.press(getSwitch())
        services.notifier.isFailing = true

        await pickDateTime(user, 'Time', '09:00')

        expect(
            screen.getByRole('button', { name: 'Time, 6:00 PM' }),
        ).toBeOnTheScreen()
    })

    it('leads to the system settings when notifications are refused', async () => {
        const { user, services } = await openSettings()
        services.notifier.permissionAnswer = 'denied'

        await user.press(getSwitch())
        await user.press(screen.getByRole('button', { name: 'Open settings' }))

        expect(getSwitch()).not.toBeChecked()
        expect(services.linkOpener.systemSettingsOpenCount).toBe(1)
    })

    it('drops the notice on return from allowing notifications', async () => {
        const { user, services } = await openSettings()
        services.notifier.permissionAnswer = 'denied'
        await user.press(getSwitch())

        services.notifier.permissionStatus = 'granted'
        await setAppStatus('active')

        expect(
            screen.queryByText('Notifications are off'),
        ).not.toBeOnTheScreen()
    })

    it('shows as off after notifications are revoked', async () => {
        const { user, services } = await openSettings()
        await user.press(getSwitch())

        services.notifier.permissionStatus = 'denied'
        await setAppStatus('active')

        expect(getSwitch()).not.toBeChecked()
    })

    it.each([
        [
            'the goal is met',
            { priorMinutes: 3900, priorNightMinutes: 600 },
            'The goal is met, so there are no hours to go.',
        ],
        [
            'there is no goal',
            { goalType: null, stateCode: null },
            'Choose a goal with required hours to turn it on.',
        ],
    ])(
        'says why it is off when %s',
        async (_state, teenFields, expectedText) => {
            await openSettings({
                seed: { teens: [{ ...TEEN, ...teenFields }] },
            })

            expect(screen.getByText(expectedText)).toBeOnTheScreen()
        },
    )
})

describe('location', () => {
    const openWithStatus = (permissionStatus) =>
        openSettings({
            services: {
                locator: Object.assign(createFakeLocator(), {
                    permissionStatus,
                }),
            },
        })

    it.each([
        ['undetermined', /^Not asked yet/],
        ['granted', /^Allowed/],
        ['denied', /^Not allowed/],
    ])('describes the status %s', async (permissionStatus, expectedText) => {
        await openWithStatus(permissionStatus)

        expect(screen.getByText(expectedText)).toBeOnTheScreen()
    })

    it('says so when the system settings do not open', async () => {
        const { user, services } = await openWithStatus('denied')
        services.linkOpener.isFailing = true

        await user.press(screen.getByRole('button', { name: /^Location/ }))

        expect(
            screen.getByText('Couldn’t open your phone’s settings'),
        ).toBeOnTheScreen()
    })
})

describe('last synced', () => {
    it('shows the time of the last sync', async () => {
        await openSettings()

        expect(await screen.findByText('Today, 6:00 PM')).toBeOnTheScreen()
    })

    it('counts the changes that wait for a connection', async () => {
        await openSettings({
            seed: { pending: { drives: [buildDrive()] } },
            isOffline: true,
        })

        expect(
            await screen.findByText(/Offline 1 change not synced/),
        ).toBeOnTheScreen()
    })
})

it('shows the safety note', async () => {
    await openSettings()

    expect(screen.getByText(/from the passenger seat/)).toBeOnTheScreen()
})

it('shows the version', async () => {
    await openSettings()

    expect(screen.getByText('Rightseat version 1.2.3')).toBeOnTheScreen()
})

describe('legal screens', () => {
    it('says on Privacy that the route is not tracked', async () => {
        await openSettings({ path: '/privacy' })

        expect(
            screen.getByText(/Your route is never tracked/),
        ).toBeOnTheScreen()
    })

    it('opens the license of a package from Licenses', async () => {
        const { user } = await openSettings({ path: '/licenses' })

        await user.press(
            screen.getByRole('button', { name: '@babel/runtime, MIT' }),
        )

        expect(
            screen.getByText(/^Permission is hereby granted/),
        ).toBeOnTheScreen()
    })
})

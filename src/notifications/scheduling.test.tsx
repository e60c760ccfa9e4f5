import { screen } from '@testing-library/react-native'

import { LUIS, RILEY, SAM } from '../../dev/demoFamily'
import {
    ALERT_ID,
    createAllowedNotifier,
    openApp,
    RUNNING_DRIVE,
} from '../../test/backgroundEffects'
import { createFakeNotifier } from '../../test/fakes/fakeNotifier'
import { renderApp } from '../../test/renderApp'

const SETTINGS = {
    reminder: {
        enabled: true,
        weekday: 1,
        time: '18:00',
        notificationId: null,
    },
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

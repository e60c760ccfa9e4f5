import { screen } from '@testing-library/react-native'

import { LUIS, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { setAppStatus } from '../../../test/fakes/fakeAppState'
import { pickDateTime } from '../../../test/fakes/fakeComponents'
import { advanceTime } from '../../../test/renderApp'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'

const DRIVE_ID = '00000000-0000-4000-8000-00000000d001'

const getButton = (name) => screen.getByRole('button', { name })
const getTimer = () => screen.getByRole('timer')
const parseTime = (time) => new Date(`2027-01-10T${time}-05:00`)

async function lockPhoneUntil(time) {
    await setAppStatus('background')
    jest.setSystemTime(parseTime(time))
    await setAppStatus('active')
}

/** Opens Active drive at `nowTime` on a drive that started at `startTime`. */
function openTimer(startTime, nowTime, { drive = {}, seed = {} } = {}) {
    const runningDrive = buildDrive({
        id: DRIVE_ID,
        status: 'running',
        start: parseTime(startTime).toISOString(),
        ...drive,
    })
    return renderAppWithOtherPhone({
        path: `/active-drive?driveId=${DRIVE_ID}`,
        now: parseTime(nowTime),
        seed: { drives: [runningDrive], ...seed },
    })
}

describe('the timer', () => {
    it('acceptance check 3: shows 5:00 and no ad after 5 minutes locked', async () => {
        const { user } = await renderAppWithOtherPhone({
            now: parseTime('14:00'),
        })
        await user.press(getButton('Start drive'))

        await lockPhoneUntil('14:05:00.500')

        expect(getTimer()).toHaveTextContent('5:00')
        expect(
            screen.queryByText('Test ad', { includeHiddenElements: true }),
        ).toBeNull()
    })

    it('keeps running through an app kill', async () => {
        const { user, restartApp } = await renderAppWithOtherPhone({
            now: parseTime('09:00'),
        })
        await user.press(getButton('Start drive'))
        await lockPhoneUntil('11:00')

        await restartApp(parseTime('13:10:00.500'))
        await user.press(getButton('Sam is driving. Open the timer'))

        expect(getTimer()).toHaveTextContent('4:10:00')
    })

    it('renders only the timer on a tick', async () => {
        await openTimer('14:00', '14:10:05')
        await advanceTime(1000)
        const listElements = () => screen.container.queryAll(() => true)
        const propsBeforeTick = new Set(
            listElements().map(({ props }) => props),
        )

        await advanceTime(1000)

        const renderedTexts = listElements()
            .filter(({ props }) => !propsBeforeTick.has(props))
            .map(({ children }) => children[0])
        expect(new Set(renderedTexts)).toEqual(new Set(['10:07']))
    })

    it('keeps the screen awake', async () => {
        await openTimer('14:00', '14:10')

        expect(screen.getByTestId('keep-awake')).toBeOnTheScreen()
    })

    it('is light on dark although the phone is in light mode', async () => {
        await openTimer('14:00', '14:10')

        expect(getTimer()).toHaveStyle({ color: '#e1e3df' })
    })

    it('splits the time so far at sunset', async () => {
        await openTimer('16:30', '17:12')

        expect(screen.getByText('30 min day')).toBeOnTheScreen()
        expect(screen.getByText('12 min night')).toBeOnTheScreen()
    })

    it('says when the state starts to count night', async () => {
        await openTimer('16:30', '16:50', {
            seed: { teens: [{ ...SAM, stateCode: 'OH' }] },
        })

        expect(
            screen.getByText('Ohio counts night from 5:30 PM.'),
        ).toBeOnTheScreen()
    })

    it('says when the daily cap is reached', async () => {
        await openTimer('10:00', '11:00', {
            seed: { teens: [{ ...SAM, stateCode: 'TX' }] },
        })

        expect(
            screen.getByText(
                'Texas counts 2 hours a day. You reach that at 12:00 PM.',
            ),
        ).toBeOnTheScreen()
    })

    it('saves a condition', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:10')

        await user.press(screen.getByRole('checkbox', { name: 'Snow' }))

        expect(await listSyncedDrives()).toMatchObject([{ snow: true }])
    })

    it('changes the supervisor', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:10')

        await user.press(getButton('Supervisor, Dana. Change'))
        await user.press(getButton('Luis'))

        expect(await listSyncedDrives()).toMatchObject([
            { supervisorId: LUIS.id },
        ])
    })
})

describe('ending', () => {
    it('keeps the drive with one tap', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:30')

        await user.press(getButton('End drive'))

        expect(
            screen.getByRole('heading', { name: 'Drive review' }),
        ).toBeOnTheScreen()
        expect(await listSyncedDrives()).toMatchObject([
            { status: 'done', minutes: 30 },
        ])
    })

    it('plays a haptic impact', async () => {
        const { user, services } = await openTimer('14:00', '14:30')

        await user.press(getButton('End drive'))

        expect(services.haptics.impactCount).toBe(1)
    })

    it('leads Home after Save, also when the timer was opened from another tab', async () => {
        const drive = buildDrive({
            status: 'running',
            start: '2027-01-10T17:30-05:00',
        })
        const { user, getPathname } = await renderAppWithOtherPhone({
            path: '/skills',
            seed: { drives: [drive] },
        })
        await user.press(getButton('Sam is driving. Open the timer'))
        await user.press(getButton('End drive'))

        await user.press(getButton('Save'))

        expect(getPathname()).toBe('/')
    })

    it('keeps the times of a timed drive when only the note is edited', async () => {
        const { user, listSyncedDrives } = await openTimer(
            '10:00:50',
            '10:31:10',
        )
        await user.press(getButton('End drive'))

        await user.paste(screen.getByLabelText('Note'), 'Smooth stops')
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([
            {
                start: '2027-01-10T15:00:00.000Z',
                end: '2027-01-10T15:30:00.000Z',
                minutes: 30,
                note: 'Smooth stops',
            },
        ])
    })

    it('shows a drive that crosses a zone line in the zone where it is logged', async () => {
        const { user } = await openTimer('14:00', '15:30', {
            drive: { timeZone: 'America/Chicago' },
        })

        await user.press(getButton('End drive'))

        expect(
            screen.getByLabelText('90 minutes, 0 at night'),
        ).toBeOnTheScreen()
        expect(getButton('End, 2:30 PM')).toBeOnTheScreen()
    })

    it('keeps driving after End in the first minute', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:00:30')
        await user.press(getButton('End drive'))

        await user.press(getButton('Keep driving'))

        expect(await listSyncedDrives()).toMatchObject([{ status: 'running' }])
    })

    it('discards after End in the first minute', async () => {
        const { user, listSyncedDrives, getPathname } = await openTimer(
            '14:00',
            '14:00:30',
        )
        await user.press(getButton('End drive'))

        await user.press(getButton('Discard'))

        expect(await listSyncedDrives()).toEqual([])
        expect(getPathname()).toBe('/')
    })

    it('discards from the menu after a confirmation', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:30')
        await user.press(getButton('More options'))
        await user.press(
            await screen.findByRole('menuitem', { name: 'Discard drive' }),
        )

        await user.press(getButton('Discard'))

        expect(await listSyncedDrives()).toEqual([])
    })
})

describe('a forgotten timer', () => {
    it('asks about the end time as soon as End closes a drive of over 4 hours', async () => {
        const { user } = await openTimer('09:00', '14:10')

        await user.press(getButton('End drive'))

        expect(
            screen.getByText(
                '9:00 AM – 2:10 PM is 5 hours 10 minutes. Did the drive last that long?',
            ),
        ).toBeOnTheScreen()
    })

    it('asks about the end time when Pause saves over 4 hours', async () => {
        const { user } = await openTimer('09:00', '14:10')

        await user.press(getButton('Pause'))

        expect(screen.getByText('Check the end time')).toBeOnTheScreen()
    })

    it('offers no End past 12 hours', async () => {
        await openTimer('05:00', '18:00')

        expect(screen.getByText('Was the timer left on?')).toBeOnTheScreen()
        expect(screen.queryByRole('button', { name: 'End drive' })).toBeNull()
    })

    it('saves no end time that the user did not choose', async () => {
        const { user } = await openTimer('05:00', '18:00')
        await user.press(getButton('Set end time'))

        await user.press(getButton('Save'))

        expect(screen.getByText('Choose an end time')).toBeOnTheScreen()
    })

    it('ends at the chosen time and leads Home', async () => {
        const { user, listSyncedDrives, getPathname } = await openTimer(
            '05:00',
            '18:00',
        )
        await user.press(getButton('Set end time'))

        await pickDateTime(user, 'End', '05:40')
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([
            { status: 'done', minutes: 40 },
        ])
        expect(getPathname()).toBe('/')
    })
})

describe('a break', () => {
    async function pauseAfter20Minutes() {
        const app = await openTimer('14:00', '14:20')
        await app.user.press(getButton('Pause'))
        await lockPhoneUntil('14:35')
        return app
    }

    it('stops the timer', async () => {
        await pauseAfter20Minutes()

        expect(getTimer()).toHaveTextContent('20:00')
    })

    it('lets the screen sleep', async () => {
        await pauseAfter20Minutes()

        expect(screen.queryByTestId('keep-awake')).toBeNull()
    })

    it('shows the combined time after Resume', async () => {
        const { user } = await pauseAfter20Minutes()

        await user.press(getButton('Resume'))
        await lockPhoneUntil('14:40:30')

        expect(getTimer()).toHaveAccessibleName('25 minutes')
    })

    it('includes the part before it in the day and night split', async () => {
        const { user } = await pauseAfter20Minutes()

        await user.press(getButton('Resume'))

        expect(screen.getByText('20 min day')).toBeOnTheScreen()
    })

    it('logs two drives and states their sum', async () => {
        const { user, listSyncedDrives } = await pauseAfter20Minutes()
        await user.press(getButton('Resume'))
        await lockPhoneUntil('15:00:30')

        await user.press(getButton('End drive'))

        expect(await listSyncedDrives()).toMatchObject([
            { minutes: 20 },
            { minutes: 25 },
        ])
        expect(screen.getByText(/for 45 min in all/)).toBeOnTheScreen()
    })

    it('resumes with a condition set during the break', async () => {
        const { user, listSyncedDrives } = await pauseAfter20Minutes()

        await user.press(screen.getByRole('checkbox', { name: 'Rain' }))
        await user.press(getButton('Resume'))

        expect(await listSyncedDrives()).toMatchObject([
            { rain: false },
            { rain: true },
        ])
    })

    it('survives an app kill', async () => {
        const { user, restartApp } = await pauseAfter20Minutes()

        await restartApp()
        await user.press(getButton('Sam is on a break. Open the timer'))

        expect(getTimer()).toHaveTextContent('20:00')
    })

    it('ends with a review of the saved drive', async () => {
        const { user } = await pauseAfter20Minutes()

        await user.press(getButton('End drive'))

        expect(
            screen.getByLabelText('20 minutes, 0 at night'),
        ).toBeOnTheScreen()
    })

    it('says that a last part under a minute is dropped, and reviews the part before it', async () => {
        const { user } = await pauseAfter20Minutes()
        await user.press(getButton('Resume'))

        await user.press(getButton('End drive'))

        expect(
            screen.getByText(
                'The last part was under a minute, so it isn’t logged',
            ),
        ).toBeOnTheScreen()
        expect(
            screen.getByLabelText('20 minutes, 0 at night'),
        ).toBeOnTheScreen()
    })

    it('says that nothing was logged when the whole trip was under a minute', async () => {
        const { user } = await openTimer('14:00', '14:00:30')
        await user.press(getButton('Pause'))

        await user.press(getButton('End drive'))

        expect(
            screen.getByText('Under a minute, so nothing was logged'),
        ).toBeOnTheScreen()
    })
})

describe('another phone', () => {
    it('says who ended the drive', async () => {
        const { changeOnOtherPhone } = await openTimer('14:00', '14:30')

        await changeOnOtherPhone(({ actions }) => actions.endDrive(DRIVE_ID))

        expect(screen.getByText('Luis ended this drive')).toBeOnTheScreen()
        expect(
            screen.getByText('30 min saved, 2:00 – 2:30 PM.'),
        ).toBeOnTheScreen()
    })

    it('says who discarded the drive', async () => {
        const { changeOnOtherPhone } = await openTimer('14:00', '14:30')

        await changeOnOtherPhone(({ actions }) =>
            actions.discardDrive(DRIVE_ID),
        )

        expect(screen.getByText('Luis discarded this drive')).toBeOnTheScreen()
    })

    it('follows the drive that it resumes', async () => {
        const { changeOnOtherPhone } = await openTimer('14:00', '14:30')

        await changeOnOtherPhone(({ actions }) => {
            actions.pauseDrive(DRIVE_ID)
            actions.resumeDrive()
        })

        expect(screen.getByText('Started 2:30 PM')).toBeOnTheScreen()
    })
})

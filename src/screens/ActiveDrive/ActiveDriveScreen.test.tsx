import { screen } from '@testing-library/react-native'

import { LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import {
    getTimer,
    lockPhoneUntil,
    openTimer,
    parseTime,
} from '../../../test/driveScreens'
import { advanceTime } from '../../../test/renderApp'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { getButton } from '../../../test/userSteps'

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

    it('tags no weather when the second tap on Start lands on a condition', async () => {
        const { user, listSyncedDrives } = await renderAppWithOtherPhone()
        await user.press(getButton('Start drive'))

        await user.press(screen.getByRole('checkbox', { name: 'Snow' }))

        expect(await listSyncedDrives()).toMatchObject([{ snow: false }])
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

    it('stops saying "Under a minute" once the drive is longer', async () => {
        const { user } = await openTimer('14:00', '14:00:30')
        await user.press(getButton('End drive'))

        await lockPhoneUntil('14:30')

        expect(screen.queryByText('Under a minute')).toBeNull()
        expect(screen.getByText('Discard this drive?')).toBeOnTheScreen()
    })

    it('shows the log of the teen who drove after Save', async () => {
        const { user } = await openTimer('14:00', '14:30', {
            seed: {
                teens: [SAM, RILEY],
                settings: { selectedTeenId: RILEY.id },
            },
        })
        await user.press(getButton('End drive'))

        await user.press(getButton('Save'))

        expect(getButton('Sam, switch teen')).toBeOnTheScreen()
    })

    it('discards from the menu after a confirmation', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '14:30')
        await user.press(getButton('More options'))
        await user.press(getButton('Discard drive'))

        await user.press(getButton('Discard'))

        expect(await listSyncedDrives()).toEqual([])
    })
})

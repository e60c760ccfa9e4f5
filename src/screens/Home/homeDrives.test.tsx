import { screen } from '@testing-library/react-native'

import { DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive, buildMember } from '../../../test/builders'
import {
    buildRunningDrive,
    getSummaryText,
    renderHome,
} from '../../../test/homeScreen'
import { advanceTime } from '../../../test/renderApp'
import { getButton } from '../../../test/userSteps'
import { MS_PER_HOUR, MS_PER_MINUTE } from '../../domain/localDate'

describe('starting a drive', () => {
    it('takes one tap from a cold start with the server unreachable', async () => {
        const { user } = await renderHome({}, { isOffline: true })

        await user.press(getButton('Start drive'))
        await advanceTime(1000)

        expect(getButton('End drive')).toBeVisible()
        expect(screen.getByRole('timer')).toHaveTextContent('0:01')
    })

    it('confirms the start with a haptic', async () => {
        const { user, services } = await renderHome()

        await user.press(getButton('Start drive'))

        expect(services.haptics.impactCount).toBe(1)
    })

    it('asks a teen which adult supervises', async () => {
        const teenMember = buildMember({
            id: '00000000-0000-4000-8000-00000000a009',
            name: 'Sam',
            role: 'teen',
        })
        const { user } = await renderHome({
            members: [DANA, LUIS, teenMember],
            memberId: teenMember.id,
            teen: { memberId: teenMember.id },
        })

        await user.press(getButton('Start drive'))
        await user.press(getButton('Luis'))

        expect(getButton('Supervisor, Luis. Change')).toBeVisible()
    })

    it('stays possible while another teen drives', async () => {
        await renderHome({
            teens: [SAM, RILEY],
            drives: [buildRunningDrive({ teenId: RILEY.id })],
            settings: { selectedTeenId: SAM.id },
        })

        expect(getButton('Start drive')).toBeVisible()
    })
})

describe('during a drive', () => {
    it('replaces Start drive with the name of the member who started', async () => {
        await renderHome({ drives: [buildRunningDrive()], memberId: LUIS.id })

        expect(screen.getByText('Drive in progress by Dana')).toBeVisible()
        expect(screen.queryByRole('button', { name: 'Start drive' })).toBeNull()
    })

    it('lets any member open the drive', async () => {
        const { user } = await renderHome({
            drives: [buildRunningDrive()],
            memberId: LUIS.id,
        })

        await user.press(getButton(/^Drive in progress by Dana/))

        expect(getButton('End drive')).toBeVisible()
    })

    it('leads back to this phone’s own drive', async () => {
        await renderHome({ drives: [buildRunningDrive()] })

        expect(getButton('Back to your drive, Started 5:30 PM')).toBeVisible()
    })

    it('shows the time saved before a break', async () => {
        const { user } = await renderHome({ drives: [buildRunningDrive()] })
        await user.press(getButton(/^Back to your drive/))

        await user.press(getButton('Pause'))
        await user.press(getButton('Hide the timer'))

        expect(screen.getByText('On a break · 30 min saved')).toBeVisible()
    })

    it('asks for the end time once the drive passes 12 hours', async () => {
        const start = new Date(
            Date.parse('2027-01-10T18:00-05:00') - 12 * MS_PER_HOUR,
        )
        await renderHome({ drives: [buildRunningDrive({ start })] })
        expect(screen.queryByText('Set the end time')).toBeNull()

        await advanceTime(MS_PER_MINUTE)

        expect(screen.getByText('Set the end time')).toBeVisible()
    })
})

describe('notices', () => {
    const overlappingDrives = [
        buildDrive({ start: '2027-01-05T14:00-05:00', minutes: 60 }),
        buildDrive({
            start: '2027-01-05T14:30-05:00',
            minutes: 60,
            supervisorId: LUIS.id,
        }),
    ]

    it('counts the time that two drives share once', async () => {
        await renderHome({ drives: overlappingDrives })

        expect(getSummaryText()).toMatch(/^1\.5 of 65 hours.*2\.0 hours logged/)
    })

    it('marks both overlapping drives', async () => {
        await renderHome({ drives: overlappingDrives })

        expect(screen.getAllByText('Overlaps another drive')).toHaveLength(2)
    })

    it('opens an overlapping drive for editing', async () => {
        const { user } = await renderHome({ drives: overlappingDrives })

        await user.press(getButton('2:30 – 3:30 PM, Tue, Jan 5 · Luis'))

        expect(screen.getByRole('radio', { name: 'Luis' })).toBeChecked()
    })

    it('says how many changes wait while offline', async () => {
        await renderHome(
            { pending: { drives: [buildDrive()] } },
            { isOffline: true },
        )

        expect(screen.getByText(/^1 change saved on this phone/)).toBeVisible()
    })

    it('drops the offline notice on reconnecting', async () => {
        const { server } = await renderHome({}, { isOffline: true })
        expect(screen.getByText('You’re offline')).toBeVisible()

        server.setIsFailing(false)
        await advanceTime(MS_PER_MINUTE)

        expect(screen.queryByText('You’re offline')).toBeNull()
    })

    it('names a refused drive and the reason', async () => {
        await renderHome({
            refused: { drives: [buildDrive()], code: 'drive_limit' },
        })

        expect(
            getButton(
                'Drive on Jan 5, 10:00 AM · 30 min, The family has reached its limit of 5,000 drives.',
            ),
        ).toBeVisible()
    })

    it('sends refused changes again', async () => {
        const { user, server } = await renderHome({
            refused: { drives: [buildDrive()], code: 'drive_limit' },
        })

        await user.press(getButton('Try again'))
        await advanceTime(0)

        expect(server.getSnapshot(SAM.familyId).drives).toHaveLength(1)
    })
})

describe('recent drives', () => {
    it('lists the three newest', async () => {
        await renderHome({
            drives: ['04', '07', '09', '10'].map((day) =>
                buildDrive({ start: `2027-01-${day}T10:00-05:00` }),
            ),
        })

        expect(
            screen
                .getAllByHintText('Opens the drive for editing')
                .map((row) => row.props.accessibilityLabel),
        ).toEqual([
            'Today, 10:00 AM, Dana, 30 minutes',
            'Yesterday, 10:00 AM, Dana, 30 minutes',
            'Thu, Jan 7, 10:00 AM, Dana, 30 minutes',
        ])
    })

    it('turns Today into Yesterday at midnight', async () => {
        await renderHome(
            { drives: [buildDrive({ start: '2027-01-10T10:00-05:00' })] },
            { now: new Date('2027-01-10T23:59:30-05:00') },
        )

        await advanceTime(MS_PER_MINUTE)

        expect(getButton(/^Yesterday, 10:00 AM/)).toBeVisible()
    })

    it('leads to the whole log', async () => {
        const { user, getPathname } = await renderHome({
            drives: [buildDrive()],
        })

        await user.press(getButton('See all'))

        expect(getPathname()).toBe('/log')
    })
})

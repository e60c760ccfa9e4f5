import { screen } from '@testing-library/react-native'

import {
    DRIVE_ID,
    getTimer,
    lockPhoneUntil,
    openTimer,
} from '../../../test/driveScreens'
import { pickDateTime } from '../../../test/fakes/fakeComponents'
import { getButton } from '../../../test/userSteps'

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

    it('ends at an earlier time from the menu', async () => {
        const { user, listSyncedDrives } = await openTimer('14:00', '16:00')
        await user.press(getButton('More options'))
        await user.press(getButton('Set end time'))

        await pickDateTime(user, 'End', '14:25')
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([{ minutes: 25 }])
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

    it('is not ended by a double tap on Pause', async () => {
        const { user } = await openTimer('14:00', '14:20')
        await user.press(getButton('Pause'))

        await user.press(getButton('Resume'))

        expect(screen.getByText('Sam is on a break')).toBeOnTheScreen()
    })

    it('is not restarted by a double tap on Resume', async () => {
        const { user } = await pauseAfter20Minutes()
        await user.press(getButton('Resume'))

        await user.press(getButton('Pause'))

        expect(screen.getByText('Sam is driving')).toBeOnTheScreen()
    })

    it('is accounted for when another phone ends the drive after it', async () => {
        const { user, listSyncedDrives, changeOnOtherPhone } =
            await pauseAfter20Minutes()
        await user.press(getButton('Resume'))
        await lockPhoneUntil('14:45:30')
        const [, resumedDrive] = await listSyncedDrives()

        await changeOnOtherPhone(({ actions }) =>
            actions.endDrive(resumedDrive.id),
        )

        expect(
            screen.getByText(
                '10 min saved, 2:35 – 2:45 PM. The 20 min before the break is logged separately.',
            ),
        ).toBeOnTheScreen()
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

import { screen } from '@testing-library/react-native'

import { LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { openAddDrive, pickValues } from '../../../test/driveScreens'
import { getButton } from '../../../test/userSteps'

describe('saving an added drive', () => {
    it('shows no error on the next form after a double tap', async () => {
        const { user } = await openAddDrive()

        await user.press(getButton('Save and add another'))
        await user.press(getButton('Save and add another'))

        expect(screen.queryByText('Choose a start time')).toBeNull()
    })

    it('shows the log of the teen who was chosen as the driver', async () => {
        const { user } = await openAddDrive({
            seed: { teens: [SAM, RILEY], settings: { selectedTeenId: SAM.id } },
        })
        await user.press(screen.getByRole('radio', { name: 'Riley' }))

        await user.press(getButton('Save'))

        expect(getButton('Riley, switch teen')).toBeOnTheScreen()
    })

    it('keeps the form and says so when another phone removes the teen', async () => {
        const { user, changeOnOtherPhone } = await openAddDrive()
        await user.paste(screen.getByLabelText('Note'), 'Good merges')

        await changeOnOtherPhone(({ actions }) => actions.removeTeen(SAM.id))

        expect(screen.getByText('Sam was removed')).toBeOnTheScreen()
        expect(screen.getByDisplayValue('Good merges')).toBeOnTheScreen()
    })

    it('saves one drive on a double tap', async () => {
        const { user, listSyncedDrives } = await openAddDrive()

        await user.press(getButton('Save and add another'))
        await user.press(getButton('Save and add another'))

        expect(await listSyncedDrives()).toHaveLength(1)
    })

    it('keeps the date and supervisor for the next drive', async () => {
        const { user, listSyncedDrives } = await openAddDrive()
        await pickValues(user, { Date: '2026-12-01' })
        await user.press(screen.getByRole('radio', { name: 'Luis' }))
        await user.press(getButton('Save and add another'))

        await pickValues(user, { Start: '08:00', End: '08:20' })
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([
            { start: '2026-12-01T13:00:00.000Z', supervisorId: LUIS.id },
            { start: '2026-12-01T22:30:00.000Z', supervisorId: LUIS.id },
        ])
    })

    it('saves a drive over 4 hours once its end time is confirmed', async () => {
        const { user, listSyncedDrives } = await openAddDrive()
        await pickValues(user, { Start: '13:00' })
        await user.press(getButton('Save'))
        expect(await listSyncedDrives()).toEqual([])

        await user.press(getButton('It’s right'))

        expect(await listSyncedDrives()).toMatchObject([{ minutes: 300 }])
    })

    it('asks about a long drive only once', async () => {
        const { user, listSyncedDrives } = await openAddDrive()
        await pickValues(user, { Start: '13:00' })
        await user.press(getButton('Save'))
        await user.press(getButton('Change it'))

        await pickValues(user, { End: '17:30' })
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([{ minutes: 270 }])
    })

    it('returns to the tab that opened it', async () => {
        const { user, getPathname } = await openAddDrive({ path: '/log' })

        await user.press(getButton('Save'))

        expect(getPathname()).toBe('/log')
    })
})

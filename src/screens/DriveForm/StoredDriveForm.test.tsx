import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive } from '../../../test/builders'
import { getDriveRow } from '../../../test/driveScreens'
import { renderAppWithOtherPhone } from '../../../test/renderAppWithOtherPhone'
import { getButton } from '../../../test/userSteps'

const DRIVE = buildDrive({ start: '2027-01-10T10:00-05:00', minutes: 30 })

async function openEditDrive(seed = {}) {
    const view = await renderAppWithOtherPhone({
        seed: { drives: [DRIVE], ...seed },
    })
    await view.user.press(getDriveRow())
    return view
}

describe('Edit drive', () => {
    it('keeps the rain that another phone tagged while a note was typed', async () => {
        const { user, changeOnOtherPhone, listSyncedDrives } =
            await openEditDrive()
        await user.paste(screen.getByLabelText('Note'), 'Good merges')
        await changeOnOtherPhone((phone) =>
            phone.saveDriveForm(DRIVE, { rain: true }),
        )

        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([
            { rain: true, note: 'Good merges' },
        ])
    })

    it('says who added and last edited the drive', async () => {
        const { changeOnOtherPhone } = await openEditDrive()

        await changeOnOtherPhone((phone) =>
            phone.saveDriveForm(DRIVE, { fog: true }),
        )

        expect(screen.getByText('Added by Dana')).toBeOnTheScreen()
        expect(
            screen.getByText('Last edited by Luis · Today, 6:00 PM'),
        ).toBeOnTheScreen()
    })

    it('keeps a supervisor who left', async () => {
        await openEditDrive({
            members: [DANA, { ...LUIS, active: false, hasDevice: false }],
            drives: [{ ...DRIVE, supervisorId: LUIS.id }],
        })

        expect(screen.getByRole('radio', { name: 'Luis (left)' })).toBeChecked()
    })

    it('does not ask about a long drive whose times are unchanged', async () => {
        const { user, getPathname } = await openEditDrive({
            drives: [buildDrive({ start: DRIVE.start, minutes: 300 })],
        })
        await user.press(screen.getByRole('checkbox', { name: 'Rain' }))

        await user.press(getButton('Save'))

        expect(getPathname()).toBe('/')
    })

    it('moves the drive to another teen', async () => {
        const { user, listSyncedDrives } = await openEditDrive({
            teens: [SAM, RILEY],
            settings: { selectedTeenId: SAM.id },
        })

        await user.press(screen.getByRole('radio', { name: 'Riley' }))
        await user.press(getButton('Save'))

        expect(await listSyncedDrives()).toMatchObject([{ teenId: RILEY.id }])
        expect(screen.getByText('Moved to Riley’s log')).toBeOnTheScreen()
    })

    it('checks a move against the other teen’s drives', async () => {
        const { user } = await openEditDrive({
            teens: [SAM, RILEY],
            drives: [
                DRIVE,
                buildDrive({ teenId: RILEY.id, start: DRIVE.start }),
            ],
            settings: { selectedTeenId: SAM.id },
        })

        await user.press(screen.getByRole('radio', { name: 'Riley' }))

        expect(screen.getByText('Overlaps another drive')).toBeOnTheScreen()
    })

    it('deletes after a confirmation and closes', async () => {
        const { user, listSyncedDrives, getPathname } = await openEditDrive()
        await user.press(screen.getByRole('checkbox', { name: 'Rain' }))
        await user.press(getButton('Delete drive'))

        await user.press(getButton('Delete'))

        expect(await listSyncedDrives()).toEqual([])
        expect(getPathname()).toBe('/')
    })

    it('restores a deleted drive with Undo', async () => {
        const { user } = await openEditDrive()
        await user.press(getButton('Delete drive'))
        await user.press(getButton('Delete'))

        await user.press(getButton('Undo'))

        expect(getDriveRow()).toBeOnTheScreen()
    })

    it('restores a drive that another phone deleted, with what was typed', async () => {
        const { user, changeOnOtherPhone, listSyncedDrives } =
            await openEditDrive()
        await user.paste(screen.getByLabelText('Note'), 'Keep this')
        await changeOnOtherPhone(({ actions }) => actions.deleteDrive(DRIVE.id))
        expect(screen.getByText('Deleted on another phone')).toBeOnTheScreen()

        await user.press(getButton('Restore and save'))

        expect(await listSyncedDrives()).toMatchObject([{ note: 'Keep this' }])
    })

    it('sends a refused drive again', async () => {
        const { user, listSyncedDrives } = await openEditDrive({
            drives: [],
            refused: { code: 'drive_limit', drives: [DRIVE] },
        })

        await user.press(getButton('Try again'))

        expect(await listSyncedDrives()).toHaveLength(1)
    })

    it('says that a linked drive is missing', async () => {
        await renderAppWithOtherPhone({ path: '/drive?driveId=missing' })

        expect(screen.getByText('Drive not found')).toBeOnTheScreen()
    })
})

describe('closing', () => {
    it('asks nothing after a change was reverted', async () => {
        const { user, getPathname } = await openEditDrive()
        await user.press(screen.getByRole('checkbox', { name: 'Fog' }))
        await user.press(screen.getByRole('checkbox', { name: 'Fog' }))

        await user.press(getButton('Close'))

        expect(getPathname()).toBe('/')
    })

    it('drops changes after Discard', async () => {
        const { user, listSyncedDrives, getPathname } = await openEditDrive()
        await user.press(screen.getByRole('checkbox', { name: 'Fog' }))
        await user.press(getButton('Close'))

        await user.press(getButton('Discard'))

        expect(getPathname()).toBe('/')
        expect(await listSyncedDrives()).toMatchObject([{ fog: false }])
    })

    it('keeps typed text when the system’s Back is declined', async () => {
        const { user } = await openEditDrive()
        await user.paste(screen.getByLabelText('Note'), 'Half typed')
        await act(() => router.back())

        await user.press(getButton('Keep editing'))

        expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed')
    })
})

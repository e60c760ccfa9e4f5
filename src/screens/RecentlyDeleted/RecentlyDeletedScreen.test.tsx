import { screen } from '@testing-library/react-native'

import { buildPhoneSeed, DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive, buildTeen, FAMILY_ID } from '../../../test/builders'
import { advanceTime, renderApp } from '../../../test/renderApp'
import { getButton } from '../../../test/userSteps'

const DELETED_DRIVE = buildDrive({
    deleted: true,
    updatedBy: LUIS.id,
    updatedAt: '2027-01-09T15:00:00.000Z',
})
const REMOVED_RILEY = { ...RILEY, deleted: true }

function renderRecentlyDeleted(seed = {}) {
    return renderApp({
        path: '/recently-deleted',
        seed: buildPhoneSeed({ members: [DANA, LUIS], ...seed }),
    })
}

describe('drives', () => {
    it('does not list a discarded timer', async () => {
        await renderRecentlyDeleted({
            drives: [buildDrive({ status: 'running', deleted: true })],
        })

        expect(screen.getByText('Nothing to restore')).toBeVisible()
    })

    it('says whose drive it was and who deleted it', async () => {
        await renderRecentlyDeleted({ drives: [DELETED_DRIVE] })

        expect(
            screen.getByText('10:00 – 10:30 AM · Sam with Dana'),
        ).toBeVisible()
        expect(screen.getByText('Deleted Jan 9 by Luis')).toBeVisible()
    })

    it('restores a drive', async () => {
        const { user, server } = await renderRecentlyDeleted({
            drives: [DELETED_DRIVE],
        })

        await user.press(getButton(/^Restore Tue, Jan 5/))
        await advanceTime(1000)

        expect(screen.getByText('Drive restored')).toBeOnTheScreen()
        expect(server.getSnapshot(FAMILY_ID).drives).toMatchObject([
            { deleted: false },
        ])
    })

    it('restores one drive on a double tap, although the next row moves up', async () => {
        const { user } = await renderRecentlyDeleted({
            drives: [
                DELETED_DRIVE,
                buildDrive({ start: '2027-01-06T10:00-05:00', deleted: true }),
            ],
        })

        await user.press(getButton(/^Restore Tue, Jan 5/))
        await user.press(getButton(/^Restore Wed, Jan 6/))

        expect(getButton(/^Restore Wed, Jan 6/)).toBeVisible()
    })

    it('restores two drives in turn', async () => {
        const { user } = await renderRecentlyDeleted({
            drives: [
                DELETED_DRIVE,
                buildDrive({ start: '2027-01-06T10:00-05:00', deleted: true }),
            ],
        })

        await user.press(getButton(/^Restore Tue, Jan 5/))
        await advanceTime(1000)
        await user.press(getButton(/^Restore Wed, Jan 6/))

        expect(screen.getByText('Nothing to restore')).toBeVisible()
    })
})

describe('a drive that would overlap', () => {
    const otherDrive = buildDrive({
        start: '2027-01-05T10:15-05:00',
        note: 'To school',
    })

    it('is refused with a message that names the other drive', async () => {
        const { user } = await renderRecentlyDeleted({
            drives: [DELETED_DRIVE, otherDrive],
        })

        await user.press(getButton(/^Restore Tue, Jan 5/))

        expect(screen.getByText('Overlaps another drive')).toBeOnTheScreen()
        expect(screen.getByText(/10:15 – 10:45 AM/)).toBeOnTheScreen()
    })

    it('stays deleted', async () => {
        const { user } = await renderRecentlyDeleted({
            drives: [DELETED_DRIVE, otherDrive],
        })
        await user.press(getButton(/^Restore Tue, Jan 5/))

        await user.press(getButton('Close'))

        expect(getButton(/^Restore Tue, Jan 5/)).toBeVisible()
    })

    it('leads to the other drive', async () => {
        const { user } = await renderRecentlyDeleted({
            drives: [DELETED_DRIVE, otherDrive],
        })

        await user.press(getButton(/^Restore Tue, Jan 5/))
        await user.press(getButton('Open that drive'))

        expect(screen.getByDisplayValue('To school')).toBeOnTheScreen()
    })
})

describe('teens', () => {
    it('restores a teen', async () => {
        const { user } = await renderRecentlyDeleted({
            teens: [SAM, REMOVED_RILEY],
            drives: [buildDrive({ teenId: RILEY.id })],
        })

        await user.press(getButton('Restore Riley, Pennsylvania · 1 drive'))

        expect(screen.getByText('Riley’s log restored')).toBeOnTheScreen()
        expect(screen.getByText('Nothing to restore')).toBeVisible()
    })

    it('names the limit when the family has 10 teens', async () => {
        const teens = Array.from({ length: 10 }, (_, index) =>
            buildTeen({ id: `00000000-0000-4000-8000-00000000c00${index}` }),
        )
        const { user } = await renderRecentlyDeleted({
            teens: [...teens, REMOVED_RILEY],
        })

        await user.press(getButton(/^Restore Riley/))

        expect(screen.getByText(/10 teens/)).toBeOnTheScreen()
    })
})

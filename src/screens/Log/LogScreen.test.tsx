import { fireEvent, screen } from '@testing-library/react-native'

import { DANA, LUIS, RILEY, SAM } from '../../../dev/demoFamily'
import { buildDrive, buildMember, FAMILY_ID } from '../../../test/builders'
import { renderLog, THREE_DRIVES } from '../../../test/logScreen'
import { advanceTime } from '../../../test/renderApp'
import { getButton } from '../../../test/userSteps'
import { addDays } from '../../domain/localDate'

function listDriveLabels() {
    return screen
        .queryAllByHintText('Opens the drive for editing')
        .map((row) => row.props.accessibilityLabel)
}

function runRowAction(actionName) {
    return fireEvent(
        screen.getByHintText('Opens the drive for editing'),
        'accessibilityAction',
        { nativeEvent: { actionName } },
    )
}

describe('the list', () => {
    it('lists drives newest first', async () => {
        await renderLog({ drives: THREE_DRIVES })

        expect(listDriveLabels()).toEqual([
            'Today, 11:30 AM – 12:15 PM, Dana, Rain, 45 minutes',
            'Today, 7:40 – 8:00 AM, Dana, 20 minutes',
            'Thu, Jan 7, 7:10 – 7:45 PM, Dana, 35 minutes, 35 minutes at night',
        ])
    })

    it('heads each day with its subtotal', async () => {
        await renderLog({ drives: THREE_DRIVES })

        expect(screen.getByLabelText('Today, 1 hour 5 minutes')).toBeVisible()
        expect(
            screen.getByLabelText('Thursday, January 7, 35 minutes'),
        ).toBeVisible()
    })

    it('sums total, night and bad-weather hours', async () => {
        await renderLog({ drives: THREE_DRIVES })

        expect(screen.getByLabelText('Total, 1.7 hours')).toBeVisible()
        expect(screen.getByLabelText('Night, 0.6 hours')).toBeVisible()
        expect(screen.getByLabelText('Bad weather, 0.8 hours')).toBeVisible()
    })

    it('renames Today when the date rolls over', async () => {
        await renderLog(
            { drives: THREE_DRIVES },
            { now: new Date('2027-01-10T23:59:58-05:00') },
        )

        await advanceTime(3000)

        expect(
            screen.getByLabelText('Yesterday, 1 hour 5 minutes'),
        ).toBeVisible()
    })

    it('shows the log of the teen that is switched to', async () => {
        const { user } = await renderLog({
            teens: [SAM, RILEY],
            drives: [...THREE_DRIVES, buildDrive({ teenId: RILEY.id })],
            settings: { selectedTeenId: SAM.id },
        })

        await user.press(getButton('Sam, switch teen'))
        await user.press(screen.getByRole('radio', { name: 'Riley' }))

        expect(listDriveLabels()).toEqual([
            'Tue, Jan 5, 10:00 – 10:30 AM, Dana, 30 minutes',
        ])
    })

    it('renders only the first screens of 2,000 drives', async () => {
        const drives = Array.from({ length: 2000 }, (_, index) =>
            buildDrive({ start: `${addDays('2027-01-09', -index)}T16:00Z` }),
        )

        await renderLog({ drives })

        expect(screen.getByLabelText('Total, 1000.0 hours')).toBeVisible()
        expect(listDriveLabels().length).toBeLessThan(20)
    })

    it('shows markup, accents, other scripts and emoji as typed', async () => {
        await renderLog({
            members: [buildMember({ name: "José O'Neil 李明 🚗" })],
            drives: [buildDrive({ note: '<b>A&B</b>' })],
        })

        expect(
            screen.getByText("José O'Neil 李明 🚗 · <b>A&B</b>"),
        ).toBeVisible()
    })

    it('labels times from another time zone', async () => {
        await renderLog({
            drives: [buildDrive({ timeZone: 'America/Chicago' })],
        })

        expect(screen.getByText('9:00 – 9:30 AM CST')).toBeVisible()
    })

    it('leads from an empty log to Add drive', async () => {
        const { user, getPathname } = await renderLog()

        await user.press(getButton('Add a past drive'))

        expect(getPathname()).toBe('/drive')
    })

    it('leads from earlier hours to their form', async () => {
        const { user, getPathname } = await renderLog({
            teens: [{ ...SAM, priorMinutes: 1320, priorNightMinutes: 240 }],
        })

        await user.press(getButton('Earlier hours, 22 h · 4 h night'))

        expect(getPathname()).toBe('/earlier-hours')
    })

    it('leads to Form totals', async () => {
        const { user, getPathname } = await renderLog()

        await user.press(getButton('Form totals'))

        expect(getPathname()).toBe('/form-totals')
    })
})

describe('counted time', () => {
    it('shows logged and counted time on a capped day', async () => {
        await renderLog({
            teens: [{ ...SAM, stateCode: 'TX' }],
            drives: [
                buildDrive({ start: '2027-01-10T09:00-05:00', minutes: 50 }),
                buildDrive({ start: '2027-01-10T13:00-05:00', minutes: 150 }),
            ],
        })

        expect(screen.getByText('3 h 20 min')).toBeVisible()
        expect(
            screen.getByText('2 h counted. Texas counts 2 hours a day.'),
        ).toBeVisible()
        expect(screen.getByText('1 h 10 min counted')).toBeVisible()
    })

    it('marks both of two overlapping drives', async () => {
        await renderLog({
            drives: [
                buildDrive({ start: '2027-01-10T14:00-05:00', minutes: 60 }),
                buildDrive({ start: '2027-01-10T14:30-05:00', minutes: 60 }),
            ],
        })

        expect(screen.getAllByText('Overlaps another drive')).toHaveLength(2)
        expect(screen.getByLabelText('Total, 1.5 hours')).toBeVisible()
    })
})

describe('sync', () => {
    it('marks a drive "Not synced" until the server has it', async () => {
        const { server } = await renderLog(
            { pending: { drives: [buildDrive()] } },
            { isOffline: true },
        )
        expect(screen.getByText('Not synced')).toBeVisible()

        server.setIsFailing(false)
        await advanceTime(10_000)

        expect(screen.queryByText('Not synced')).toBeNull()
    })

    it('reads out "Not synced" on pending earlier hours', async () => {
        await renderLog(
            { pending: { teens: [{ ...SAM, priorMinutes: 120 }] } },
            { isOffline: true },
        )

        expect(getButton('Earlier hours, 2 h, Not synced')).toBeVisible()
    })

    it('says why the server refused a drive', async () => {
        await renderLog({
            refused: { code: 'drive_limit', drives: [buildDrive()] },
        })

        expect(screen.getByText('Couldn’t sync')).toBeVisible()
        expect(
            screen.getByText(
                'The family has reached its limit of 5,000 drives.',
            ),
        ).toBeVisible()
    })

    it('sends a refused drive again on request', async () => {
        const { user, server } = await renderLog({
            refused: { code: 'drive_limit', drives: [buildDrive()] },
        })

        await user.press(getButton('Try again'))
        await advanceTime(1000)

        expect(server.getSnapshot(FAMILY_ID).drives).toHaveLength(1)
        expect(screen.queryByText(/couldn’t sync/i)).toBeNull()
    })
})

describe('editing and deleting', () => {
    const seed = {
        members: [DANA, LUIS],
        drives: [buildDrive({ note: 'To school' })],
    }

    it('opens a tapped drive for editing', async () => {
        const { user } = await renderLog(seed)

        await user.press(getButton(/To school/))

        expect(screen.getByDisplayValue('To school')).toBeOnTheScreen()
    })

    it('opens a drive from the screen reader’s Edit action', async () => {
        const { getPathname } = await renderLog(seed)

        await runRowAction('edit')

        expect(getPathname()).toBe('/drive')
    })

    it('keeps the drive when the deletion is canceled', async () => {
        const { user } = await renderLog(seed)

        await runRowAction('delete')
        await user.press(getButton('Cancel'))

        expect(listDriveLabels()).toHaveLength(1)
    })

    it('deletes the drive after confirmation', async () => {
        const { user } = await renderLog(seed)

        await runRowAction('delete')
        await user.press(getButton('Delete'))

        expect(listDriveLabels()).toEqual([])
    })

    it('brings a deleted drive back with Undo', async () => {
        const { user } = await renderLog(seed)
        await runRowAction('delete')
        await user.press(getButton('Delete'))

        await user.press(getButton('Undo'))

        expect(listDriveLabels()).toHaveLength(1)
    })
})

import storageFormat1 from '../../../test/fixtures/storageFormat1.json'
import { createMemoryStorage } from '../../../test/memoryStorage'
import { openTestClient } from '../../../test/testClient'
import { selectDriveBreak, selectSelectedTeen } from '../selectors'

describe('data stored in format 1', () => {
    function openSample() {
        const entries = Object.entries(storageFormat1).map(([key, value]) => [
            key,
            JSON.stringify(value),
        ])
        return openTestClient({ storage: createMemoryStorage(entries) })
    }

    it('opens with its credential, family and cursor', async () => {
        const phone = await openSample()

        expect(phone.getState()).toMatchObject({
            deviceId: '5e'.repeat(32),
            session: { code: 'KWRTBM', clockOffsetMs: -4200 },
            cursor: '41.9f3a7c20',
        })
    })

    it('opens with its members, teen and ticks', async () => {
        const phone = await openSample()

        expect(phone.getState().lists).toMatchObject({
            members: [{ name: 'Dana' }, { name: 'José' }],
            teens: [
                { name: 'Sam', permitDate: '2026-09-15', priorMinutes: 600 },
            ],
            skillTicks: [{ skillKey: 'turns', done: true }],
        })
    })

    it('opens with every drive and its sync status', async () => {
        const phone = await openSample()

        const drives = phone.listDrives(selectSelectedTeen(phone.getState()).id)

        expect(
            drives.map(({ id, note }) => [note, phone.getDriveStatus(id).type]),
        ).toEqual([
            ['Pending', 'pending'],
            ['Refused', 'refused'],
            ['Edited', 'pending'],
            ['Confirmed', 'synced'],
        ])
    })

    it('opens with its reminder and break', async () => {
        const state = (await openSample()).getState()

        expect(state.settings.reminder).toEqual({
            enabled: true,
            weekday: 7,
            time: '09:30',
            notificationId: 'weekly-1',
        })
        expect(selectDriveBreak(state)).toMatchObject({ rain: true })
    })
})

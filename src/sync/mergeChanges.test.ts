import { buildDrive, FAMILY_ID, TEEN_ID } from '../../test/builders'
import { createMemoryStorage } from '../../test/memoryStorage'
import { createTestFamily, LEE_ID } from '../../test/testClient'
import { MS_PER_HOUR } from '../domain/localDate'
import { getRecord } from '../store/recordUpdates'

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-10T10:00-05:00') })
})

afterEach(() => {
    jest.useRealTimers()
})

/** Two phones that have synced. Only Dana's clock is off, by `clockErrorMs`. */
async function openPhones(drives = [], clockErrorMs = 0) {
    const family = createTestFamily({ drives })
    const dana = await family.openPhone(
        {},
        { getNowMs: () => Date.now() + clockErrorMs },
    )
    const lee = await family.openLeePhone()
    await lee.syncOnce()
    async function syncInTurn(...phones) {
        for (const phone of phones) await phone.syncOnce()
    }
    return { family, dana, lee, syncInTurn }
}

function buildRunningDrive() {
    return buildDrive({ status: 'running', start: '2027-01-10T09:30-05:00' })
}

describe('changes made offline', () => {
    it('reach a phone that has synced since they were saved', async () => {
        const { dana, lee, syncInTurn } = await openPhones()
        dana.saveDriveForm(buildDrive())
        jest.advanceTimersByTime(MS_PER_HOUR)
        lee.actions.setSkillDone(TEEN_ID, 'turns', true)
        await lee.syncOnce()

        jest.advanceTimersByTime(MS_PER_HOUR)
        await syncInTurn(dana, lee)

        expect(lee.listDrives()).toHaveLength(1)
    })

    it('resolve to the later edit, whichever arrives last', async () => {
        const drive = buildDrive()
        const { dana, lee, syncInTurn } = await openPhones([drive])
        dana.saveDriveForm(drive, { note: 'Earlier' })
        jest.advanceTimersByTime(1000)
        lee.saveDriveForm(drive, { note: 'Later' })

        await syncInTurn(lee, dana)

        expect(dana.getDrive(drive.id).note).toBe('Later')
    })

    it.each([
        [
            'tagged',
            (actions, driveId) =>
                actions.updateRunningDrive(driveId, { rain: true }),
        ],
        ['discarded', (actions, driveId) => actions.discardDrive(driveId)],
    ])(
        'leave a drive ended that another phone %s later',
        async (_name, changeDrive) => {
            const drive = buildRunningDrive()
            const { dana, lee, syncInTurn } = await openPhones([drive])
            dana.actions.endDrive(drive.id)
            jest.advanceTimersByTime(60_000)
            changeDrive(lee.actions, drive.id)

            await syncInTurn(dana, lee, dana)

            expect(dana.listDrives()).toMatchObject([{ minutes: 30 }])
            expect(lee.listDrives()).toMatchObject([{ minutes: 30 }])
        },
    )

    it('give one tick when both phones tick a skill', async () => {
        const { dana, lee, syncInTurn } = await openPhones()
        dana.actions.setSkillDone(TEEN_ID, 'turns', true)
        lee.actions.setSkillDone(TEEN_ID, 'turns', true)

        await syncInTurn(dana, lee, dana)

        expect(dana.getState().lists.skillTicks).toHaveLength(1)
        expect(lee.getState().lists.skillTicks).toEqual(
            dana.getState().lists.skillTicks,
        )
    })

    it('show a member’s removal under an unsent rename', async () => {
        const { dana, lee } = await openPhones()
        await lee.actions.leaveFamily()
        dana.actions.renameMember(LEE_ID, 'Leo')

        await dana.pullChanges()

        expect(getRecord(dana.getState(), 'members', LEE_ID)).toMatchObject({
            name: 'Leo',
            active: false,
        })
    })
})

describe.each([
    ['fast', MS_PER_HOUR],
    ['slow', -MS_PER_HOUR],
])('a phone whose clock is an hour %s', (_name, clockErrorMs) => {
    it('delivers its edit of a drive that was just saved', async () => {
        const drive = buildDrive({ updatedAt: new Date().toISOString() })
        const { dana, lee, syncInTurn } = await openPhones(
            [drive],
            clockErrorMs,
        )

        dana.saveDriveForm(drive, { note: 'Dana' })
        await syncInTurn(dana, lee)

        expect(lee.getDrive(drive.id).note).toBe('Dana')
    })

    it('does not keep others from editing afterwards', async () => {
        const drive = buildDrive()
        const { dana, lee, syncInTurn } = await openPhones(
            [drive],
            clockErrorMs,
        )
        dana.saveDriveForm(drive, { note: 'Dana' })
        await dana.syncOnce()

        jest.advanceTimersByTime(1000)
        lee.saveDriveForm(drive, { note: 'Lee' })
        await syncInTurn(lee, dana)

        expect(dana.getDrive(drive.id).note).toBe('Lee')
    })

    it('stamps edits with the server’s time once it has synced', async () => {
        const drive = buildDrive()
        const { dana } = await openPhones([drive], clockErrorMs)
        await dana.syncOnce()

        dana.saveDriveForm(drive, { note: 'Dana' })

        expect(dana.getDrive(drive.id).updatedAt).toBe(
            '2027-01-10T15:00:00.000Z',
        )
    })
})

it('does not let a corrected timestamp overwrite a later edit after a kill', async () => {
    const drive = buildDrive()
    const { family, lee } = await openPhones([drive])
    const getNowMs = () => Date.now() + MS_PER_HOUR
    let storageAtLastPush
    const dana = await family.openPhone(
        {},
        {
            getNowMs,
            fetch: (request) => {
                storageAtLastPush = createMemoryStorage(dana.storage.entries)
                return family.server.fetch(request)
            },
        },
    )
    dana.saveDriveForm(drive, { note: 'Dana' })
    await dana.pushOutbox()
    jest.advanceTimersByTime(1000)
    lee.saveDriveForm(drive, { note: 'Lee' })
    await lee.syncOnce()

    jest.advanceTimersByTime(1000)
    const reopened = await family.openPhone(
        {},
        { getNowMs, storage: storageAtLastPush },
    )
    await reopened.syncOnce()

    expect(family.listServerDrives()).toMatchObject([{ note: 'Lee' }])
})

describe('after the server is restored from a backup', () => {
    it('sends a drive that the server lacks, with its supervisor', async () => {
        const { family, dana, syncInTurn } = await openPhones()
        const { memberId } = dana.actions.addSupervisor('Pat')
        dana.saveDriveForm(buildDrive({ supervisorId: memberId }))
        await dana.syncOnce()

        family.server.seedFamily(family.seed)
        await syncInTurn(dana, dana)

        expect(family.server.getSnapshot(FAMILY_ID)).toMatchObject({
            members: [{ name: 'Dana' }, { name: 'Lee' }, { name: 'Pat' }],
            drives: [{ supervisorId: memberId }],
        })
    })

    it('sends another phone’s edit that the server has older', async () => {
        const drive = buildDrive()
        const { family, dana, lee, syncInTurn } = await openPhones([drive])
        dana.saveDriveForm(drive, { note: 'Edited' })
        await syncInTurn(dana, lee)

        family.server.seedFamily(family.seed)
        await syncInTurn(lee, lee)

        expect(family.listServerDrives()).toMatchObject([{ note: 'Edited' }])
    })

    it('sends a drive again that was acknowledged but never confirmed', async () => {
        const { family, dana, syncInTurn } = await openPhones()
        dana.saveDriveForm(buildDrive())
        await dana.pushOutbox()

        family.server.seedFamily(family.seed)
        await syncInTurn(dana, dana)

        expect(family.listServerDrives()).toHaveLength(1)
    })
})

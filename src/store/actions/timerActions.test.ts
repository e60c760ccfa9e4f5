import { buildDrive, MEMBER_ID, TEEN_ID } from '../../../test/builders'
import { createClock, createTestFamily, LEE_ID } from '../../../test/testClient'
import { getElapsedMinutes } from '../../domain/drive'
import { selectDriveBreak, selectEarlierTripDrives } from '../selectors'

const CHICAGO = { lat: 41.8781, lon: -87.6298 }

/** Dana's phone, with a drive started at 14:00. `resolvePosition` answers the location request. */
async function startDrive(family = createTestFamily()) {
    const clock = createClock('2026-01-10T14:00-05:00')
    const position = Promise.withResolvers()
    const phone = await family.openPhone(
        {},
        { ...clock, requestPosition: () => position.promise },
    )
    const { driveId } = phone.actions.startDrive(TEEN_ID, MEMBER_ID)
    return {
        phone,
        driveId,
        setTime: (time) => clock.setTime(`2026-01-10T${time}-05:00`),
        getNow: () => new Date(clock.getNowMs()),
        async resolvePosition(value) {
            position.resolve(value)
            await position.promise
        },
    }
}

describe('starting and ending', () => {
    it('starts one drive for two taps', async () => {
        const { phone } = await startDrive()

        phone.actions.startDrive(TEEN_ID, MEMBER_ID)

        expect(phone.getState().lists.runningDrives).toHaveLength(1)
    })

    it('keeps timing after the app is killed', async () => {
        const { phone, setTime, getNow } = await startDrive()

        setTime('18:10')
        const [drive] = (await phone.restart()).getState().lists.runningDrives

        expect(getElapsedMinutes(drive, getNow())).toBe(250)
    })

    it('keeps the first end time when End is tapped again', async () => {
        const { phone, driveId, setTime } = await startDrive()
        setTime('14:30')
        phone.actions.endDrive(driveId)

        setTime('14:35')
        phone.actions.endDrive(driveId)

        expect(phone.listDrives()).toMatchObject([{ minutes: 30 }])
    })

    it('keeps running when ended under a minute', async () => {
        const { phone, driveId, setTime } = await startDrive()

        setTime('14:00:59')

        expect(phone.actions.endDrive(driveId).code).toBe('too_short')
        expect(phone.getState().lists.runningDrives).toHaveLength(1)
    })

    it('asks for the end time of a drive past 12 hours', async () => {
        const drive = buildDrive({
            status: 'running',
            start: '2026-01-05T10:00Z',
        })
        const phone = await createTestFamily({ drives: [drive] }).openPhone()

        expect(phone.actions.endDrive(drive.id).code).toBe('too_long')
    })

    it('does not list a discarded drive as deleted', async () => {
        const { phone, driveId } = await startDrive()

        phone.actions.discardDrive(driveId)

        expect(phone.getState().lists).toMatchObject({
            runningDrives: [],
            deletedDrives: [],
        })
    })

    it('does not discard a drive that has ended', async () => {
        const { phone, driveId, setTime } = await startDrive()
        setTime('14:30')
        phone.actions.endDrive(driveId)

        phone.actions.discardDrive(driveId)

        expect(phone.listDrives()).toHaveLength(1)
    })
})

describe('the position', () => {
    it('is attached, rounded, when it arrives', async () => {
        const { phone, driveId, resolvePosition } = await startDrive()

        await resolvePosition(CHICAGO)

        expect(phone.getDrive(driveId)).toMatchObject({
            lat: 41.9,
            lon: -87.6,
            positionSource: 'device',
        })
    })

    it('recounts the night minutes of a drive that has ended meanwhile', async () => {
        const { phone, driveId, setTime, resolvePosition } = await startDrive()
        setTime('17:30')
        phone.actions.endDrive(driveId)

        await resolvePosition(CHICAGO)

        expect(phone.getDrive(driveId)).toMatchObject({
            minutes: 210,
            nightMinutes: 0,
        })
    })

    it('does not overwrite an edit from another phone that it has not seen', async () => {
        const family = createTestFamily()
        const { phone, driveId, resolvePosition } = await startDrive(family)
        const lee = await family.openLeePhone()
        await phone.syncOnce()
        await lee.syncOnce()
        lee.actions.updateRunningDrive(driveId, { fog: true })
        await lee.syncOnce()

        await resolvePosition(CHICAGO)
        await phone.syncOnce()

        expect(phone.getDrive(driveId).fog).toBe(true)
    })

    it('is ignored once the copy is erased', async () => {
        const { phone, resolvePosition } = await startDrive()
        phone.actions.eraseCopy()

        await resolvePosition(CHICAGO)

        expect(phone.getState().outbox.drives.size).toBe(0)
    })
})

describe('a break', () => {
    async function pauseDrive() {
        const trip = await startDrive()
        trip.phone.actions.updateRunningDrive(trip.driveId, {
            rain: true,
            supervisorId: LEE_ID,
        })
        trip.setTime('14:20')
        trip.phone.actions.pauseDrive(trip.driveId)
        trip.setTime('14:35')
        return trip
    }

    it('splits the trip into two drives with their true times', async () => {
        const { phone, setTime } = await pauseDrive()
        const { driveId } = phone.actions.resumeDrive()

        setTime('15:00')
        phone.actions.endDrive(driveId)

        expect(phone.listDrives()).toMatchObject([
            { start: '2026-01-10T19:35:00.000Z', minutes: 25 },
            { start: '2026-01-10T19:00:00.000Z', minutes: 20 },
        ])
    })

    it('resumes with the same supervisor and conditions', async () => {
        const { phone } = await pauseDrive()

        const { driveId } = phone.actions.resumeDrive()

        expect(phone.getDrive(driveId)).toMatchObject({
            supervisorId: LEE_ID,
            rain: true,
        })
    })

    it('resumes with conditions changed during the break', async () => {
        const { phone } = await pauseDrive()
        phone.actions.updateBreak({ rain: false, snow: true })

        const { driveId } = phone.actions.resumeDrive()

        expect(phone.getDrive(driveId)).toMatchObject({
            rain: false,
            snow: true,
        })
    })

    it('survives an app kill', async () => {
        const { phone } = await pauseDrive()

        const reopened = await phone.restart()

        expect(selectDriveBreak(reopened.getState()).pausedAt).toBe(
            '2026-01-10T19:20:00.000Z',
        )
    })

    it('keeps the earlier minutes of a resumed trip through an app kill', async () => {
        const { phone } = await pauseDrive()
        const { driveId } = phone.actions.resumeDrive()

        const reopened = await phone.restart()

        expect(
            selectEarlierTripDrives(reopened.getState(), driveId),
        ).toMatchObject([{ minutes: 20 }])
    })

    it('keeps its saved part when Pause is tapped twice', async () => {
        const { phone, driveId } = await pauseDrive()

        phone.actions.pauseDrive(driveId)

        expect(selectDriveBreak(phone.getState()).driveIds).toEqual([driveId])
    })

    it('starts one drive when Resume is tapped twice', async () => {
        const { phone } = await pauseDrive()

        phone.actions.resumeDrive()
        phone.actions.resumeDrive()

        expect(phone.getState().lists.runningDrives).toHaveLength(1)
    })

    it('drops a part under a minute at Pause', async () => {
        const { phone, driveId, setTime } = await startDrive()

        setTime('14:00:30')
        phone.actions.pauseDrive(driveId)

        expect(phone.getDrive(driveId).deleted).toBe(true)
    })

    it('drops a last part under a minute and offers the part before it for review', async () => {
        const { phone, driveId } = await pauseDrive()
        const resumed = phone.actions.resumeDrive()

        const result = phone.actions.endDrive(resumed.driveId)

        expect(result).toEqual({ isOk: true, driveId })
        expect(phone.getState().lists.runningDrives).toEqual([])
    })

    it('ends at Finish, which returns the last saved part', async () => {
        const { phone, driveId } = await pauseDrive()

        const result = phone.actions.finishBreak()

        expect(result).toEqual({ driveId })
        expect(selectDriveBreak(phone.getState())).toBeNull()
    })
})

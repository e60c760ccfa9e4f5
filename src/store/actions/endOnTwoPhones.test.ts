import { buildDrive } from '../../../test/builders'
import { createClock, createTestFamily, LEE_ID } from '../../../test/testClient'

/** Both phones show a drive that Dana started at 14:00, and neither syncs until told to. */
async function openPhones() {
    const drive = buildDrive({
        status: 'running',
        start: '2026-01-10T14:00-05:00',
        updatedAt: '2026-01-10T19:00:00.000Z',
    })
    const family = createTestFamily({ drives: [drive] })
    const clock = createClock(drive.start)
    const setTime = (time) => clock.setTime(`2026-01-10T${time}-05:00`)
    return {
        family,
        setTime,
        driveId: drive.id,
        dana: await family.openPhone({}, clock),
        lee: await family.openLeePhone(clock),
        endDrive(phone, time) {
            setTime(time)
            phone.actions.endDrive(drive.id)
        },
    }
}

describe('End on a phone that did not start the drive', () => {
    it('saves the drive under that member’s name', async () => {
        const { lee, endDrive } = await openPhones()

        endDrive(lee, '14:30')

        expect(lee.listDrives()).toMatchObject([
            { minutes: 30, updatedBy: LEE_ID },
        ])
    })

    it('does not lengthen a drive that the starter has ended', async () => {
        const { family, dana, lee, endDrive } = await openPhones()
        endDrive(dana, '14:30')
        await dana.pushOutbox()

        endDrive(lee, '17:00')
        await lee.syncOnce()

        expect(family.listServerDrives()).toMatchObject([{ minutes: 30 }])
    })

    it('does not replace the starter’s End with a time typed in the form', async () => {
        const { family, dana, lee, driveId, setTime, endDrive } =
            await openPhones()
        endDrive(dana, '14:30')
        await dana.pushOutbox()

        setTime('18:00')
        lee.saveDriveForm(lee.getDrive(driveId), { endTime: '16:00' })
        await lee.syncOnce()

        expect(family.listServerDrives()).toMatchObject([{ minutes: 30 }])
    })

    it('loses to the starter’s End that arrives later', async () => {
        const { family, dana, lee, endDrive } = await openPhones()
        endDrive(dana, '14:30')
        endDrive(lee, '17:00')

        await lee.pushOutbox()
        await dana.pushOutbox()

        expect(family.listServerDrives()).toMatchObject([{ minutes: 30 }])
    })

    it('does not bring back a drive that was ended and deleted', async () => {
        const { dana, lee, driveId, endDrive } = await openPhones()
        endDrive(dana, '14:30')
        dana.actions.deleteDrive(driveId)
        await dana.pushOutbox()

        endDrive(lee, '17:00')
        await lee.syncOnce()

        expect(lee.listDrives()).toEqual([])
    })
})

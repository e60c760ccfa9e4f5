import {
    buildDrive,
    buildTeen,
    MEMBER_ID,
    TEEN_ID,
} from '../../../test/builders'
import { createTestFamily, LEE_ID } from '../../../test/testClient'

const ALEX = buildTeen({
    id: '00000000-0000-4000-8000-00000000b002',
    name: 'Alex',
})

function openPhone(drives = []) {
    return createTestFamily({ drives, teens: [buildTeen(), ALEX] }).openPhone()
}

it('adds one drive when Save is tapped twice', async () => {
    const phone = await openPhone()
    const draft = phone.actions.createDriveDraft(TEEN_ID, MEMBER_ID)

    phone.saveDriveForm(draft, { note: 'Mall' })
    const result = phone.saveDriveForm(draft, { note: 'Mall' })

    expect(result.isOk).toBe(true)
    expect(phone.listDrives()).toHaveLength(1)
})

it('refuses a drive that overlaps another', async () => {
    const phone = await openPhone([buildDrive()])

    const result = phone.saveDriveForm(buildDrive())

    expect(result.errors).toEqual({ overlap: 'Overlaps another drive' })
})

it('queues nothing when the form is saved unchanged', async () => {
    const drive = buildDrive()
    const phone = await openPhone([drive])

    phone.saveDriveForm(drive)

    expect(phone.getDriveStatus(drive.id)).toEqual({ type: 'synced' })
})

it('keeps the tag that another phone added while the form was open', async () => {
    const drive = buildDrive()
    const family = createTestFamily({ drives: [drive] })
    const dana = await family.openPhone()
    const lee = await family.openLeePhone()
    lee.saveDriveForm(drive, { rain: true })
    await lee.syncOnce()
    await dana.syncOnce()

    dana.saveDriveForm(drive, { note: 'Mall' })

    expect(dana.getDrive(drive.id)).toMatchObject({ rain: true, note: 'Mall' })
})

it('records who edited a drive', async () => {
    const drive = buildDrive()
    const lee = await createTestFamily({ drives: [drive] }).openLeePhone()

    lee.saveDriveForm(drive, { fog: true })

    expect(lee.getDrive(drive.id)).toMatchObject({
        createdBy: MEMBER_ID,
        updatedBy: LEE_ID,
    })
})

it('does not save over a drive that was deleted while the form was open', async () => {
    const drive = buildDrive()
    const phone = await openPhone([{ ...drive, deleted: true }])

    expect(phone.saveDriveForm(drive, { note: 'Mall' }).code).toBe(
        'drive_deleted',
    )
})

it('moves a drive to another teen', async () => {
    const drive = buildDrive()
    const phone = await openPhone([drive])

    phone.saveDriveForm(drive, { teenId: ALEX.id })

    expect(phone.listDrives(TEEN_ID)).toHaveLength(0)
    expect(phone.listDrives(ALEX.id)).toHaveLength(1)
})

it('refuses to move a drive onto one of the other teen', async () => {
    const drive = buildDrive()
    const phone = await openPhone([drive, buildDrive({ teenId: ALEX.id })])

    expect(phone.saveDriveForm(drive, { teenId: ALEX.id }).message).toBe(
        'Overlaps another drive',
    )
})

it('restores a deleted drive', async () => {
    const drive = buildDrive()
    const phone = await openPhone([drive])
    phone.actions.deleteDrive(drive.id)

    phone.actions.restoreDrive(drive.id)

    expect(phone.listDrives()).toHaveLength(1)
})

it('refuses to restore a drive whose time is taken', async () => {
    const drive = buildDrive({ deleted: true })
    const phone = await openPhone([drive, buildDrive()])

    expect(phone.actions.restoreDrive(drive.id).code).toBe('overlap')
})

it('refuses a drive past the limit of 5,000', async () => {
    const drives = Array.from({ length: 5000 }, () =>
        buildDrive({ teenId: ALEX.id, nightMinutes: 0 }),
    )
    const phone = await openPhone(drives)

    expect(phone.saveDriveForm(buildDrive()).code).toBe('drive_limit')
})

it('lists drives newest first wherever one is inserted', async () => {
    const phone = await openPhone([
        buildDrive({ start: '2026-01-02T10:00Z', note: 'b' }),
        buildDrive({ start: '2026-01-04T10:00Z', note: 'd' }),
    ])

    phone.saveDriveForm(buildDrive({ start: '2026-01-03T10:00Z', note: 'c' }))
    phone.saveDriveForm(buildDrive({ start: '2026-01-01T10:00Z', note: 'a' }))
    phone.saveDriveForm(buildDrive({ start: '2026-01-05T10:00Z', note: 'e' }))

    expect(phone.listDrives().map(({ note }) => note)).toEqual([
        'e',
        'd',
        'c',
        'b',
        'a',
    ])
})

it('keeps the identity of the list of a teen whose drives did not change', async () => {
    const phone = await openPhone([buildDrive({ teenId: ALEX.id })])
    const drives = phone.listDrives(ALEX.id)

    phone.saveDriveForm(buildDrive())

    expect(phone.listDrives(ALEX.id)).toBe(drives)
})

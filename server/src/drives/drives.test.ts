import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, it } from 'vitest'
import {
    buildDrive,
    buildTeen,
    NEWER_TIME,
    OLDER_TIME,
} from '../../test/builders.ts'
import { createFamily, getOutcome, joinFamily } from '../../test/testPhone.ts'
import { setUpTestServer } from '../../test/testServer.ts'

const RUNNING = { status: 'running', end: null, minutes: 0 }

const server = setUpTestServer()
let phone

beforeEach(async () => {
    phone = await createFamily(server)
})

async function getStoredDrive() {
    return (await phone.getChanges()).drives[0]
}

describe('storing a drive', () => {
    it('replies with the drive that other phones then receive', async () => {
        const drive = buildDrive(phone, { note: ` <b>A&B</b> O'Neil 李明 🚗` })
        const expectedDrive = {
            ...drive,
            familyId: phone.familyId,
            createdBy: phone.memberId,
            updatedBy: phone.memberId,
        }

        const reply = await phone.put('drives', drive)

        expect(reply).toEqual({ status: 200, body: expectedDrive })
        expect(await getStoredDrive()).toEqual(expectedDrive)
    })

    it('ignores the fields that the server sets', async () => {
        const otherId = randomUUID()

        await phone.put(
            'drives',
            buildDrive(phone, {
                familyId: otherId,
                createdBy: otherId,
                updatedBy: otherId,
            }),
        )

        expect(await getStoredDrive()).toMatchObject({
            familyId: phone.familyId,
            createdBy: phone.memberId,
            updatedBy: phone.memberId,
        })
    })

    it('keeps the creator and records the editor', async () => {
        const editor = await joinFamily(phone)
        const drive = buildDrive(phone)
        await phone.put('drives', drive)

        await editor.put('drives', { ...drive, updatedAt: NEWER_TIME })

        expect(await getStoredDrive()).toMatchObject({
            createdBy: phone.memberId,
            updatedBy: editor.memberId,
        })
    })

    it('changes nothing when the request is repeated', async () => {
        const drive = buildDrive(phone)
        await phone.put('drives', drive)
        const { cursor } = await phone.getChanges()

        await phone.put('drives', drive)

        expect(await phone.getChanges(cursor)).toMatchObject({
            cursor,
            drives: [],
        })
    })

    it('keeps both of two overlapping drives', async () => {
        await phone.put('drives', buildDrive(phone))
        await phone.put('drives', buildDrive(phone))

        expect((await phone.getChanges()).drives).toHaveLength(2)
    })

    it('accepts a running drive that was discarded', async () => {
        await phone.put(
            'drives',
            buildDrive(phone, { ...RUNNING, deleted: true }),
        )

        expect(await getStoredDrive()).toMatchObject({
            end: null,
            deleted: true,
        })
    })

    it('accepts a drive for a deleted teen', async () => {
        await phone.put(
            'teens',
            buildTeen({
                id: phone.teenId,
                deleted: true,
                updatedAt: NEWER_TIME,
            }),
        )

        expect(getOutcome(await phone.put('drives', buildDrive(phone)))).toBe(
            '200',
        )
    })

    it('accepts a supervisor who has left', async () => {
        const supervisor = await joinFamily(phone)
        await supervisor.leave()

        expect(
            getOutcome(await phone.put('drives', buildDrive(supervisor))),
        ).toBe('200')
    })

    it('stores a coordinate that is too small for a real column', async () => {
        await phone.put('drives', buildDrive(phone, { lat: 1e-60 }))

        expect(await getStoredDrive()).toMatchObject({ lat: 1e-60 })
    })

    it('returns datetimes with milliseconds', async () => {
        const reply = await phone.put(
            'drives',
            buildDrive(phone, { start: '2025-06-01T09:00:00Z' }),
        )

        expect(reply.body.start).toBe('2025-06-01T09:00:00.000Z')
    })
})

describe('two versions of a drive', () => {
    it.each([
        ['a later edit wins', {}, { updatedAt: NEWER_TIME }, 'second'],
        ['an earlier edit loses', {}, { updatedAt: OLDER_TIME }, 'first'],
        [
            'a later discard loses to an ended drive',
            {},
            { ...RUNNING, deleted: true, updatedAt: NEWER_TIME },
            'first',
        ],
        ['a tie keeps the stored row', {}, {}, 'first'],
        [
            'an earlier end wins over a running drive',
            RUNNING,
            { updatedAt: OLDER_TIME },
            'second',
        ],
        [
            'an earlier delete wins over a running drive',
            RUNNING,
            { ...RUNNING, deleted: true, updatedAt: OLDER_TIME },
            'second',
        ],
        [
            'a later running drive loses to an ended one',
            {},
            { ...RUNNING, updatedAt: NEWER_TIME },
            'first',
        ],
        [
            'a later restore wins over a delete',
            { deleted: true },
            { updatedAt: NEWER_TIME },
            'second',
        ],
    ])('%s', async (_title, firstFields, secondFields, expectedNote) => {
        const id = randomUUID()
        await phone.put(
            'drives',
            buildDrive(phone, { id, note: 'first', ...firstFields }),
        )

        const reply = await phone.put(
            'drives',
            buildDrive(phone, { id, note: 'second', ...secondFields }),
        )

        expect(reply).toMatchObject({
            status: 200,
            body: { note: expectedNote },
        })
        expect((await getStoredDrive()).note).toBe(expectedNote)
    })
})

import { beforeEach, describe, expect, it } from 'vitest'
import { buildDrive, NEWER_TIME, OLDER_TIME } from '../../test/builders.ts'
import { copyRows } from '../../test/copyRows.ts'
import { createFamilyBackup } from '../../test/testDatabase.ts'
import { createFamily, getOutcome } from '../../test/testPhone.ts'
import {
    setUpTestServer,
    startTestServer,
    waitForLongPolls,
} from '../../test/testServer.ts'
import { advanceRevision } from './revisions.ts'

const server = setUpTestServer()
let phone
let cursor

beforeEach(async () => {
    phone = await createFamily(server)
    cursor = (await phone.getChanges()).cursor
})

function fetchChanges(since, options = {}) {
    return fetch(server.url + phone.getChangesPath(since, 25), {
        headers: phone.headers,
        ...options,
    })
}

describe('the cursor', () => {
    it('returns every record when it is absent', async () => {
        const { body } = await phone.request(
            'GET',
            `/families/${phone.familyId}/changes`,
        )

        expect(body).toMatchObject({
            isFullSnapshot: true,
            members: [{ name: 'Dana' }],
            teens: [{ name: 'Sam' }],
        })
    })

    it('returns only later writes, however old their updatedAt', async () => {
        await phone.put('drives', buildDrive(phone, { updatedAt: OLDER_TIME }))

        expect(await phone.getChanges(cursor)).toMatchObject({
            isFullSnapshot: false,
            members: [],
            teens: [],
            drives: [{ updatedAt: OLDER_TIME }],
        })
    })

    it('returns a deleted record', async () => {
        const drive = buildDrive(phone)
        await phone.put('drives', drive)
        await phone.put('drives', {
            ...drive,
            deleted: true,
            updatedAt: NEWER_TIME,
        })

        expect((await phone.getChanges(cursor)).drives).toMatchObject([
            { deleted: true },
        ])
    })

    it('delivers each of 100 concurrent writes exactly once', async () => {
        const drives = Array.from({ length: 100 }, () => buildDrive(phone))
        await using writeServer = await startTestServer()
        const writer = phone.connectTo(writeServer)
        const writes = Promise.all(
            drives.map((drive) => writer.put('drives', drive)),
        )

        const receivedIds = []
        while (receivedIds.length < 100) {
            const changes = await phone.getChanges(cursor, 5)
            receivedIds.push(...changes.drives.map((drive) => drive.id))
            cursor = changes.cursor
        }
        await writes

        expect(new Set(receivedIds)).toEqual(
            new Set(drives.map((drive) => drive.id)),
        )
        expect(receivedIds).toHaveLength(100)
    })

    it.each(['garbage', '2.wrong-token', '99999999999999.x', '%00'])(
        'returns a full snapshot for %s',
        async (since) => {
            expect((await phone.getChanges(since)).isFullSnapshot).toBe(true)
        },
    )

    it("returns a full snapshot for another family's cursor", async () => {
        const stranger = await createFamily(server)

        expect((await stranger.getChanges(cursor)).isFullSnapshot).toBe(true)
    })

    it.each([
        [999, false],
        [1000, true],
    ])(
        'after %i revisions gives isFullSnapshot %s',
        async (count, isFullSnapshot) => {
            await server.dependencies.database.writeFamily(
                phone.familyId,
                async (orm) => {
                    for (let index = 0; index < count; index++)
                        await advanceRevision(orm, phone.familyId)
                },
            )

            expect(await phone.getChanges(cursor)).toMatchObject({
                isFullSnapshot,
            })
        },
    )
})

describe('after a restore from a backup', () => {
    let lostCursor

    beforeEach(async () => {
        const backup = await createFamilyBackup(
            server.databaseUrl,
            phone.familyId,
        )
        await phone.put('drives', buildDrive(phone))
        lostCursor = (await phone.getChanges()).cursor
        await backup.restore()
    })

    it('returns a full snapshot for a cursor from after the backup', async () => {
        expect(await phone.getChanges(lostCursor)).toMatchObject({
            isFullSnapshot: true,
            drives: [],
        })
    })

    it('does so even when a new write has reused the revision number', async () => {
        await phone.put('drives', buildDrive(phone))

        expect((await phone.getChanges(lostCursor)).isFullSnapshot).toBe(true)
    })

    it('still accepts a cursor from before the backup', async () => {
        expect((await phone.getChanges(cursor)).isFullSnapshot).toBe(false)
    })
})

describe('the long poll', () => {
    it('answers with a drive written through another server', async () => {
        await using writeServer = await startTestServer()
        const pendingChanges = phone.getChanges(cursor, 25)
        await waitForLongPolls(server, 1)

        await phone.connectTo(writeServer).put('drives', buildDrive(phone))

        expect((await pendingChanges).drives).toHaveLength(1)
    })

    it('answers with the same cursor when the timeout passes', async () => {
        expect(await phone.getChanges(cursor, 0.05)).toMatchObject({
            cursor,
            drives: [],
        })
    })

    it('keeps waiting after a notification with no change', async () => {
        const pendingChanges = phone.getChanges(cursor, 25)
        await waitForLongPolls(server, 1)

        server.dependencies.longPolls.wakeFamily(phone.familyId)
        await waitForLongPolls(server, 1)
        await phone.put('drives', buildDrive(phone))

        expect((await pendingChanges).drives).toHaveLength(1)
    })

    it('lets a write through while more polls wait than the pool has connections', async () => {
        const polls = Array.from({ length: 30 }, () =>
            phone.getChanges(cursor, 25),
        )
        await waitForLongPolls(server, 30)

        await phone.put('drives', buildDrive(phone))

        expect(
            (await Promise.all(polls)).flatMap((changes) => changes.drives),
        ).toHaveLength(30)
    })

    it('is released when the client disconnects', async () => {
        const controller = new AbortController()
        const response = fetchChanges(cursor, { signal: controller.signal })
        await waitForLongPolls(server, 1)

        controller.abort()

        await expect(response).rejects.toThrow('aborted')
        await expect
            .poll(() => server.dependencies.longPolls.openCount, {
                timeout: 15_000,
            })
            .toBe(0)
    })

    it.each([26, -1, 'soon'])(
        'refuses timeoutSeconds=%s',
        async (timeoutSeconds) => {
            expect(getOutcome(await phone.poll(cursor, timeoutSeconds))).toBe(
                '400 invalid_request',
            )
        },
    )
})

describe('the reply', () => {
    it.each([
        [19, null],
        [20, 'gzip'],
    ])(
        'with %i drives has Content-Encoding %s',
        async (driveCount, expectedEncoding) => {
            await phone.put('drives', buildDrive(phone))
            await copyRows(server.databaseUrl, {
                table: 'drives',
                familyId: phone.familyId,
                copyCount: driveCount - 1,
            })

            const response = await fetchChanges()

            expect(response.headers.get('Content-Encoding')).toBe(
                expectedEncoding,
            )
            expect((await response.json()).drives).toHaveLength(driveCount)
        },
    )

    it('must not be cached', async () => {
        expect((await fetchChanges()).headers.get('Cache-Control')).toContain(
            'no-store',
        )
    })
})

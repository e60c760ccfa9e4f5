import { createPhoneEntries } from '../../dev/server/seeds'
import { buildDrive, MEMBER_ID, TEEN_ID } from '../../test/builders'
import { createMemoryStorage } from '../../test/memoryStorage'
import {
    buildFamilySeed,
    createTestFamily,
    openTestClient,
} from '../../test/testClient'
import { MS_PER_HOUR } from '../domain/localDate'

function createSeededStorage(drives = [buildDrive({ note: 'Private note' })]) {
    return createMemoryStorage(
        createPhoneEntries({
            ...buildFamilySeed({ drives }),
            memberId: MEMBER_ID,
        }),
    )
}

function findKey(storage, part) {
    return [...storage.entries.keys()].find((key) => key.includes(part))
}

function buildDrives(driveCount) {
    const firstStartMs = Date.parse('2025-01-01T00:00Z')
    return Array.from({ length: driveCount }, (_, index) =>
        buildDrive({
            start: new Date(firstStartMs + index * MS_PER_HOUR).toISOString(),
            nightMinutes: 0,
        }),
    )
}

/** Storage that accepts `entryCount` more entries, as when the app is killed there. */
function limitWrites(storage, entryCount) {
    let remainingCount = entryCount
    const { multiSet } = storage
    storage.multiSet = async (entries) => {
        const accepted = entries.slice(0, remainingCount)
        remainingCount -= accepted.length
        await multiSet(accepted)
        if (accepted.length < entries.length)
            throw new Error('The app was killed')
    }
}

describe('loading', () => {
    it('keeps the device ID of the first launch', async () => {
        const phone = await openTestClient()

        const reopened = await phone.restart()

        expect(reopened.getState().deviceId).toBe(phone.getState().deviceId)
    })

    it('writes nothing when it opens stored data', async () => {
        const phone = await openTestClient({ storage: createSeededStorage() })

        expect(phone.storage.writtenEntries).toEqual([])
    })

    it.each([
        ['a drive that is not JSON', '/drives/', () => '{"confirmed":'],
        [
            'a drive with a wrong field',
            '/drives/',
            (text) => text.replace('"minutes":30', '"minutes":null'),
        ],
        ['unreadable settings', '/settings', () => '[]'],
        [
            'a later format',
            '/root',
            (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
        ],
    ])(
        'fails on %s and leaves storage as it was',
        async (_name, keyPart, damageText) => {
            const storage = createSeededStorage()
            const key = findKey(storage, keyPart) ?? 'rightseat/settings'
            storage.entries.set(key, damageText(storage.entries.get(key)))
            const entries = new Map(storage.entries)

            const phone = await openTestClient({ storage })

            expect(phone.getState().loadStatus).toBe('failed')
            expect(storage.entries).toEqual(entries)
        },
    )

    it('does not start empty when records exist without the root entry', async () => {
        const storage = createSeededStorage()
        storage.entries.delete('rightseat/root')

        const phone = await openTestClient({ storage })

        expect(phone.getState().loadStatus).toBe('failed')
    })

    it('downloads a record again whose value storage has lost', async () => {
        const family = createTestFamily({ drives: [buildDrive()] })
        const phone = await family.openPhone()
        await phone.syncOnce()
        await phone.store.flushWrites()
        phone.storage.entries.set(findKey(phone.storage, '/drives/'), null)

        const reopened = await phone.restart()
        await reopened.syncOnce()

        expect(reopened.listDrives()).toHaveLength(1)
    })

    it('reports unreadable data without quoting it', async () => {
        const storage = createSeededStorage()
        storage.entries.set(findKey(storage, '/drives/'), 'Private note')

        const phone = await openTestClient({ storage })

        expect(phone.errors).toEqual([
            new Error('Stored drives entry has an invalid value'),
        ])
    })

    it('refuses changes after a failed load', async () => {
        const storage = createSeededStorage()
        storage.isReadFailing = true
        const phone = await openTestClient({ storage })

        expect(() =>
            phone.actions.createFamily({
                name: 'Dana',
                role: 'adult',
                teenName: 'Sam',
            }),
        ).toThrow('commitChange requires loadStatus "loaded"')
    })

    it('loads on a retry once storage answers', async () => {
        const storage = createSeededStorage()
        storage.isReadFailing = true
        const phone = await openTestClient({ storage })

        storage.isReadFailing = false
        await phone.actions.loadState()

        expect(phone.listDrives()).toHaveLength(1)
    })

    it('opens 5,000 drives', async () => {
        const phone = await openTestClient({
            storage: createSeededStorage(buildDrives(5000)),
        })

        expect(phone.listDrives()).toHaveLength(5000)
    })
})

describe('writing', () => {
    it('writes one small entry for a drive saved into a long log', async () => {
        const phone = await openTestClient({
            storage: createSeededStorage(buildDrives(2000)),
        })

        phone.saveDriveForm(buildDrive())
        await phone.store.flushWrites()

        expect(phone.storage.writtenEntries).toHaveLength(1)
        expect(phone.storage.writtenEntries[0][1].length).toBeLessThan(1000)
    })

    it('reports a full disk and keeps the drive in memory', async () => {
        const phone = await createTestFamily().openPhone()
        phone.storage.isWriteFailing = true

        phone.saveDriveForm(buildDrive())
        await phone.store.flushWrites()

        expect(phone.getState().hasWriteFailed).toBe(true)
        expect(phone.listDrives()).toHaveLength(1)
    })

    it('still sends a drive to the server while the disk is full', async () => {
        const family = createTestFamily()
        const phone = await family.openPhone()
        phone.storage.isWriteFailing = true

        phone.saveDriveForm(buildDrive())
        await phone.syncOnce()

        expect(family.listServerDrives()).toHaveLength(1)
    })

    it('clears the failure when a retry succeeds', async () => {
        const phone = await createTestFamily().openPhone()
        phone.storage.isWriteFailing = true
        phone.saveDriveForm(buildDrive())
        await phone.store.flushWrites()

        phone.storage.isWriteFailing = false
        await phone.actions.retryWrite()

        expect(phone.getState().hasWriteFailed).toBe(false)
    })

    it('stores the drive of a failed write with the next change', async () => {
        const phone = await createTestFamily().openPhone()
        phone.storage.isWriteFailing = true
        phone.saveDriveForm(buildDrive())
        await phone.store.flushWrites()

        phone.storage.isWriteFailing = false
        phone.actions.selectTeen(TEEN_ID)

        expect((await phone.restart()).listDrives()).toHaveLength(1)
    })

    it('refuses a record that could not be read back', async () => {
        const phone = await createTestFamily().openPhone()

        expect(() =>
            phone.actions.updateTeen(TEEN_ID, { priorMinutes: NaN }),
        ).toThrow('A record for teens does not match its schema')
    })

    it('leaves no record in storage after an erase', async () => {
        const phone = await openTestClient({ storage: createSeededStorage() })

        phone.actions.eraseCopy()
        await phone.store.flushWrites()

        expect([...phone.storage.entries.keys()].sort()).toEqual([
            'rightseat/root',
            'rightseat/settings',
        ])
    })
})

describe('a kill between two entries', () => {
    const ENTRY_COUNTS = [0, 1, 2, 3, 4, 5, 6]

    it.each(ENTRY_COUNTS)(
        'still receives every polled drive after %i entries',
        async (entryCount) => {
            const family = createTestFamily({ drives: buildDrives(4) })
            const phone = await family.openPhone({ drives: [] })
            limitWrites(phone.storage, entryCount)
            await phone.pullChanges()
            await phone.store.flushWrites()
            const storage = createMemoryStorage(phone.storage.entries)

            const reopened = await family.openPhone({}, { storage })
            await reopened.pullChanges()

            expect(reopened.listDrives()).toHaveLength(4)
        },
    )

    it.each(ENTRY_COUNTS)(
        'keeps a whole copy when a new family is started, after %i entries',
        async (entryCount) => {
            const family = createTestFamily({ drives: buildDrives(2) })
            const phone = await family.openPhone({
                session: { hasAccessEnded: true },
            })
            limitWrites(phone.storage, entryCount)
            phone.actions.startFamilyFromCopy()
            await phone.store.flushWrites()

            const reopened = await openTestClient({
                storage: createMemoryStorage(phone.storage.entries),
            })

            expect(reopened.listDrives()).toHaveLength(2)
        },
    )
})

import { randomBytes, randomUUID } from 'node:crypto'

import { createMemoryServer } from '../dev/server/memoryServer'
import { createNetworkLink } from '../dev/server/networkLink'
import {
    createPhoneEntries,
    type FamilySeed,
    type PhoneSeed,
} from '../dev/server/seeds'
import {
    toDriveFormValues,
    type DriveFormValues,
} from '../src/domain/driveForm'
import type { Drive } from '../src/domain/records'
import { getRecord } from '../src/store/recordUpdates'
import { selectDrives, selectSyncStatus } from '../src/store/selectors'
import { createClient, type ClientDependencies } from '../src/sync/createClient'
import {
    buildMember,
    buildTeen,
    FAMILY_ID,
    MEMBER_ID,
    TEEN_ID,
} from './builders'
import { createMemoryStorage } from './memoryStorage'

export const LEE_ID = '00000000-0000-4000-8000-00000000a002'

/** A phone's data layer without screens. It syncs when told to, or after `scheduler.start()`. */
export async function openTestClient(
    overrides: Partial<ClientDependencies> = {},
) {
    const network = createNetworkLink(
        overrides.fetch ?? createMemoryServer().fetch,
    )
    const storage = overrides.storage ?? createMemoryStorage()
    const errors: unknown[] = []
    const client = createClient({
        apiBaseUrl: 'http://127.0.0.1',
        createRecordId: () => randomUUID(),
        createDeviceId: () => randomBytes(32).toString('hex'),
        getNowMs: () => Date.now(),
        getTimeZone: () => 'America/New_York',
        requestPosition: async () => null,
        reportError: (error) => errors.push(error),
        ...overrides,
        storage,
        fetch: network.fetch,
    })
    const { getState, loadState, flushWrites } = client.store
    await loadState()
    await flushWrites()

    return {
        ...client,
        network,
        storage,
        errors,
        getState,
        getDrive: (driveId: string) => getRecord(getState(), 'drives', driveId),
        listDrives: (teenId = TEEN_ID) => selectDrives(getState(), teenId),
        getDriveStatus: (driveId: string) =>
            selectSyncStatus(getState(), 'drives', driveId),

        /** Opens the form on `drive`, changes these fields and saves. */
        saveDriveForm(drive: Drive, changes: Partial<DriveFormValues> = {}) {
            const initialValues = toDriveFormValues(drive)
            const values = { ...initialValues, ...changes }
            return client.actions.saveDrive({ drive, initialValues, values })
        },

        /** Pushes the outbox, then polls once. */
        async syncOnce() {
            await client.pushOutbox()
            await client.pullChanges()
        },

        /** Quits the app and opens it again on the same storage. */
        async restart() {
            client.scheduler.stop()
            await flushWrites()
            return openTestClient({ ...overrides, storage })
        },
    }
}

/** Dana and Lee, both with phones, and their teen Sam. */
export function buildFamilySeed(
    overrides: Partial<FamilySeed> = {},
): FamilySeed {
    return {
        family: {
            id: FAMILY_ID,
            code: 'KWRTBM',
            createdAt: '2026-10-01T12:00:00.000Z',
        },
        members: [buildMember(), buildMember({ id: LEE_ID, name: 'Lee' })],
        teens: [buildTeen()],
        ...overrides,
    }
}

/** An in-memory server that holds the family, and a function that opens one of its phones. */
export function createTestFamily(overrides: Partial<FamilySeed> = {}) {
    const seed = buildFamilySeed(overrides)
    const server = createMemoryServer()
    server.seedFamily(seed)

    function openPhone(
        phone: Partial<PhoneSeed> = {},
        dependencies: Partial<ClientDependencies> = {},
    ) {
        const storage = createMemoryStorage(
            createPhoneEntries({ ...seed, memberId: MEMBER_ID, ...phone }),
        )
        return openTestClient({ fetch: server.fetch, storage, ...dependencies })
    }

    return {
        seed,
        server,
        /** Dana's phone, unless `memberId` says otherwise. */
        openPhone,
        openLeePhone: (dependencies: Partial<ClientDependencies> = {}) =>
            openPhone({ memberId: LEE_ID }, dependencies),
        listServerDrives: () => server.getSnapshot(FAMILY_ID).drives,
    }
}

/** A phone clock that a test sets. Pass it among a client's dependencies. */
export function createClock(time: string) {
    let nowMs = Date.parse(time)
    return {
        getNowMs: () => nowMs,
        setTime(newTime: string) {
            nowMs = Date.parse(newTime)
        },
    }
}

import { isDeepStrictEqual } from 'node:util'
import { it } from 'vitest'

import { createApiClient } from '../../../src/api/apiClient'
import { RECORD_KINDS } from '../../../src/store/recordKinds'
import { startRealServer } from '../realServer'
import {
    createSimulation,
    listAllRecords,
    runSchedule,
    settleSimulation,
} from './schedule'

const SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 25)
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1)
const SEEDS = Array.from(
    { length: SCHEDULE_COUNT },
    (_, index) => FIRST_SEED + index,
)

/** The version order as sortable text, stated apart from the code under test. */
function getVersionKey({ status, deleted, updatedAt, at }) {
    const rank = { running: deleted ? 1 : 0, done: 2 }[status] ?? 0
    return `${rank} ${updatedAt ?? at}`
}

async function listServerRecords({ server, phones, familyId }) {
    const { deviceId } = phones[0].client.getState()
    const api = createApiClient({
        apiBaseUrl: 'http://127.0.0.1',
        fetch: server.fetch,
        deviceId,
        familyId,
    })
    const { data } = await api.getChanges({})
    return RECORD_KINDS.flatMap((kind) => data[kind]).sort((a, b) =>
        a.id.localeCompare(b.id),
    )
}

it.concurrent.for(SEEDS)(
    'loses nothing and converges under fault schedule %i',
    async (seed, { expect, onTestFinished }) => {
        const server = await startRealServer()
        onTestFinished(server.stop)
        const simulation = await createSimulation(server)

        await runSchedule(simulation, seed)
        await settleSimulation(simulation)

        const serverRecords = await listServerRecords(simulation)
        const finalById = new Map(
            serverRecords.map((record) => [record.id, record]),
        )
        const lostChanges = simulation.savedChanges.filter(
            ({ saved, replaced }) =>
                !finalById.has(saved.id) ||
                isDeepStrictEqual(finalById.get(saved.id), replaced),
        )
        expect(lostChanges, 'saved changes that are missing or undone').toEqual(
            [],
        )

        for (const { client, queuedVersions, errors } of simulation.phones) {
            const { outbox } = client.getState()
            const newerVersions = [...queuedVersions.values()].filter(
                (version) =>
                    getVersionKey(version) >
                    getVersionKey(finalById.get(version.id) ?? { at: '' }),
            )
            expect(
                newerVersions,
                'saved versions newer than the final one',
            ).toEqual([])
            expect(
                RECORD_KINDS.flatMap((kind) => [...outbox[kind].values()]),
                'outbox',
            ).toEqual([])
            expect(listAllRecords(client), 'records on the phone').toEqual(
                serverRecords,
            )
            expect(errors, 'reported errors').toEqual([])
        }
    },
)

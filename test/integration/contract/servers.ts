// The contract tests check what the app relies on against both servers.
import { randomBytes, randomUUID } from 'node:crypto'
import { afterAll, beforeAll } from 'vitest'

import { createMemoryServer } from '../../../dev/server/memoryServer'
import { createApiClient } from '../../../src/api/apiClient'
import { buildTeen, MEMBER_ID } from '../../builders'
import { LEE_ID } from '../../testClient'
import { startRealServer } from '../realServer'

export const SERVERS = [
    ['the real server', startRealServer],
    ['the in-memory server', createMemoryServer],
]

/** Runs a server for the tests of the enclosing `describe`. */
export function setUpServer(startServer) {
    let server
    beforeAll(async () => {
        server = await startServer()
    })
    afterAll(() => server.stop?.())

    function connectDevice(familyId) {
        const deviceId = randomBytes(32).toString('hex')
        return createApiClient({
            apiBaseUrl: 'http://127.0.0.1',
            fetch: server.fetch,
            deviceId,
            familyId,
        })
    }

    /** Dana's family with the teen Sam. `join` adds a device, by default as Lee. */
    async function createFamily() {
        const familyId = randomUUID()
        const dana = connectDevice(familyId)
        const input = {
            familyId,
            memberId: MEMBER_ID,
            name: 'Dana',
            role: 'adult',
        }
        const { code } = (await dana.createFamily(input)).data.family
        await dana.putTeen(buildTeen())
        async function join(fields = {}, device = connectDevice(familyId)) {
            const result = await device.joinFamily({
                code,
                memberId: LEE_ID,
                name: 'Lee',
                role: 'adult',
                ...fields,
            })
            return { device, result }
        }
        const getChanges = async (query = {}) =>
            (await dana.getChanges(query)).data
        return { familyId, code, input, dana, join, getChanges }
    }

    return { connectDevice, createFamily }
}

import { beforeEach, describe, expect, it } from 'vitest'
import { buildDrive } from '../../test/builders.ts'
import { startDatabaseProxy } from '../../test/databaseProxy.ts'
import { runSql } from '../../test/testDatabase.ts'
import { createFamily, getOutcome } from '../../test/testPhone.ts'
import {
    setUpIsolatedDatabase,
    startTestServer,
    waitForLongPolls,
} from '../../test/testServer.ts'

const database = setUpIsolatedDatabase()
let proxy
let server
let phone

beforeEach(async () => {
    proxy = await startDatabaseProxy(database.url)
    server = await startTestServer({ DATABASE_URL: proxy.url })
    phone = await createFamily(server)
    return async () => {
        await server.stop()
        await proxy.stop()
    }
})

function countLogLines(text) {
    return server.logLines.filter((line) => line.includes(text)).length
}

/** Resolves after the listener has also failed one attempt to reconnect. */
async function restartDatabase() {
    await proxy.stop()
    await expect.poll(() => countLogLines('ECONNREFUSED')).toBeGreaterThan(0)
    await proxy.resume()
}

function terminateConnections() {
    return runSql(
        database.url,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    )
}

describe('while PostgreSQL is unreachable', () => {
    beforeEach(() => proxy.stop())

    it('fails the health check', async () => {
        expect(getOutcome(await phone.request('GET', '/health'))).toBe(
            '503 database_unavailable',
        )
    })

    it('answers a write with an error that phones retry', async () => {
        expect(getOutcome(await phone.put('drives', buildDrive(phone)))).toBe(
            '500 internal_error',
        )
    })

    it('does not tell a phone that its access ended', async () => {
        expect(getOutcome(await phone.poll())).toBe('500 internal_error')
    })
})

it.each([
    ['a restart', restartDatabase],
    ['its connections are terminated', terminateConnections],
])('wakes long polls again after %s', async (_title, interruptDatabase) => {
    await interruptDatabase()
    await expect.poll(() => countLogLines('change listener connected')).toBe(2)
    const pendingChanges = phone.getChanges(
        (await phone.getChanges()).cursor,
        25,
    )
    await waitForLongPolls(server, 1)

    await phone.put('drives', buildDrive(phone))

    expect((await pendingChanges).drives).toHaveLength(1)
})

it('delivers a write whose notification was lost to an open long poll', async () => {
    await using writeServer = await startTestServer({
        DATABASE_URL: database.url,
    })
    const pendingChanges = phone.getChanges(
        (await phone.getChanges()).cursor,
        25,
    )
    await waitForLongPolls(server, 1)
    await proxy.stop()
    await phone.connectTo(writeServer).put('drives', buildDrive(phone))

    await proxy.resume()

    expect((await pendingChanges).drives).toHaveLength(1)
})

it('survives losing a connection in the middle of a transaction', async () => {
    const transaction = server.dependencies.database.writeFamily(
        phone.familyId,
        async () => {
            await terminateConnections()
            await expect
                .poll(() => countLogLines('database connection lost'))
                .toBeGreaterThan(0)
        },
    )

    await expect(transaction).rejects.toThrow()
    await expect
        .poll(async () =>
            getOutcome(await phone.put('drives', buildDrive(phone))),
        )
        .toBe('200')
})

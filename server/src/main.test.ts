import { expect, inject, it, onTestFinished } from 'vitest'
import { buildDrive } from '../test/builders.ts'
import { startDatabaseProxy } from '../test/databaseProxy.ts'
import { startServerProcess } from '../test/serverProcess.ts'
import { createTestDatabase, runSql } from '../test/testDatabase.ts'
import { createFamily } from '../test/testPhone.ts'
import { startTestServer, waitForLongPolls } from '../test/testServer.ts'
import { migrateDatabase } from './database/migrate.ts'

async function startProcess(options) {
    const server = await startServerProcess({
        databaseUrl: inject('databaseUrl'),
        ...options,
    })
    onTestFinished(() => server.stop())
    return server
}

async function createEmptyDatabase() {
    const database = await createTestDatabase()
    onTestFinished(() => database.drop())
    return database.url
}

it('exits with a clear message when DATABASE_URL is missing', async () => {
    await expect(startProcess({ databaseUrl: '' })).rejects.toThrow(
        /code 1:\nInvalid configuration. DATABASE_URL: Expected postgres:/,
    )
})

it('exits with a clear message when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(inject('databaseUrl'))
    await proxy.stop()

    await expect(startProcess({ databaseUrl: proxy.url })).rejects.toThrow(
        /code 1:\nCannot use PostgreSQL at DATABASE_URL .*ECONNREFUSED/,
    )
})

it('exits with a clear message when the port is taken', async () => {
    await using server = await startTestServer()

    await expect(
        startProcess({ port: new URL(server.url).port }),
    ).rejects.toThrow(/code 1:.*\nCannot listen on PORT .*EADDRINUSE/s)
})

it('starts two processes together on an empty database', async () => {
    const databaseUrl = await createEmptyDatabase()

    const [first, second] = await Promise.all([
        startProcess({ databaseUrl }),
        startProcess({ databaseUrl }),
    ])

    const phone = await createFamily(first)
    expect((await phone.connectTo(second).getChanges()).teens).toHaveLength(1)
})

it('applies each migration once when five connections migrate together', async () => {
    const databaseUrl = await createEmptyDatabase()

    await Promise.all(
        Array.from({ length: 5 }, () => migrateDatabase(databaseUrl)),
    )

    const rows = await runSql(
        databaseUrl,
        'select distinct count(*)::integer from drizzle.__drizzle_migrations group by hash',
    )
    expect(rows).toEqual([{ count: 1 }])
})

it('exits with code 0 on SIGTERM', async () => {
    const server = await startProcess()
    await createFamily(server)

    expect(await server.stop('SIGTERM')).toBe(0)
})

it('answers an open long poll at shutdown and closes its connection', async () => {
    const server = await startTestServer()
    const phone = await createFamily(server)
    const { cursor } = await phone.getChanges()
    const pendingResponse = fetch(
        server.url + phone.getChangesPath(cursor, 25),
        { headers: phone.headers },
    )
    await waitForLongPolls(server, 1)

    await server.stop()

    const response = await pendingResponse
    expect(await response.json()).toMatchObject({ cursor })
    expect(response.headers.get('Connection')).toBe('close')
})

it('loses no acknowledged drive to SIGKILL during a stream of writes', async () => {
    const server = await startProcess()
    const phone = await createFamily(server)
    const acknowledgedIds = []
    async function writeUntilFailure() {
        for (;;) {
            const { body } = await phone.put('drives', buildDrive(phone))
            acknowledgedIds.push(body.id)
            if (acknowledgedIds.length === 100) await server.stop('SIGKILL')
        }
    }
    await Promise.allSettled(Array.from({ length: 8 }, writeUntilFailure))

    await using restartedServer = await startTestServer()
    const { drives } = await phone.connectTo(restartedServer).getChanges()

    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(100)
    expect(drives.map((drive) => drive.id)).toEqual(
        expect.arrayContaining(acknowledgedIds),
    )
})

import { afterAll, beforeAll, expect, inject } from 'vitest'
import { migrateDatabase } from '../src/database/migrate.ts'
import { openDependencies, type Dependencies } from '../src/dependencies.ts'
import { parseSettings } from '../src/env.ts'
import { createLogger } from '../src/logger.ts'
import { startHttpServer } from '../src/server.ts'
import { TEST_SETTINGS } from './serverProcess.ts'
import { createTestDatabase, type TestDatabase } from './testDatabase.ts'

type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** A server in the test's own process, on a free loopback port. */
export async function startTestServer(
    settings: Record<string, string> = {},
    overrides: Partial<Dependencies> = {},
) {
    const env = parseSettings({
        ...TEST_SETTINGS,
        DATABASE_URL: inject('databaseUrl'),
        PORT: '0',
        ...settings,
    })
    const logLines: string[] = []
    const logger = createLogger('debug', {
        write: (line) => logLines.push(line),
    })
    const { dependencies, close } = await openDependencies(env, logger)
    const httpServer = await startHttpServer(env, {
        ...dependencies,
        ...overrides,
    })

    async function stop() {
        await httpServer.stop()
        await close()
    }

    return {
        url: `http://127.0.0.1:${httpServer.port}`,
        databaseUrl: env.DATABASE_URL,
        dependencies,
        logLines,
        stop,
        [Symbol.asyncDispose]: stop,
    }
}

/** One server for the tests of a file. Its fields are set before the first. */
export function setUpTestServer() {
    const server = {} as TestServer
    beforeAll(async () => {
        Object.assign(server, await startTestServer())
    })
    afterAll(() => server.stop())
    return server
}

/** A migrated database for a file whose tests affect more than one family. */
export function setUpIsolatedDatabase() {
    const database = {} as TestDatabase
    beforeAll(async () => {
        Object.assign(database, await createTestDatabase())
        await migrateDatabase(database.url)
    })
    afterAll(() => database.drop())
    return database
}

/** Resolves when `count` long polls have read once and wait for a change. */
export async function waitForLongPolls(
    { dependencies }: TestServer,
    count: number,
) {
    const {
        longPolls,
        database: { pool },
    } = dependencies
    await expect
        .poll(() => ({
            openCount: longPolls.openCount,
            busyConnectionCount:
                pool.totalCount - pool.idleCount + pool.waitingCount,
        }))
        .toEqual({ openCount: count, busyConnectionCount: 0 })
}

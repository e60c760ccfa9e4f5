import type { Context } from 'hono'
import type { Logger } from 'pino'
import { startChangeListener } from './changes/changeListener.ts'
import { LongPolls } from './changes/longPolls.ts'
import { createDatabase, type Database } from './database/database.ts'
import type { Env } from './env.ts'
import { generateFamilyCode } from './families/familyCode.ts'
import { createAddressResolver } from './rateLimits/clientAddress.ts'
import { createRateLimits, type RateLimits } from './rateLimits/rateLimits.ts'

export interface Dependencies {
    corsOrigins: string[]
    logger: Logger
    database: Database
    longPolls: LongPolls
    rateLimits: RateLimits
    generateFamilyCode: () => string
    /** The default reads the Node socket. Replace it to call the app in process. */
    getClientAddress: (c: Context) => string
}

/** Connects to a migrated database. `close` releases every connection. */
export async function openDependencies(env: Env, logger: Logger) {
    const database = createDatabase(env, logger)
    const longPolls = new LongPolls()
    const listener = await startChangeListener(
        env.DATABASE_URL,
        longPolls,
        logger,
    )

    const dependencies: Dependencies = {
        corsOrigins: env.CORS_ORIGINS,
        logger,
        database,
        longPolls,
        rateLimits: createRateLimits(database.pool, env, logger),
        generateFamilyCode,
        getClientAddress: createAddressResolver(env.TRUSTED_PROXIES),
    }

    async function close() {
        await listener.stop()
        await database.pool.end()
    }

    return { dependencies, close }
}

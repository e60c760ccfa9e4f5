import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Env } from '../env.ts'

/** Drizzle bound to the pool, or to the connection of one transaction. */
export type Orm = NodePgDatabase

export type Database = ReturnType<typeof createDatabase>

export const CHANGE_CHANNEL = 'family_changed'

export const CONNECTION_OPTIONS = {
    application_name: 'rightseat',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
}

/**
 * Runs `create` once per key. Building a Drizzle query costs more CPU than
 * running it, so frequent queries are prepared once per connection.
 */
export function memoize<Key extends object, Value>(
    create: (key: Key) => Value,
) {
    const cache = new WeakMap<Key, Value>()
    return (key: Key) => {
        const value = cache.get(key) ?? create(key)
        cache.set(key, value)
        return value
    }
}

const getOrm = memoize((client: pg.Pool | pg.PoolClient): Orm =>
    drizzle({ client, casing: 'snake_case' }),
)

export function createDatabase(env: Env, logger: Logger) {
    const pool = new pg.Pool({
        ...CONNECTION_OPTIONS,
        connectionString: env.DATABASE_URL,
        max: env.DATABASE_POOL_SIZE,
        options: '-c TimeZone=UTC -c DateStyle=ISO',
        statement_timeout: 10_000,
        query_timeout: 15_000,
        // A stalled process must not keep a family's row locked.
        idle_in_transaction_session_timeout: 10_000,
    })

    // An error event with no listener ends the process. The pool emits it for
    // idle connections only, so each connection needs its own listener too.
    pool.on('error', (error) => {
        logger.warn({ error }, 'idle database connection removed')
    })
    pool.on('connect', (client) => {
        client.on('error', (error) => {
            logger.warn({ error }, 'database connection lost')
        })
    })

    // Drizzle's transaction() makes a new Orm each time, which would discard
    // the prepared queries.
    async function runTransaction<Result>(
        beginStatement: string,
        commitStatement: string,
        runQueries: (orm: Orm) => Promise<Result>,
    ) {
        const client = await pool.connect()
        try {
            await client.query(beginStatement)
            const result = await runQueries(getOrm(client))
            await client.query(commitStatement)
            client.release()
            return result
        } catch (error) {
            const [rollback] = await Promise.allSettled([
                client.query('rollback'),
            ])
            // true closes the connection, which also ends its transaction.
            client.release(rollback.status === 'rejected')
            throw error
        }
    }

    /**
     * A transaction that then wakes the family's long polls in every process.
     * NOTIFY follows the commit, in the same round trip: inside a transaction
     * it would hold a global lock during fsync and serialize all writes.
     */
    function writeFamily<Result>(
        familyId: string,
        runQueries: (orm: Orm) => Promise<Result>,
    ) {
        return runTransaction(
            'begin isolation level read committed',
            `commit; notify ${CHANGE_CHANNEL}, ${pg.escapeLiteral(familyId)}`,
            runQueries,
        )
    }

    function readSnapshot<Result>(runQueries: (orm: Orm) => Promise<Result>) {
        return runTransaction(
            'begin isolation level repeatable read read only',
            'commit',
            runQueries,
        )
    }

    return { pool, orm: getOrm(pool), writeFamily, readSnapshot }
}

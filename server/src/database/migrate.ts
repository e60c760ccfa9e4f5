import { fileURLToPath } from 'node:url'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import { StartupError } from '../env.ts'
import { CONNECTION_OPTIONS } from './database.ts'

const MIGRATIONS_DIRECTORY = fileURLToPath(
    new URL('../../migrations', import.meta.url),
)

function describeFailure(error: unknown): string {
    // One error per address of the host name, such as ::1 and 127.0.0.1.
    if (error instanceof AggregateError) return describeFailure(error.errors[0])
    if (!(error instanceof Error)) return String(error)
    return error.cause ? describeFailure(error.cause) : error.message
}

/** Safe to call from several processes at once: they take turns on a lock. */
export async function migrateDatabase(databaseUrl: string) {
    const client = new pg.Client({
        ...CONNECTION_OPTIONS,
        connectionString: databaseUrl,
    })
    try {
        await client.connect()
        await client.query(`select pg_advisory_lock(hashtext('migrations'))`)
        await migrate(drizzle({ client }), {
            migrationsFolder: MIGRATIONS_DIRECTORY,
        })
    } catch (error) {
        throw new StartupError(
            `Cannot use PostgreSQL at DATABASE_URL (${client.host}:${client.port}): ${describeFailure(error)}.`,
        )
    } finally {
        await client.end()
    }
}

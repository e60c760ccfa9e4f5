import { randomBytes } from 'node:crypto'
import { join } from 'node:path'
import pg from 'pg'
import { loadEnv } from '../src/env.ts'
import { SERVER_DIRECTORY } from './serverDirectory.ts'

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>

// Parents come before the tables that refer to them.
const FAMILY_TABLES = [
    'families',
    'revisions',
    'members',
    'teens',
    'drives',
    'skill_ticks',
]

export async function runSql<Row extends pg.QueryResultRow>(
    url: string,
    text: string,
    values?: unknown[],
) {
    const client = new pg.Client(url)
    await client.connect()
    try {
        return (await client.query<Row>(text, values)).rows
    } finally {
        await client.end()
    }
}

function selectFamilyRows(table: string) {
    const column = table === 'families' ? 'id' : 'family_id'
    return `(select coalesce(json_agg(t), '[]')::text from ${table} t where ${column} = $1) as ${table}`
}

/** Restoring has the effect of restoring a whole backup, on one family. */
export async function createFamilyBackup(url: string, familyId: string) {
    const [backup = {}] = await runSql<Record<string, string>>(
        url,
        `select ${FAMILY_TABLES.map(selectFamilyRows).join(', ')}`,
        [familyId],
    )
    // Statements sent as one query run in one transaction.
    const statements = [
        `delete from families where id = ${pg.escapeLiteral(familyId)}`,
        ...Object.entries(backup).map(
            ([table, json]) =>
                `insert into ${table} select * from json_populate_recordset(null::${table}, ${pg.escapeLiteral(json)})`,
        ),
    ]
    return {
        async restore() {
            await runSql(url, statements.join(';'))
        },
    }
}

/** An empty database beside DATABASE_URL's. A server migrates it at start. */
export async function createTestDatabase() {
    const adminUrl = loadEnv(join(SERVER_DIRECTORY, '.env')).DATABASE_URL
    const name = `rightseat_test_${randomBytes(8).toString('hex')}`
    await runSql(adminUrl, `create database ${name}`)

    const location = new URL(adminUrl)
    location.pathname = name
    const url = location.href

    return {
        url,
        async drop() {
            await runSql(adminUrl, `drop database ${name} with (force)`)
        },
    }
}

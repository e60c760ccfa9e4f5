import {
    and,
    count,
    eq,
    getTableColumns,
    getTableName,
    gt,
    sql,
} from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import { memoize, type Orm } from '../database/database.ts'
import type { drives, members, skillTicks, teens } from '../database/tables.ts'

type RecordTable =
    typeof members | typeof teens | typeof drives | typeof skillTicks

function prepareQueries(orm: Orm, table: RecordTable) {
    const tableName = getTableName(table)
    const isInFamily = eq(table.familyId, sql.placeholder('familyId'))
    const allPlaceholders = Object.fromEntries(
        Object.keys(getTableColumns(table)).map((key) => [
            key,
            sql`${sql.placeholder(key)}`,
        ]),
    )
    return {
        find: orm
            .select()
            .from(table)
            .where(and(isInFamily, eq(table.id, sql.placeholder('id'))))
            .prepare(`find_${tableName}`),
        list: orm
            .select()
            .from(table)
            .where(
                and(isInFamily, gt(table.revision, sql.placeholder('since'))),
            )
            .orderBy(table.revision)
            .prepare(`list_${tableName}`),
        count: orm
            .select({ rowCount: count() })
            .from(table)
            .where(isInFamily)
            .prepare(`count_${tableName}`),
        upsert: orm
            .insert<PgTable>(table)
            .values(allPlaceholders)
            .onConflictDoUpdate({
                target: [table.familyId, table.id],
                set: allPlaceholders,
            })
            .prepare(`upsert_${tableName}`),
    }
}

/** The prepared queries that every synced table needs, within one family. */
export function defineRecordQueries<Table extends RecordTable>(table: Table) {
    type Row = Table['$inferSelect']
    const getQueries = memoize((orm: Orm) => prepareQueries(orm, table))

    return {
        async findRow(orm: Orm, familyId: string, id: string) {
            const rows = await getQueries(orm).find.execute({ familyId, id })
            return rows[0] as Row | undefined
        },
        /** The rows written after the revision `since`, oldest first. */
        async listRows(orm: Orm, familyId: string, since = 0) {
            const rows = await getQueries(orm).list.execute({ familyId, since })
            return rows as Row[]
        },
        async countRows(orm: Orm, familyId: string) {
            const [row] = await getQueries(orm).count.execute({ familyId })
            return row?.rowCount ?? 0
        },
        async upsertRow(orm: Orm, row: Row) {
            await getQueries(orm).upsert.execute(row)
        },
    }
}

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
import { defineNextRevision } from '../changes/revisions.ts'
import { memoize, type Orm } from '../database/database.ts'
import type { drives, members, skillTicks, teens } from '../database/tables.ts'

type RecordTable =
    typeof members | typeof teens | typeof drives | typeof skillTicks

function prepareQueries(orm: Orm, table: RecordTable) {
    const tableName = getTableName(table)
    const isInFamily = eq(table.familyId, sql.placeholder('familyId'))
    const { revision, clauses } = defineNextRevision(orm)
    const placeholders = Object.keys(getTableColumns(table)).map(
        (key) => [key, sql`${sql.placeholder(key)}`] as const,
    )
    const values = { ...Object.fromEntries(placeholders), revision }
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
        save: orm
            .with(...clauses)
            .insert<PgTable>(table)
            .values(values)
            .onConflictDoUpdate({
                target: [table.familyId, table.id],
                set: values,
            })
            .prepare(`save_${tableName}`),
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
        /** Inserts or replaces the row, as the family's next revision. */
        async saveRow(orm: Orm, row: Omit<Row, 'revision'>) {
            await getQueries(orm).save.execute(row)
        },
    }
}

import { and, eq, sql } from 'drizzle-orm'
import { memoize, type Orm } from '../database/database.ts'
import { requireRow } from '../database/errors.ts'
import { drives, families, members } from '../database/tables.ts'
import { defineRecordQueries } from '../records/recordQueries.ts'
import type { Drive, DriveInput } from './schemas.ts'

export const driveQueries = defineRecordQueries(drives)

export function toDrive({
    revision,
    ...drive
}: typeof drives.$inferSelect): Drive {
    return drive
}

const getContextQuery = memoize((orm: Orm) => {
    const familyId = sql.placeholder('familyId')
    const isRow = (table: typeof drives | typeof members, idName: string) =>
        and(eq(table.familyId, familyId), eq(table.id, sql.placeholder(idName)))
    return orm
        .select({
            stored: drives,
            supervisorRole: members.role,
            driveCount: orm.$count(drives, eq(drives.familyId, familyId)),
        })
        .from(families)
        .leftJoin(drives, isRow(drives, 'id'))
        .leftJoin(members, isRow(members, 'supervisorId'))
        .where(eq(families.id, familyId))
        .prepare('read_drive_context')
})

/** What a drive write must check, in one round trip. */
export async function readDriveContext(
    orm: Orm,
    familyId: string,
    { id, supervisorId }: DriveInput,
) {
    return requireRow(
        await getContextQuery(orm).execute({ familyId, id, supervisorId }),
    )
}

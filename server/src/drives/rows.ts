import { drives } from '../database/tables.ts'
import { defineRecordQueries } from '../records/recordQueries.ts'
import type { Drive } from './schemas.ts'

export const driveQueries = defineRecordQueries(drives)

export function toDrive({
    revision,
    ...drive
}: typeof drives.$inferSelect): Drive {
    return drive
}

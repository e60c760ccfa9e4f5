import { teens } from '../database/tables.ts'
import { defineRecordQueries } from '../records/recordQueries.ts'
import type { Teen } from './schemas.ts'

export const teenQueries = defineRecordQueries(teens)

export function toTeen({ revision, ...teen }: typeof teens.$inferSelect): Teen {
    return teen
}

import { skillTicks } from '../database/tables.ts'
import { defineRecordQueries } from '../records/recordQueries.ts'
import type { SkillTick } from './schemas.ts'

export const skillTickQueries = defineRecordQueries(skillTicks)

export function toSkillTick({
    familyId,
    revision,
    ...tick
}: typeof skillTicks.$inferSelect): SkillTick {
    return tick
}

import type { Database, Orm } from '../database/database.ts'
import { driveQueries, toDrive } from '../drives/rows.ts'
import { readFamilyState } from '../families/familyState.ts'
import type { Credentials } from '../http/credentials.ts'
import { memberQueries, toMember } from '../members/rows.ts'
import { skillTickQueries, toSkillTick } from '../skillTicks/rows.ts'
import { teenQueries, toTeen } from '../teens/rows.ts'
import { resolveCursor } from './revisions.ts'
import type { ChangeSet } from './schemas.ts'

type Changes = Omit<ChangeSet, 'serverTime'>

async function readChangedRows(
    orm: Orm,
    credentials: Credentials,
    since?: string,
) {
    const { familyId } = credentials
    const state = await readFamilyState(orm, credentials)
    const revision = await resolveCursor(orm, familyId, since)
    const members = await memberQueries.listRows(orm, familyId, revision)
    const teens = await teenQueries.listRows(orm, familyId, revision)
    const drives = await driveQueries.listRows(orm, familyId, revision)
    const ticks = await skillTickQueries.listRows(orm, familyId, revision)
    return {
        ...state,
        isFullSnapshot: revision === undefined,
        members: members.map(toMember),
        teens: teens.map(toTeen),
        drives: drives.map(toDrive),
        skillTicks: ticks.map(toSkillTick),
    }
}

/** An unchanged family, the usual case, costs one query. */
export async function readChanges(
    database: Database,
    credentials: Credentials,
    since?: string,
): Promise<Changes> {
    const { cursor, family } = await readFamilyState(database.orm, credentials)
    if (cursor !== since) {
        // The cursor is read again, in the same snapshot as the rows it covers.
        return database.readSnapshot((orm) =>
            readChangedRows(orm, credentials, since),
        )
    }
    return {
        family,
        cursor,
        isFullSnapshot: false,
        members: [],
        teens: [],
        drives: [],
        skillTicks: [],
    }
}

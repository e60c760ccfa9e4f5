import DataLoader from 'dataloader'
import { and, eq, sql } from 'drizzle-orm'
import { formatCursor } from '../changes/revisions.ts'
import { memoize, type Orm } from '../database/database.ts'
import { families, members, revisions } from '../database/tables.ts'
import type { Credentials } from '../http/credentials.ts'
import { familyColumns, requireActive, requireKnownDevice } from './access.ts'

const MAX_BATCH_SIZE = 200

function prepareStatesQuery(orm: Orm) {
    const requests = sql`unnest(
        ${sql.placeholder('familyIds')}::uuid[],
        ${sql.placeholder('deviceHashes')}::text[]
    ) with ordinality as request(family_id, device_hash, position)`
    return orm
        .select({
            ...familyColumns,
            position: sql<number>`request.position::integer`,
            active: members.active,
            revision: revisions.revision,
            token: revisions.token,
        })
        .from(requests)
        .innerJoin(
            members,
            and(
                eq(members.familyId, sql`request.family_id`),
                eq(members.deviceHash, sql`request.device_hash`),
            ),
        )
        .innerJoin(families, eq(families.id, members.familyId))
        .innerJoin(
            revisions,
            and(
                eq(revisions.familyId, families.id),
                eq(revisions.revision, families.revision),
            ),
        )
        .prepare('read_family_states')
}

// Idle polls are nearly all of the traffic. Those that arrive in one turn of
// the event loop share a query. Nothing is cached.
const getStateLoader = memoize((orm: Orm) => {
    const query = prepareStatesQuery(orm)
    return new DataLoader(
        async (batch: readonly Credentials[]) => {
            const rows = await query.execute({
                familyIds: batch.map((item) => item.familyId),
                deviceHashes: batch.map((item) => item.deviceHash),
            })
            const rowsByPosition = new Map(
                rows.map((row) => [row.position, row]),
            )
            return batch.map((_item, index) => rowsByPosition.get(index + 1))
        },
        {
            cache: false,
            maxBatchSize: MAX_BATCH_SIZE,
            batchScheduleFn: setImmediate,
        },
    )
})

/** The first step of a read. Returns the family and its current cursor. */
export async function readFamilyState(orm: Orm, credentials: Credentials) {
    const row = requireActive(
        requireKnownDevice(await getStateLoader(orm).load(credentials)),
    )
    return {
        family: { id: row.id, code: row.code, createdAt: row.createdAt },
        cursor: formatCursor(row),
    }
}

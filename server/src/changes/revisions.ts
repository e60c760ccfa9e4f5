import { and, eq, sql } from 'drizzle-orm'
import { memoize, type Orm } from '../database/database.ts'
import { families, revisions } from '../database/tables.ts'

export const CHANGE_CHANNEL = 'family_changed'

/** A cursor older than this many writes gets a full snapshot. */
export const RETAINED_REVISION_COUNT = 1000

const CURSOR_PATTERN = /^(\d{1,9})\./

const familyIdParameter = sql.placeholder('familyId')

const getAdvanceQuery = memoize((orm: Orm) => {
    const advanced = orm.$with('advanced').as(
        orm
            .update(families)
            .set({ revision: sql`${families.revision} + 1` })
            .where(eq(families.id, familyIdParameter))
            .returning({ revision: families.revision }),
    )
    const revision = sql`(select ${advanced.revision} from ${advanced})`
    const pruned = orm
        .$with('pruned')
        .as(
            orm
                .delete(revisions)
                .where(
                    and(
                        eq(revisions.familyId, familyIdParameter),
                        eq(
                            revisions.revision,
                            sql`${revision} - ${RETAINED_REVISION_COUNT}`,
                        ),
                    ),
                ),
        )
    return orm
        .with(advanced, pruned)
        .insert(revisions)
        .values({ familyId: familyIdParameter, revision })
        .returning({
            revision: revisions.revision,
            notification: sql`pg_notify(${CHANGE_CHANNEL}, ${revisions.familyId}::text)`,
        })
        .prepare('advance_revision')
})

const getTokenQuery = memoize((orm: Orm) =>
    orm
        .select({ revision: revisions.revision, token: revisions.token })
        .from(revisions)
        .where(
            and(
                eq(revisions.familyId, familyIdParameter),
                eq(revisions.revision, sql.placeholder('revision')),
            ),
        )
        .prepare('find_revision'),
)

/**
 * Returns the revision to write to the changed rows, and wakes the family's
 * long polls at commit. The family's row lock orders revisions by commit.
 */
export async function advanceRevision(orm: Orm, familyId: string) {
    const [row] = await getAdvanceQuery(orm).execute({ familyId })
    if (!row) throw new Error('The insert into revisions returned no row.')
    return row.revision
}

export function formatCursor(row: { revision: number; token: string }) {
    return `${row.revision}.${row.token}`
}

/** The cursor's revision, or undefined if this database does not know it. */
export async function resolveCursor(orm: Orm, familyId: string, cursor = '') {
    const revision = CURSOR_PATTERN.exec(cursor)?.[1]
    if (revision === undefined) return undefined
    const [row] = await getTokenQuery(orm).execute({ familyId, revision })
    return row && formatCursor(row) === cursor ? row.revision : undefined
}

import { and, eq, sql, type SQLWrapper } from 'drizzle-orm'
import { memoize, type Orm } from '../database/database.ts'
import { families, revisions } from '../database/tables.ts'

/** A cursor older than this many writes gets a full snapshot. */
const RETAINED_REVISION_COUNT = 1000

const CURSOR_PATTERN = /^(\d{1,9})\./

const familyIdParameter = sql.placeholder('familyId')

function isRevisionRow(revision: SQLWrapper) {
    return and(
        eq(revisions.familyId, familyIdParameter),
        eq(revisions.revision, revision),
    )
}

/**
 * The WITH clauses that give the family its next revision. Under the family's
 * row lock, revisions are in commit order, so a cursor never skips a row.
 */
export function defineNextRevision(orm: Orm) {
    const advanced = orm.$with('advanced').as(
        orm
            .update(families)
            .set({ revision: sql`${families.revision} + 1` })
            .where(eq(families.id, familyIdParameter))
            .returning({
                revision: families.revision,
            }),
    )
    const revision = sql`(select revision from ${advanced})`
    const recorded = orm
        .$with('recorded')
        .as(
            orm
                .insert(revisions)
                .values({ familyId: familyIdParameter, revision }),
        )
    const pruned = orm
        .$with('pruned')
        .as(
            orm
                .delete(revisions)
                .where(
                    isRevisionRow(
                        sql`${revision} - ${RETAINED_REVISION_COUNT}`,
                    ),
                ),
        )
    return { revision, clauses: [advanced, recorded, pruned] as const }
}

const getAdvanceQuery = memoize((orm: Orm) => {
    const { clauses } = defineNextRevision(orm)
    return orm
        .with(...clauses)
        .select()
        .from(clauses[0])
        .prepare('advance_revision')
})

const getTokenQuery = memoize((orm: Orm) =>
    orm
        .select({ revision: revisions.revision, token: revisions.token })
        .from(revisions)
        .where(isRevisionRow(sql.placeholder('revision')))
        .prepare('find_revision'),
)

/** For a change to the family itself. Saving a record advances it already. */
export async function advanceRevision(orm: Orm, familyId: string) {
    await getAdvanceQuery(orm).execute({ familyId })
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

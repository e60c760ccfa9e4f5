import pg from 'pg'

/** The PostgreSQL error that a Drizzle error wraps, if any. */
export function getDatabaseError(error: unknown) {
    return error instanceof Error && error.cause instanceof pg.DatabaseError
        ? error.cause
        : undefined
}

export const FOREIGN_KEY_VIOLATION = '23503'

/** For a query on a row that the transaction has locked. */
export function requireRow<Row>([row]: Row[]) {
    if (!row) throw new Error('Expected the query to return 1 row, got 0.')
    return row
}

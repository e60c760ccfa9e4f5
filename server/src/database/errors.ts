import pg from 'pg'

/** The PostgreSQL error that a Drizzle error wraps, if any. */
export function getDatabaseError(error: unknown) {
    return error instanceof Error && error.cause instanceof pg.DatabaseError
        ? error.cause
        : undefined
}

export const FOREIGN_KEY_VIOLATION = '23503'

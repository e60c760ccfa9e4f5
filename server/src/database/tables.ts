import {
    bigint,
    boolean,
    customType,
    date,
    doublePrecision,
    foreignKey,
    index,
    integer,
    pgTable,
    primaryKey,
    text,
    unique,
    uuid,
    varchar,
    type AnyPgColumn,
} from 'drizzle-orm/pg-core'

const datetime = customType<{ data: string; driverData: string }>({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: (value) => new Date(value).toISOString(),
})

export const families = pgTable('families', {
    id: uuid().primaryKey(),
    code: text().notNull().unique(),
    createdAt: datetime().notNull(),
    revision: integer().notNull().default(0),
})

function defineFamilyColumns() {
    return {
        familyId: uuid()
            .notNull()
            .references(() => families.id, { onDelete: 'cascade' }),
        revision: integer().notNull(),
    }
}

/** Includes the family ID, so that no row can refer to another family's. */
function defineParentKey(
    name: string,
    columns: [AnyPgColumn, AnyPgColumn],
    parent: { familyId: AnyPgColumn; id: AnyPgColumn },
) {
    const foreignColumns: typeof columns = [parent.familyId, parent.id]
    return foreignKey({ name, columns, foreignColumns }).onDelete('cascade')
}

/** The token tells a revision from one with the same number before a restore. */
export const revisions = pgTable(
    'revisions',
    { ...defineFamilyColumns(), token: uuid().notNull().defaultRandom() },
    (table) => [primaryKey({ columns: [table.familyId, table.revision] })],
)

export const members = pgTable(
    'members',
    {
        ...defineFamilyColumns(),
        id: uuid().notNull(),
        name: text().notNull(),
        role: text({ enum: ['adult', 'teen'] }).notNull(),
        // Kept when a member becomes inactive, to answer member_inactive.
        deviceHash: text(),
        active: boolean().notNull(),
        joinedAt: datetime().notNull(),
        updatedAt: datetime().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.familyId, table.id] }),
        unique('members_device_unique').on(table.familyId, table.deviceHash),
    ],
)

export const teens = pgTable(
    'teens',
    {
        ...defineFamilyColumns(),
        id: uuid().notNull(),
        name: text().notNull(),
        memberId: uuid(),
        goalType: text({ enum: ['state', 'custom'] }),
        stateCode: text(),
        stateVariantKey: text(),
        customTotalH: doublePrecision(),
        customNightH: doublePrecision(),
        customWeatherH: doublePrecision(),
        timeZone: text().notNull(),
        permitDate: date(),
        priorMinutes: integer().notNull(),
        priorNightMinutes: integer().notNull(),
        priorWeatherMinutes: integer().notNull(),
        deleted: boolean().notNull(),
        updatedAt: datetime().notNull(),
    },
    ({ familyId, id, memberId }) => [
        primaryKey({ columns: [familyId, id] }),
        defineParentKey('teens_member_fk', [familyId, memberId], members),
    ],
)

export const drives = pgTable(
    'drives',
    {
        ...defineFamilyColumns(),
        id: uuid().notNull(),
        teenId: uuid().notNull(),
        supervisorId: uuid().notNull(),
        start: datetime('started_at').notNull(),
        end: datetime('ended_at'),
        status: text({ enum: ['running', 'done'] }).notNull(),
        minutes: integer().notNull(),
        nightMinutes: integer().notNull(),
        rain: boolean().notNull(),
        snow: boolean().notNull(),
        fog: boolean().notNull(),
        manual: boolean().notNull(),
        note: text().notNull(),
        lat: doublePrecision(),
        lon: doublePrecision(),
        timeZone: text().notNull(),
        positionSource: text({
            enum: ['device', 'most_frequent', 'state_reference', 'none'],
        }).notNull(),
        createdBy: uuid().notNull(),
        updatedBy: uuid().notNull(),
        deleted: boolean().notNull(),
        updatedAt: datetime().notNull(),
    },
    ({ familyId, id, revision, teenId, supervisorId }) => [
        primaryKey({ columns: [familyId, id] }),
        index('drives_revision_index').on(familyId, revision),
        defineParentKey('drives_teen_fk', [familyId, teenId], teens),
        defineParentKey(
            'drives_supervisor_fk',
            [familyId, supervisorId],
            members,
        ),
    ],
)

export const skillTicks = pgTable(
    'skill_ticks',
    {
        ...defineFamilyColumns(),
        id: text().notNull(),
        teenId: uuid().notNull(),
        skillKey: text().notNull(),
        done: boolean().notNull(),
        byMemberId: uuid().notNull(),
        at: datetime().notNull(),
    },
    ({ familyId, id, teenId, byMemberId }) => [
        primaryKey({ columns: [familyId, id] }),
        defineParentKey('skill_ticks_teen_fk', [familyId, teenId], teens),
        defineParentKey(
            'skill_ticks_member_fk',
            [familyId, byMemberId],
            members,
        ),
    ],
)

/** The columns and their order are rate-limiter-flexible's. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
})

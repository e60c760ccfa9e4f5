import type { OpenAPIHono } from '@hono/zod-openapi'
import { advanceRevision } from '../changes/revisions.ts'
import type { Orm } from '../database/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { lockFamily } from '../families/access.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import { requireMatchingId } from '../http/routeParts.ts'
import { MAX_DRIVE_LEAD_MS, MAX_DRIVE_ROWS } from '../limits.ts'
import { memberQueries } from '../members/rows.ts'
import { rejectClockSkew } from '../records/clockSkew.ts'
import { putDriveRoute } from './routes.ts'
import { driveQueries, toDrive } from './rows.ts'
import type { DriveInput } from './schemas.ts'

/** Running, then discarded while running, then ended. */
function getStageRank(drive: DriveInput) {
    if (drive.status === 'done') return 2
    return drive.deleted ? 1 : 0
}

/** A phone that has not seen a drive end must not restart or discard it. */
function isNewerDrive(input: DriveInput, stored: DriveInput) {
    const rankDifference = getStageRank(input) - getStageRank(stored)
    if (rankDifference !== 0) return rankDifference > 0
    return input.updatedAt > stored.updatedAt
}

// A deleted drive is exempt, so that a refused drive can always be removed.
function rejectFutureDrive({ start, end, deleted }: DriveInput) {
    if (!deleted && Date.parse(end ?? start) - Date.now() > MAX_DRIVE_LEAD_MS) {
        throw new ApiError(
            'drive_in_future',
            'start and end must be at most a day ahead of the server clock.',
        )
    }
}

// An inactive supervisor is accepted: the drive may predate the removal.
async function rejectTeenSupervisor(orm: Orm, familyId: string, id: string) {
    const supervisor = await memberQueries.findRow(orm, familyId, id)
    if (supervisor?.role === 'teen') {
        throw new ApiError(
            'supervisor_not_adult',
            'supervisorId must name a member with role adult.',
        )
    }
}

async function enforceDriveLimit(orm: Orm, familyId: string) {
    if ((await driveQueries.countRows(orm, familyId)) >= MAX_DRIVE_ROWS) {
        throw new ApiError(
            'drive_limit',
            `A family holds at most ${MAX_DRIVE_ROWS} drives, including deleted ones.`,
        )
    }
}

async function storeDrive(
    orm: Orm,
    credentials: Credentials,
    input: DriveInput,
) {
    const { familyId } = credentials
    const caller = await lockFamily(orm, credentials)
    rejectClockSkew('updatedAt', input.updatedAt)
    rejectFutureDrive(input)

    const stored = await driveQueries.findRow(orm, familyId, input.id)
    if (stored && !isNewerDrive(input, stored)) return toDrive(stored)
    if (!stored) await enforceDriveLimit(orm, familyId)
    await rejectTeenSupervisor(orm, familyId, input.supervisorId)

    const row = {
        ...input,
        familyId,
        createdBy: stored?.createdBy ?? caller.id,
        updatedBy: caller.id,
        revision: await advanceRevision(orm, familyId),
    }
    await driveQueries.upsertRow(orm, row)
    return toDrive(row)
}

export function registerDriveHandlers(
    app: OpenAPIHono,
    { database }: Dependencies,
) {
    app.openapi(putDriveRoute, async (c) => {
        requireMatchingId(c.req.valid('param'), c.req.valid('json'))
        const drive = await database.runTransaction((orm) =>
            storeDrive(orm, c.get('credentials'), c.req.valid('json')),
        )
        return c.json(drive, 200)
    })
}

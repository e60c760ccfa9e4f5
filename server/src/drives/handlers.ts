import type { OpenAPIHono } from '@hono/zod-openapi'
import type { Orm } from '../database/database.ts'
import type { Dependencies } from '../dependencies.ts'
import { lockFamily } from '../families/access.ts'
import { ApiError } from '../http/apiError.ts'
import type { Credentials } from '../http/credentials.ts'
import { requireMatchingId } from '../http/routeParts.ts'
import { MAX_DRIVE_LEAD_MS, MAX_DRIVE_ROWS } from '../limits.ts'
import { rejectClockSkew } from '../records/clockSkew.ts'
import { putDriveRoute } from './routes.ts'
import { driveQueries, readDriveContext, toDrive } from './rows.ts'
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

async function storeDrive(
    orm: Orm,
    credentials: Credentials,
    input: DriveInput,
) {
    const { familyId } = credentials
    const caller = await lockFamily(orm, credentials)
    rejectClockSkew('updatedAt', input.updatedAt)
    rejectFutureDrive(input)

    const { stored, supervisorRole, driveCount } = await readDriveContext(
        orm,
        familyId,
        input,
    )
    if (stored && !isNewerDrive(input, stored)) return toDrive(stored)
    if (!stored && driveCount >= MAX_DRIVE_ROWS) {
        throw new ApiError(
            'drive_limit',
            `A family holds at most ${MAX_DRIVE_ROWS} drives, including deleted ones.`,
        )
    }
    // An inactive supervisor is accepted: the drive may predate the removal.
    if (supervisorRole === 'teen') {
        throw new ApiError(
            'supervisor_not_adult',
            'supervisorId must name a member with role adult.',
        )
    }

    const createdBy = stored?.createdBy ?? caller.id
    const drive = { ...input, familyId, createdBy, updatedBy: caller.id }
    await driveQueries.saveRow(orm, drive)
    return drive
}

export function registerDriveHandlers(
    app: OpenAPIHono,
    { database }: Dependencies,
) {
    app.openapi(putDriveRoute, async (c) => {
        const credentials = c.get('credentials')
        requireMatchingId(c.req.valid('param'), c.req.valid('json'))
        const drive = await database.writeFamily(credentials.familyId, (orm) =>
            storeDrive(orm, credentials, c.req.valid('json')),
        )
        return c.json(drive, 200)
    })
}

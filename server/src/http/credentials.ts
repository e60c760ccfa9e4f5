import { hash } from 'node:crypto'
import { createMiddleware } from 'hono/factory'
import { UUID_PATTERN } from '../records/fieldSchemas.ts'
import { ApiError } from './apiError.ts'

/** What a request claims. Membership is checked with the data it guards. */
export interface Credentials {
    familyId: string
    deviceHash: string
}

const BEARER_PATTERN = /^Bearer ([0-9a-f]{64})$/i

function parseDeviceHash(authorization = '') {
    const deviceId = BEARER_PATTERN.exec(authorization)?.[1]
    if (deviceId === undefined) {
        throw new ApiError(
            'unknown_device',
            'Authorization must be "Bearer" and a device ID of 64 hex digits.',
        )
    }
    return hash('sha256', deviceId.toLowerCase())
}

const requireDevice = createMiddleware<{ Variables: { deviceHash: string } }>(
    (c, next) => {
        c.set('deviceHash', parseDeviceHash(c.req.header('Authorization')))
        return next()
    },
)

const requireCredentials = createMiddleware<{
    Variables: { credentials: Credentials }
}>((c, next) => {
    const deviceHash = parseDeviceHash(c.req.header('Authorization'))
    const familyId = c.req.header('X-Family-Id') ?? ''
    if (!UUID_PATTERN.test(familyId)) {
        throw new ApiError(
            'unknown_device',
            'X-Family-Id must be a lowercase UUID.',
        )
    }
    c.set('credentials', { familyId, deviceHash })
    return next()
})

const requireOwnFamilyPath = createMiddleware((c, next) => {
    if (c.req.param('id') !== c.req.header('X-Family-Id')) {
        throw new ApiError(
            'unknown_device',
            'The family ID in the path differs from X-Family-Id.',
        )
    }
    return next()
})

/** Route options for a device that may not belong to a family yet. */
export const deviceAccess = {
    security: [{ deviceId: [] }],
    middleware: requireDevice,
}

/** Route options for a record of the caller's family. */
export const memberAccess = {
    security: [{ deviceId: [], familyId: [] }],
    middleware: requireCredentials,
}

/** Route options for a path under `/families/{id}`. */
export const familyAccess = {
    security: memberAccess.security,
    middleware: [requireCredentials, requireOwnFamilyPath] as [
        typeof requireCredentials,
        typeof requireOwnFamilyPath,
    ],
}

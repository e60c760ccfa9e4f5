import { hash } from 'node:crypto'
import type { Context } from 'hono'
import { defineMiddleware } from 'hono/handler'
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

const requireDevice = defineMiddleware<{ Variables: { deviceHash: string } }>(
    (c, next) => {
        c.set('deviceHash', parseDeviceHash(c.req.header('Authorization')))
        return next()
    },
)

function parseCredentials(c: Context): Credentials {
    const deviceHash = parseDeviceHash(c.req.header('Authorization'))
    const familyId = c.req.header('X-Family-Id') ?? ''
    if (!UUID_PATTERN.test(familyId)) {
        throw new ApiError(
            'unknown_device',
            'X-Family-Id must be a lowercase UUID.',
        )
    }
    return { familyId, deviceHash }
}

export function parsePathCredentials(c: Context) {
    const credentials = parseCredentials(c)
    if (c.req.param('id') !== credentials.familyId) {
        throw new ApiError(
            'unknown_device',
            'The family ID in the path differs from X-Family-Id.',
        )
    }
    return credentials
}

interface MemberEnv {
    Variables: { credentials: Credentials }
}

const requireCredentials = defineMiddleware<MemberEnv>((c, next) => {
    c.set('credentials', parseCredentials(c))
    return next()
})

const requirePathCredentials = defineMiddleware<MemberEnv>((c, next) => {
    c.set('credentials', parsePathCredentials(c))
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

const familyIdParameter = {
    name: 'id',
    in: 'path',
    required: true,
    description: 'Must equal X-Family-Id.',
    schema: { type: 'string' },
} as const

/** Route options for a path under `/families/{id}`. */
export const familyAccess = {
    security: memberAccess.security,
    parameters: [familyIdParameter],
    middleware: requirePathCredentials,
}

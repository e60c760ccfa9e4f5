import { z } from '@hono/zod-openapi'

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/

// Lowercase only: PostgreSQL would return an uppercase ID as a different string.
export const idSchema = z
    .string()
    .regex(UUID_PATTERN, 'Expected a lowercase UUID')

function isSupportedYear(isoText: string) {
    return isoText >= '1900' && isoText < '2200'
}

const YEAR_MESSAGE = 'Expected a year from 1900 to 2199'

export const dateSchema = z.iso.date().refine(isSupportedYear, YEAR_MESSAGE)

/** Parses to the form of `Date.toISOString()`, so values compare as strings. */
export const datetimeSchema = z.iso
    .datetime({ abort: true })
    .refine(isSupportedYear, YEAR_MESSAGE)
    .overwrite((isoText) => new Date(isoText).toISOString())

// PostgreSQL cannot store U+0000 in a text column.
export const textSchema = z
    .string()
    .refine((text) => !text.includes('\0'), 'Must not contain U+0000')

export const nameSchema = textSchema.trim().min(1).max(40)

// Constructing a DateTimeFormat costs more than the rest of a request.
const validTimeZones = new Set<string>()

function isTimeZone(timeZone: string) {
    const cacheKey = timeZone.toLowerCase()
    if (validTimeZones.has(cacheKey)) return true
    try {
        new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
    } catch (error) {
        if (error instanceof RangeError) return false
        throw error
    }
    validTimeZones.add(cacheKey)
    return true
}

export const timeZoneSchema = z
    .string()
    .regex(/^[A-Za-z0-9/_:+-]{1,64}$/, { abort: true })
    .refine(isTimeZone, 'Expected an IANA time zone')

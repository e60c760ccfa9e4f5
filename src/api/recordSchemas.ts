// Shape checks for replies and stored data. They hold no business rules, so a
// stricter rule in a later release cannot make stored data unreadable.
import * as v from 'valibot'

import type { Drive, Family, Member, SkillTick, Teen } from '../domain/records'

// JSON would store an infinite number as null.
const numberSchema = v.pipe(v.number(), v.finite())

export const familySchema: v.GenericSchema<Family> = v.object({
    id: v.string(),
    code: v.string(),
    createdAt: v.string(),
})

export const memberSchema: v.GenericSchema<Member> = v.object({
    id: v.string(),
    familyId: v.string(),
    name: v.string(),
    role: v.picklist(['adult', 'teen']),
    active: v.boolean(),
    hasDevice: v.boolean(),
    joinedAt: v.string(),
    updatedAt: v.string(),
})

export const teenSchema: v.GenericSchema<Teen> = v.object({
    id: v.string(),
    familyId: v.string(),
    name: v.string(),
    memberId: v.nullable(v.string()),
    goalType: v.nullable(v.picklist(['state', 'custom'])),
    stateCode: v.nullable(v.string()),
    stateVariantKey: v.nullable(v.string()),
    customTotalH: v.nullable(numberSchema),
    customNightH: v.nullable(numberSchema),
    customWeatherH: v.nullable(numberSchema),
    timeZone: v.string(),
    permitDate: v.nullable(v.string()),
    priorMinutes: numberSchema,
    priorNightMinutes: numberSchema,
    priorWeatherMinutes: numberSchema,
    deleted: v.boolean(),
    updatedAt: v.string(),
})

export const driveSchema: v.GenericSchema<Drive> = v.object({
    id: v.string(),
    familyId: v.string(),
    teenId: v.string(),
    supervisorId: v.string(),
    start: v.string(),
    end: v.nullable(v.string()),
    status: v.picklist(['running', 'done']),
    minutes: numberSchema,
    nightMinutes: numberSchema,
    rain: v.boolean(),
    snow: v.boolean(),
    fog: v.boolean(),
    manual: v.boolean(),
    note: v.string(),
    lat: v.nullable(numberSchema),
    lon: v.nullable(numberSchema),
    positionSource: v.picklist([
        'device',
        'most_frequent',
        'state_reference',
        'none',
    ]),
    timeZone: v.string(),
    createdBy: v.string(),
    updatedBy: v.string(),
    updatedAt: v.string(),
    deleted: v.boolean(),
})

export const skillTickSchema: v.GenericSchema<SkillTick> = v.object({
    id: v.string(),
    teenId: v.string(),
    skillKey: v.string(),
    done: v.boolean(),
    byMemberId: v.string(),
    at: v.string(),
})

import type { Member, Teen } from '../../domain/records'
import type { ActionContext } from './actionContext'

export function createMember(
    { createRecordId, getNowMs }: ActionContext,
    fields: Pick<Member, 'familyId' | 'name' | 'role' | 'hasDevice'>,
): Member {
    const now = new Date(getNowMs()).toISOString()
    return {
        id: createRecordId(),
        active: true,
        joinedAt: now,
        updatedAt: now,
        ...fields,
    }
}

export function createTeen(
    { createRecordId, getNowMs, getTimeZone }: ActionContext,
    fields: Pick<Teen, 'familyId' | 'name' | 'memberId'>,
): Teen {
    return {
        id: createRecordId(),
        goalType: null,
        stateCode: null,
        stateVariantKey: null,
        customTotalH: null,
        customNightH: null,
        customWeatherH: null,
        timeZone: getTimeZone(),
        permitDate: null,
        priorMinutes: 0,
        priorNightMinutes: 0,
        priorWeatherMinutes: 0,
        deleted: false,
        updatedAt: new Date(getNowMs()).toISOString(),
        ...fields,
    }
}

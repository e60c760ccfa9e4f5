import type { components } from '../../src/api/schema'
import {
    findMemberLimitError,
    findTeenLimitError,
} from '../../src/domain/limits'
import type { Member } from '../../src/domain/records'
import type { RecordKind, RecordTypes } from '../../src/store/recordKinds'
import { getTimestamp, isNewer } from '../../src/store/versions'
import { Refusal, type StoredFamily } from './storedFamily'

type Schemas = components['schemas']

const MAX_CLOCK_SKEW_MS = 60_000

export interface Caller {
    stored: StoredFamily
    member: Member
}

function requireParent(
    stored: StoredFamily,
    kind: RecordKind,
    id: string | null,
) {
    if (id !== null && !stored.getRecord(kind, id))
        throw new Refusal(409, 'parent_missing')
}

function saveIfNewer<Kind extends RecordKind>(
    stored: StoredFamily,
    kind: Kind,
    record: RecordTypes[Kind],
) {
    if (Date.parse(getTimestamp(record)) - Date.now() > MAX_CLOCK_SKEW_MS) {
        throw new Refusal(409, 'clock_skew')
    }
    const previous = stored.getRecord(kind, record.id)
    return previous && !isNewer(record, previous)
        ? previous
        : stored.saveRecord(kind, record)
}

export function putMember(
    { stored }: Caller,
    id: string,
    input: Schemas['MemberInput'],
) {
    const previous = stored.getRecord('members', id)
    if (
        !previous &&
        input.active &&
        findMemberLimitError(stored.listRecords('members'))
    ) {
        throw new Refusal(409, 'member_limit')
    }
    const member = previous ?? {
        ...input,
        id,
        familyId: stored.family.id,
        hasDevice: false,
    }
    return saveIfNewer(stored, 'members', {
        ...member,
        name: input.name,
        updatedAt: input.updatedAt,
    })
}

export function putTeen({ stored }: Caller, input: Schemas['TeenInput']) {
    requireParent(stored, 'members', input.memberId)
    const otherTeens = stored
        .listRecords('teens')
        .filter(({ id }) => id !== input.id)
    if (!input.deleted && findTeenLimitError(otherTeens))
        throw new Refusal(409, 'teen_limit')
    return saveIfNewer(stored, 'teens', {
        ...input,
        familyId: stored.family.id,
    })
}

export function putDrive(
    { stored, member }: Caller,
    input: Schemas['DriveInput'],
) {
    requireParent(stored, 'teens', input.teenId)
    requireParent(stored, 'members', input.supervisorId)
    if (stored.getRecord('members', input.supervisorId)?.role === 'teen') {
        throw new Refusal(400, 'supervisor_not_adult')
    }
    return saveIfNewer(stored, 'drives', {
        ...input,
        familyId: stored.family.id,
        createdBy: stored.getRecord('drives', input.id)?.createdBy ?? member.id,
        updatedBy: member.id,
    })
}

export function putSkillTick(
    { stored }: Caller,
    input: Schemas['SkillTickInput'],
) {
    requireParent(stored, 'teens', input.teenId)
    requireParent(stored, 'members', input.byMemberId)
    return saveIfNewer(stored, 'skillTicks', input)
}

import type { Membership } from '../../src/api/apiClient'
import type { components } from '../../src/api/schema'
import { findMemberLimitError } from '../../src/domain/limits'
import type { Member } from '../../src/domain/records'
import { isSameName } from '../../src/domain/textInput'
import type { Caller } from './recordRoutes'
import { Refusal, type StoredFamily } from './storedFamily'

type JoinInput = Omit<components['schemas']['JoinFamilyInput'], 'code'>

export function findDeviceMember(stored: StoredFamily, deviceId: string) {
    return stored.getRecord(
        'members',
        stored.memberIdsByDeviceId.get(deviceId) ?? '',
    )
}

export function addDevice(
    stored: StoredFamily,
    deviceId: string,
    input: JoinInput,
): Membership {
    const { family, memberIdsByDeviceId } = stored
    const deviceMember = findDeviceMember(stored, deviceId)
    if (deviceMember?.active) return { family, member: deviceMember }

    const { memberId, name, role } = input
    const members = stored.listRecords('members')
    const matchingMembers = members.filter(
        (other) => other.role === role && isSameName(other.name, name),
    )
    const matchingMember =
        matchingMembers.find((other) => other.active) ?? matchingMembers[0]
    if (matchingMember?.active && !input.replacesExistingMember)
        throw new Refusal(409, 'member_exists')
    if (!matchingMember?.active && findMemberLimitError(members))
        throw new Refusal(409, 'member_limit')

    const now = new Date().toISOString()
    const isIdTaken = stored.getRecord('members', memberId) !== undefined
    const id = isIdTaken
        ? String(members.length).padStart(8, '0') + memberId.slice(8)
        : memberId
    const member: Member = {
        ...(matchingMember ?? {
            id,
            familyId: family.id,
            name,
            role,
            updatedAt: now,
        }),
        active: true,
        hasDevice: true,
        joinedAt: now,
    }
    for (const [otherDeviceId, otherMemberId] of memberIdsByDeviceId) {
        if (otherMemberId === member.id)
            memberIdsByDeviceId.delete(otherDeviceId)
    }
    memberIdsByDeviceId.set(deviceId, member.id)
    return { family, member: stored.saveRecord('members', member) }
}

export function requireAdult({ member }: Caller) {
    if (member.role !== 'adult') throw new Refusal(403, 'adults_only')
}

export function hasOtherAdultWithDevice({ stored, member }: Caller) {
    return stored
        .listRecords('members')
        .some(
            (other) =>
                other.id !== member.id &&
                other.role === 'adult' &&
                other.hasDevice,
        )
}

function deactivateMember(stored: StoredFamily, member: Member) {
    stored.saveRecord('members', { ...member, active: false, hasDevice: false })
}

export function leaveFamily(caller: Caller) {
    const { stored, member } = caller
    if (!member.active) return
    const hasTeen =
        stored.listRecords('teens').some((teen) => !teen.deleted) ||
        stored
            .listRecords('members')
            .some((other) => other.role === 'teen' && other.active)
    if (
        member.role === 'adult' &&
        hasTeen &&
        !hasOtherAdultWithDevice(caller)
    ) {
        throw new Refusal(409, 'last_adult')
    }
    deactivateMember(stored, member)
}

export function replaceCode(caller: Caller, code: string) {
    requireAdult(caller)
    caller.stored.family = { ...caller.stored.family, code }
    caller.stored.advanceRevision()
    return caller.stored.family
}

export function removeMember(caller: Caller, memberId: string, code: string) {
    requireAdult(caller)
    if (memberId === caller.member.id)
        throw new Refusal(400, 'cannot_remove_self')
    const member = caller.stored.getRecord('members', memberId)
    if (!member) throw new Refusal(404, 'member_not_found')
    if (!member.active) return caller.stored.family
    deactivateMember(caller.stored, member)
    return replaceCode(caller, code)
}

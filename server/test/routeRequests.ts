import {
    buildDrive,
    buildMember,
    buildSkillTick,
    buildTeen,
    NEWER_TIME,
} from './builders.ts'
import type { TestPhone } from './testPhone.ts'

/** A valid request to `owner`'s family for each route that needs membership. */
export function buildMemberRequests(owner: TestPhone) {
    const familyPath = `/families/${owner.familyId}`
    const member = buildMember()
    const teen = buildTeen({ id: owner.teenId, updatedAt: NEWER_TIME })
    const drive = buildDrive(owner)
    const tick = buildSkillTick(owner)
    return {
        getChanges: ['GET', `${familyPath}/changes`],
        leaveFamily: ['POST', `${familyPath}/leave`],
        replaceFamilyCode: ['POST', `${familyPath}/code`],
        deleteFamily: ['DELETE', familyPath],
        putMember: ['PUT', `/members/${member.id}`, member],
        removeMember: ['DELETE', `/members/${owner.memberId}`],
        postTeen: ['POST', '/teens', teen],
        putTeen: ['PUT', `/teens/${teen.id}`, teen],
        putDrive: ['PUT', `/drives/${drive.id}`, drive],
        putSkillTick: ['PUT', `/skillticks/${tick.id}`, tick],
    }
}

import { isSameName } from '../domain/textInput'
import type { Drive, Member, Teen } from '../domain/records'
import { describeError } from './errorMessages'
import type { RecordKind } from './recordKinds'
import { getRecord } from './recordUpdates'
import type { AppState, DriveBreak, Session } from './state'

const NO_DRIVES: readonly Drive[] = []

export function requireSession(state: AppState): Session {
    if (!state.session) throw new Error('This action requires a family')
    return state.session
}

export function selectOwnMember(state: AppState): Member | undefined {
    return state.session
        ? getRecord(state, 'members', state.session.memberId)
        : undefined
}

export function selectActiveAdults(state: AppState): readonly Member[] {
    return state.lists.members.filter(
        (member) => member.active && member.role === 'adult',
    )
}

export function selectTeens(state: AppState): readonly Teen[] {
    return state.lists.teens.filter((teen) => !teen.deleted)
}

export function selectOwnTeen(state: AppState): Teen | undefined {
    if (!state.session) return undefined
    const { memberId } = state.session
    return selectTeens(state).find((teen) => teen.memberId === memberId)
}

export function selectSelectedTeen(state: AppState): Teen | undefined {
    const teens = selectTeens(state)
    return (
        teens.find((teen) => teen.id === state.settings.selectedTeenId) ??
        selectOwnTeen(state) ??
        teens[0]
    )
}

/** The teens whose log could be this phone's member's; empty for an adult or a linked teen. */
export function selectLinkableTeens(state: AppState): readonly Teen[] {
    if (selectOwnMember(state)?.role !== 'teen' || selectOwnTeen(state))
        return []
    return selectTeens(state).filter(
        ({ memberId }) =>
            memberId === null || !getRecord(state, 'members', memberId)?.active,
    )
}

/** The one linkable teen with the name of this phone's member. */
export function selectTeenToLink(state: AppState): Teen | undefined {
    const ownName = selectOwnMember(state)?.name ?? ''
    const matchingTeens = selectLinkableTeens(state).filter((teen) =>
        isSameName(teen.name, ownName),
    )
    return matchingTeens.length === 1 ? matchingTeens[0] : undefined
}

export function selectDrives(
    state: AppState,
    teenId: string,
): readonly Drive[] {
    return state.lists.drivesByTeenId.get(teenId) ?? NO_DRIVES
}

function isTeenPresent(state: AppState, teenId: string): boolean {
    return getRecord(state, 'teens', teenId)?.deleted === false
}

export function selectRunningDrives(state: AppState): readonly Drive[] {
    return state.lists.runningDrives.filter((drive) =>
        isTeenPresent(state, drive.teenId),
    )
}

export function selectDeletedDrives(state: AppState): readonly Drive[] {
    return state.lists.deletedDrives.filter((drive) =>
        isTeenPresent(state, drive.teenId),
    )
}

export function selectRunningDrive(
    state: AppState,
    teenId: string,
): Drive | undefined {
    return state.lists.runningDrives.find((drive) => drive.teenId === teenId)
}

/** The drives that another drive of this teen must not overlap. */
export function selectOccupyingDrives(
    state: AppState,
    teenId: string,
): readonly Drive[] {
    return selectDrives(state, teenId).concat(
        state.lists.runningDrives.filter((drive) => drive.teenId === teenId),
    )
}

export function selectDriveBreak(state: AppState): DriveBreak | null {
    const { driveBreak } = state.settings
    if (!driveBreak || !isTeenPresent(state, driveBreak.teenId)) return null
    return getRecord(state, 'drives', driveBreak.nextDriveId)
        ? null
        : driveBreak
}

/** The saved drives that precede `driveId` in its trip, oldest first. */
export function selectEarlierTripDrives(
    state: AppState,
    driveId: string,
): readonly Drive[] {
    const { driveBreak } = state.settings
    if (driveBreak?.nextDriveId !== driveId) return NO_DRIVES
    return driveBreak.driveIds
        .flatMap((id) => getRecord(state, 'drives', id) ?? [])
        .filter((drive) => !drive.deleted)
}

export function selectNewlyJoinedMembers(state: AppState): readonly Member[] {
    const ownMember = selectOwnMember(state)
    if (!ownMember) return []
    return state.lists.members.filter(
        (member) =>
            member.hasDevice &&
            member.joinedAt > ownMember.joinedAt &&
            member.joinedAt > (state.settings.acknowledgedJoinedAt ?? ''),
    )
}

export type SyncStatus =
    { type: 'synced' | 'pending' } | { type: 'refused'; reason: string }

export function selectSyncStatus(
    state: AppState,
    kind: RecordKind,
    id: string,
): SyncStatus {
    const entry = state.outbox[kind].get(id)
    if (entry?.status === 'refused') {
        return {
            type: 'refused',
            reason: describeError(entry.refusalCode ?? ''),
        }
    }
    return { type: entry?.status === 'pending' ? 'pending' : 'synced' }
}

// What screens read. Each hook renders its component only when its result
// changes. To change something, call `useActions` from context/StoreProvider.
import { useShallow } from 'zustand/react/shallow'

import type { Drive, Member, SkillTick, Teen } from '../domain/records'
import { describeError } from './errorMessages'
import type { RecordKind } from './recordKinds'
import { getRecord } from './recordUpdates'
import * as selectors from './selectors'
import type { AppState, DriveBreak, Settings } from './state'
import { useAppState, useConnectionState } from './StoreContext'
import { listUnsentRecords, type UnsentRecord } from './unsentRecords'

/** After `failed`, the `loadState` action tries again. */
export function useLoadStatus(): AppState['loadStatus'] {
    return useAppState((state) => state.loadStatus)
}

/** True while changes exist only in memory. The `retryWrite` action tries again. */
export function useHasWriteFailed(): boolean {
    return useAppState((state) => state.hasWriteFailed)
}

export function useSetting<Name extends keyof Settings>(
    name: Name,
): Settings[Name] {
    return useAppState((state) => state.settings[name])
}

export function useHasFamily(): boolean {
    return useAppState((state) => state.session !== null)
}

/** Null until the server has created the family. */
export function useFamilyCode(): string | null {
    return useAppState((state) => state.session?.code ?? null)
}

/** Why the code is late although the server is reachable, or null. */
export function useFamilyCodeError(): string | null {
    const code = useConnectionState((state) => state.creationErrorCode)
    return code === null ? null : describeError(code)
}

/** The member who uses this phone; undefined without a family. */
export function useOwnMember(): Member | undefined {
    return useAppState(selectors.selectOwnMember)
}

/** Every member in order of joining, including those who left: drives still name them. */
export function useMembers(): readonly Member[] {
    return useAppState((state) => state.lists.members)
}

/** The members who can supervise, with or without a phone. */
export function useActiveAdults(): readonly Member[] {
    return useAppState(useShallow(selectors.selectActiveAdults))
}

/** The members who joined on a phone since the last `acknowledgeJoins` action. */
export function useNewlyJoinedMembers(): readonly Member[] {
    return useAppState(useShallow(selectors.selectNewlyJoinedMembers))
}

/** The teens that are not removed, by name. */
export function useTeens(): readonly Teen[] {
    return useAppState(useShallow(selectors.selectTeens))
}

export function useDeletedTeens(): readonly Teen[] {
    return useAppState(
        useShallow((state) => state.lists.teens.filter((teen) => teen.deleted)),
    )
}

/** Also returns a removed teen. */
export function useTeen(teenId: string): Teen | undefined {
    return useAppState((state) => getRecord(state, 'teens', teenId))
}

/** The chosen teen, else the member's own, else the first; undefined when there is none. */
export function useSelectedTeen(): Teen | undefined {
    return useAppState(selectors.selectSelectedTeen)
}

/** The logs to offer a teen member who has none linked. A name match links by itself. */
export function useLinkableTeens(): readonly Teen[] {
    return useAppState(useShallow(selectors.selectLinkableTeens))
}

/** A teen's ended drives that are not deleted, newest first. */
export function useDrives(teenId: string): readonly Drive[] {
    return useAppState((state) => selectors.selectDrives(state, teenId))
}

/** `useDrives` for all teens. A teen without drives has no entry. */
export function useDrivesByTeenId(): ReadonlyMap<string, readonly Drive[]> {
    return useAppState((state) => state.lists.drivesByTeenId)
}

/** A teen's ended and running drives, for the overlap check of `evaluateDriveForm`. */
export function useOccupyingDrives(teenId: string): readonly Drive[] {
    return useAppState(
        useShallow((state) => selectors.selectOccupyingDrives(state, teenId)),
    )
}

/** Also returns a deleted drive. A discarded one is deleted with status `running`. */
export function useDrive(driveId: string): Drive | undefined {
    return useAppState((state) => getRecord(state, 'drives', driveId))
}

/** The drives that can be restored, latest deletion first. */
export function useDeletedDrives(): readonly Drive[] {
    return useAppState(useShallow(selectors.selectDeletedDrives))
}

/** The whole family's running drives, newest first. */
export function useRunningDrives(): readonly Drive[] {
    return useAppState(useShallow(selectors.selectRunningDrives))
}

/** This phone's break, from Pause until Resume or Finish. */
export function useDriveBreak(): DriveBreak | null {
    return useAppState(selectors.selectDriveBreak)
}

/** The drives saved before this one in its trip, oldest first. During a break, pass `nextDriveId`. */
export function useEarlierTripDrives(driveId: string): readonly Drive[] {
    return useAppState(
        useShallow((state) =>
            selectors.selectEarlierTripDrives(state, driveId),
        ),
    )
}

/** The minutes of `useEarlierTripDrives`. */
export function useEarlierTripMinutes(driveId: string): number {
    return useEarlierTripDrives(driveId).reduce(
        (sum, drive) => sum + drive.minutes,
        0,
    )
}

/** A teen's ticks, including those with `done: false`. */
export function useSkillTicks(teenId: string): readonly SkillTick[] {
    return useAppState(
        useShallow((state) =>
            state.lists.skillTicks.filter((tick) => tick.teenId === teenId),
        ),
    )
}

/** `pending` is shown as "Not synced". The `retryRecord` action sends a refused record again. */
export function useSyncStatus(
    kind: RecordKind,
    id: string,
): selectors.SyncStatus {
    return useAppState(
        useShallow((state) => selectors.selectSyncStatus(state, kind, id)),
    )
}

/** The pending and refused records. */
export function useUnsentRecords(): readonly UnsentRecord[] {
    return listUnsentRecords(useAppState((state) => state.outbox))
}

export function useIsOffline(): boolean {
    return useConnectionState((state) => state.isOffline)
}

/** Changes with every poll, so call it in the smallest component that shows it. */
export function useLastSyncedAtMs(): number | null {
    const storedMs = useAppState(
        (state) => state.session?.lastSyncedAtMs ?? null,
    )
    return useConnectionState((state) => state.lastSyncedAtMs) ?? storedMs
}

/** True from a join until the family's records have arrived. */
export function useIsFirstSyncPending(): boolean {
    return useAppState((state) => state.session?.isFirstSyncPending ?? false)
}

/** True when the server no longer accepts this phone. Its copy stays readable. */
export function useHasAccessEnded(): boolean {
    const isLeaving = useConnectionState((state) => state.isLeaving)
    const hasAccessEnded = useAppState(
        (state) => state.session?.hasAccessEnded ?? false,
    )
    return hasAccessEnded && !isLeaving
}

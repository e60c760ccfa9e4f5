import type { Membership } from '../api/apiClient'
import type { Role } from '../domain/records'
import { createFailure, type ActionResult } from '../store/actionResult'
import { resetFamilySettings } from '../store/actions/familyActions'
import type { Store } from '../store/createStore'
import { describeError } from '../store/errorMessages'
import { createUnconfirmedState, getRecord } from '../store/recordUpdates'
import { createSession } from '../store/state'
import { toActionFailure, type ServerFailureCode } from './actionFailures'
import { createApi, type SyncContext } from './syncContext'

export interface JoinInput {
    /** The result of `parseFamilyCode`. */
    code: string
    /** The result of `parseName`. */
    name: string
    role: Role
    /** The answer "Yes" to "Are you Dana?", which follows `member_exists`. */
    replacesExistingMember?: boolean
}

const JOIN_CODES = [
    'code_not_found',
    'member_exists',
    'member_limit',
    'too_many_joins',
    'different_family',
] as const

/** After `different_family`, joining takes the `eraseCopy` action first. */
export type JoinResult = ActionResult<
    (typeof JOIN_CODES)[number] | ServerFailureCode
>

function applyMembership(
    store: Store,
    { family, member }: Membership,
    copyId: string,
) {
    const state = store.getState()
    const isMemberKnown = getRecord(state, 'members', member.id) !== undefined
    store.commitChange({
        session: createSession({
            copyId,
            familyId: family.id,
            isFirstSyncPending: true,
            // A phone that joins again keeps its copy, with its unsent records.
            ...state.session,
            memberId: member.id,
            code: family.code,
            hasAccessEnded: false,
        }),
        settings: state.session ? undefined : resetFamilySettings(state),
        records: {
            members: isMemberKnown
                ? []
                : [createUnconfirmedState(member, 'acknowledged')],
        },
    })
}

export async function joinFamily(
    context: SyncContext & { createRecordId: () => string },
    input: JoinInput,
): Promise<JoinResult> {
    const { store, createRecordId } = context
    // The server knows a repeated join by its device ID, so that must outlast a kill.
    await store.flushWrites()
    const result = await createApi(context).joinFamily({
        ...input,
        // After a restore from a backup, the server may have lost the member that drives name.
        memberId: store.getState().session?.memberId ?? createRecordId(),
        expectedFamilyId: store.getState().session?.familyId,
    })
    if (!result.isOk) return toActionFailure(result, JOIN_CODES)

    // A family can have been created on this phone during the request.
    const { session } = store.getState()
    if (session && session.familyId !== result.data.family.id) {
        return createFailure(
            'different_family',
            describeError('different_family'),
        )
    }
    applyMembership(store, result.data, createRecordId())
    return { isOk: true }
}

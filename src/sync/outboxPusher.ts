import { findNextItem } from './outboxOrder'
import { pushFamily, pushRecord, type PushOutcome } from './pushRecord'
import type { SyncContext } from './syncContext'

// Past this, the server is more likely at fault than the records.
const MAX_FAILURES_PER_PASS = 3
const FAMILY_KEY = 'family'

/** Pushes the family, then its pending records, one request at a time. */
export function createOutboxPusher(context: SyncContext) {
    const { store } = context
    const failureCounts = new Map<string, number>()
    let activePass: Promise<PushOutcome> | null = null

    /** The next request that has not failed in this pass, or null when there is none. */
    function findNextPush(failedKeys: ReadonlySet<string>) {
        const state = store.getState()
        const { session } = state
        if (!session || session.hasAccessEnded) return null
        if (session.code === null) {
            if (failedKeys.has(FAMILY_KEY)) return null
            return { key: FAMILY_KEY, send: () => pushFamily(context, session) }
        }
        const item = findNextItem(state, failureCounts, failedKeys)
        if (!item) return null
        return { key: item.key, send: () => pushRecord(context, session, item) }
    }

    async function runPass(): Promise<PushOutcome> {
        const failedKeys = new Set<string>()
        let passOutcome: PushOutcome = 'settled'
        try {
            // Lets the caller assign `activePass`, and the action that queued a record finish.
            await Promise.resolve()
            while (failedKeys.size < MAX_FAILURES_PER_PASS) {
                const push = findNextPush(failedKeys)
                if (!push) break
                const outcome = await push.send()
                if (outcome === 'settled') {
                    failureCounts.delete(push.key)
                    continue
                }
                passOutcome = outcome
                failedKeys.add(push.key)
                failureCounts.set(
                    push.key,
                    (failureCounts.get(push.key) ?? 0) + 1,
                )
            }
        } finally {
            activePass = null
        }
        return store.getState().session?.hasAccessEnded
            ? 'access_ended'
            : passOutcome
    }

    return {
        /**
         * Resolves to `settled` when nothing is left that a retry could send. Joins the pass
         * that is under way, which also sends the records queued since it began.
         */
        pushOutbox: (): Promise<PushOutcome> => (activePass ??= runPass()),
        isPushing: () => activePass !== null,
    }
}

export type OutboxPusher = ReturnType<typeof createOutboxPusher>

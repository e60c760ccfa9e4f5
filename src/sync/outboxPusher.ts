import { findNextItem } from './outboxOrder'
import { pushFamily, pushRecord, type PushOutcome } from './pushRecord'
import type { SyncContext } from './syncContext'

// Past this, the server is more likely at fault than the records.
const MAX_FAILURES_PER_PASS = 3

/** Pushes the family, then its pending records, one request at a time. */
export function createOutboxPusher(context: SyncContext) {
    const { store } = context
    const failureCounts = new Map<string, number>()
    let activePass: Promise<PushOutcome> | null = null

    /** Returns null when there is nothing to send. Adds what fails to `failedKeys`. */
    function pushNext(failedKeys: Set<string>): Promise<PushOutcome> | null {
        const state = store.getState()
        const { session } = state
        if (!session || session.hasAccessEnded) return null
        if (session.code === null) {
            return failedKeys.has('family')
                ? null
                : trackFailure(
                      'family',
                      pushFamily(context, session),
                      failedKeys,
                  )
        }
        const item = findNextItem(state, failureCounts, failedKeys)
        return item
            ? trackFailure(
                  item.key,
                  pushRecord(context, session, item),
                  failedKeys,
              )
            : null
    }

    async function trackFailure(
        key: string,
        push: Promise<PushOutcome>,
        failedKeys: Set<string>,
    ) {
        const outcome = await push
        if (outcome === 'settled') {
            failureCounts.delete(key)
        } else {
            failedKeys.add(key)
            failureCounts.set(key, (failureCounts.get(key) ?? 0) + 1)
        }
        return outcome
    }

    async function runPass(): Promise<PushOutcome> {
        const failedKeys = new Set<string>()
        let passOutcome: PushOutcome = 'settled'
        try {
            // Lets the caller assign `activePass`, and the action that queued a record finish.
            await Promise.resolve()
            while (failedKeys.size < MAX_FAILURES_PER_PASS) {
                const push = pushNext(failedKeys)
                if (!push) break
                const outcome = await push
                if (outcome !== 'settled') passOutcome = outcome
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

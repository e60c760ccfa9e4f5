import { CancelledError, QueryClient } from '@tanstack/react-query'

const FIRST_RETRY_DELAY_MS = 500
// An idle phone asks every 5 seconds, so a longer delay would spare the server little.
const MAX_RETRY_DELAY_MS = 10_000

class AttemptFailedError extends Error {}

function getRetryDelayMs(failureCount: number): number {
    const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** failureCount,
        MAX_RETRY_DELAY_MS,
    )
    return delayMs * (0.5 + Math.random() / 2)
}

/** `repeat` starts the next attempt at once, and `retry` after a growing delay. */
export type NextStep = 'finish' | 'repeat' | 'retry'

/** Runs `runAttempt` as a React Query query, which supplies backoff and cancellation. */
export function createRetryingTask(
    runAttempt: (signal: AbortSignal) => Promise<NextStep>,
    reportError: (error: unknown) => void,
) {
    const queryClient = new QueryClient()

    async function runQuery({ signal }: { signal: AbortSignal }) {
        const nextStep = await runAttempt(signal)
        if (nextStep === 'retry') throw new AttemptFailedError()
        if (nextStep === 'repeat' && !signal.aborted) restart()
        return null
    }

    /** Does nothing while an attempt is running or waiting for its retry. */
    function start() {
        queryClient
            .query({
                queryKey: ['task'],
                queryFn: runQuery,
                // A server on the local network is reachable without internet.
                networkMode: 'always',
                gcTime: Infinity,
                retryDelay: getRetryDelayMs,
                retry: (failureCount, error) => {
                    if (
                        failureCount === 0 &&
                        !(error instanceof AttemptFailedError)
                    ) {
                        reportError(error)
                    }
                    return true
                },
            })
            .catch((error: unknown) => {
                if (!(error instanceof CancelledError)) reportError(error)
            })
    }

    function stop() {
        queryClient.clear()
    }

    function restart() {
        stop()
        start()
    }

    return { start, stop, restart }
}

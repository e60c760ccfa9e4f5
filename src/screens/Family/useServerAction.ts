import { useState } from 'react'

import type { ActionResult } from '../../store/actionResult'

/** The progress of an action that needs the server, for the dialog that confirms it. */
export function useServerAction() {
    const [isPending, setIsPending] = useState(false)
    const [error, setError] = useState<string | null>(null)

    async function runAction<Result extends ActionResult<string>>(
        action: () => Promise<Result>,
    ): Promise<Result> {
        setIsPending(true)
        setError(null)
        const result = await action()
        setIsPending(false)
        if (!result.isOk) setError(result.message)
        return result
    }

    return { isPending, error, runAction }
}

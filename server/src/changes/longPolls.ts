/** One waiting request. It holds a timer, and no database connection. */
class LongPoll {
    #isWoken = false
    #isEnded = false
    #resolveWait?: () => void

    wake() {
        this.#isWoken = true
        this.#resolveWait?.()
    }

    end() {
        this.#isEnded = true
        this.#resolveWait?.()
    }

    /** True if the family may have changed since the last call; false at the end. */
    async waitForChange() {
        if (!this.#isWoken && !this.#isEnded) {
            await new Promise<void>((resolve) => {
                this.#resolveWait = resolve
            })
        }
        this.#isWoken = false
        return !this.#isEnded
    }
}

interface PollOptions {
    familyId: string
    timeoutMs: number
    signal: AbortSignal
}

/** The requests of this process that wait for a change, by family. */
export class LongPolls {
    readonly #pollsByFamilyId = new Map<string, Set<LongPoll>>()
    #isClosed = false

    get openCount() {
        return this.#listPolls().length
    }

    /**
     * Calls `read` now and after each wake, until it finds a change, the
     * timeout passes, the client disconnects or the server shuts down.
     */
    async readUntilChanged<Result>(
        { familyId, timeoutMs, signal }: PollOptions,
        read: () => Promise<Result>,
        isChanged: (result: Result) => boolean,
    ) {
        // Registered before the first read, so no change falls between the two.
        const poll = new LongPoll()
        const familyPolls = this.#pollsByFamilyId.get(familyId) ?? new Set()
        this.#pollsByFamilyId.set(familyId, familyPolls.add(poll))

        const endPoll = () => {
            poll.end()
        }
        const timer = setTimeout(endPoll, timeoutMs)
        signal.addEventListener('abort', endPoll)
        if (this.#isClosed || signal.aborted) endPoll()

        try {
            let result = await read()
            while (!isChanged(result) && (await poll.waitForChange())) {
                result = await read()
            }
            return result
        } finally {
            clearTimeout(timer)
            familyPolls.delete(poll)
            if (familyPolls.size === 0) this.#pollsByFamilyId.delete(familyId)
        }
    }

    wakeFamily(familyId: string) {
        for (const poll of this.#pollsByFamilyId.get(familyId) ?? [])
            poll.wake()
    }

    wakeAll() {
        for (const poll of this.#listPolls()) poll.wake()
    }

    /** Ends every poll, present and future, as if its timeout had passed. */
    close() {
        this.#isClosed = true
        for (const poll of this.#listPolls()) poll.end()
    }

    #listPolls() {
        return [...this.#pollsByFamilyId.values()].flatMap((polls) => [
            ...polls,
        ])
    }
}

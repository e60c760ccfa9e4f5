export type Fetch = (request: Request) => Promise<Response>

/** Puts a delay and a failure switch in front of `target`. Give a phone its own to take it offline alone. */
export function createNetworkLink(target: Fetch) {
    let delayMs = 0
    let isFailing = false
    const openRequests = new Set<() => void>()

    async function forwardRequest(request: Request) {
        if (delayMs > 0)
            await new Promise((resolve) => setTimeout(resolve, delayMs))
        return target(request)
    }

    return {
        fetch: (request: Request) =>
            new Promise<Response>((resolve, reject) => {
                const failRequest = () => {
                    reject(new TypeError('Network request failed'))
                }
                if (isFailing) {
                    failRequest()
                    return
                }
                openRequests.add(failRequest)
                request.signal.addEventListener('abort', failRequest)
                forwardRequest(request)
                    .finally(() => openRequests.delete(failRequest))
                    .then(resolve, reject)
            }),
        setDelayMs: (value: number) => {
            delayMs = value
        },
        /** While true, open and new requests fail as with no network. */
        setIsFailing: (value: boolean) => {
            isFailing = value
            if (!isFailing) return
            for (const failRequest of openRequests) failRequest()
        },
    }
}

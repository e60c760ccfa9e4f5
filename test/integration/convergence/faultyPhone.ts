import { createMemoryStorage } from '../../memoryStorage'
import { openTestClient } from '../../testClient'

export class SimulatedFault extends Error {}

/** A phone whose clock, network and storage a schedule controls. `client` changes at each kill. */
export async function openFaultyPhone(serverFetch) {
    const disk = createMemoryStorage()
    const phone = {
        client: null,
        isOffline: false,
        clockErrorMs: 0,
        /** Storage accepts this many more entries. */
        remainingEntryCount: Infinity,
        /** Replaces the request that is this many requests away, once. */
        nextFault: null as {
            skipCount: number
            send: (send: () => Promise<Response>) => Promise<Response>
        } | null,
        /** For each record, the last version that storage held as pending. */
        queuedVersions: new Map(),
        errors: [],

        /** Drops everything that is only in memory and opens the app again. */
        async kill() {
            await phone.client?.store.flushWrites()
            phone.remainingEntryCount = Infinity
            phone.client = await openTestClient({
                fetch,
                storage: { ...disk, multiSet },
                getNowMs: () => Date.now() + phone.clockErrorMs,
                reportError: (error) => {
                    if (!(error instanceof SimulatedFault))
                        phone.errors.push(error)
                },
            })
        },
    }

    async function multiSet(entries) {
        for (const [key, text] of entries) {
            if (phone.remainingEntryCount <= 0) throw new SimulatedFault()
            phone.remainingEntryCount -= 1
            disk.entries.set(key, text)
            const entry = JSON.parse(text)?.outboxEntry
            if (entry?.status === 'pending')
                phone.queuedVersions.set(entry.record.id, entry.record)
        }
    }

    async function fetch(request) {
        if (phone.isOffline) throw new SimulatedFault()
        const fault = phone.nextFault
        if (!fault || fault.skipCount-- > 0) return serverFetch(request)
        phone.nextFault = null
        return fault.send(() => serverFetch(request))
    }

    await phone.kill()
    return phone
}

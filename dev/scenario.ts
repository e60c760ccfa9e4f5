import type { Services } from '../src/services/types'
import { createMemoryStorage } from '../test/memoryStorage'
import { createMemoryServer } from './server/memoryServer'
import {
    createPhoneEntries,
    type FamilySeed,
    type PhoneSeed,
} from './server/seeds'
import type { BrowserServicesOptions } from './standIns/browserServices'

/** One phone and an in-memory server, as plain data. Nothing outlives a reload. */
export interface Scenario extends BrowserServicesOptions {
    /** The phone's stored data. Without it, the app is freshly installed. */
    seed?: PhoneSeed
    /** The server's data, where it differs from the phone's. */
    serverSeed?: FamilySeed
    isOffline?: boolean
    serverDelayMs?: number
    /** Answers every request with this API error, such as a rate limit. */
    serverError?: { status: number; code: string }
    storageFault?: 'read' | 'write' | 'hang'
}

function createErrorFetch({ status, code }: { status: number; code: string }) {
    return () =>
        Promise.resolve(Response.json({ code, message: code }, { status }))
}

export function createScenarioBackend(scenario: Scenario) {
    const { seed, serverSeed = seed, serverError } = scenario

    const server = createMemoryServer()
    if (serverSeed) server.seedFamily(serverSeed)
    server.setIsFailing(scenario.isOffline ?? false)
    server.setDelayMs(scenario.serverDelayMs ?? 0)

    const storage = createMemoryStorage(seed ? createPhoneEntries(seed) : [])
    storage.isReadFailing = scenario.storageFault === 'read'
    storage.isWriteFailing = scenario.storageFault === 'write'
    if (scenario.storageFault === 'hang')
        storage.getAllKeys = () => new Promise(() => undefined)

    const services = {
        storage,
        fetch: serverError ? createErrorFetch(serverError) : server.fetch,
    } satisfies Partial<Services>
    return { server, storage, services }
}

import { buildDrive, FAMILY_ID, MEMBER_ID, TEEN_ID } from '../../test/builders'
import { createTestFamily, LEE_ID, openTestClient } from '../../test/testClient'
import { createMemoryServer } from '../../dev/server/memoryServer'

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-10T15:00-05:00') })
})

afterEach(() => {
    jest.useRealTimers()
})

async function startSync(phonePromise) {
    const phone = await phonePromise
    phone.scheduler.start()
    await jest.advanceTimersByTimeAsync(0)
    return phone
}

/** Dana's syncing phone, with the requests that it makes from now on. */
async function startObservedPhone(family = createTestFamily()) {
    const requests = []
    const fetch = (request) => {
        requests.push(request)
        return family.server.fetch(request)
    }
    const phone = await startSync(family.openPhone({}, { fetch }))
    requests.length = 0
    return { phone, requests }
}

it('delivers a saved drive to the other phone without waiting for a timer', async () => {
    const family = createTestFamily()
    const dana = await startSync(family.openPhone())
    const lee = await startSync(family.openLeePhone())

    dana.saveDriveForm(buildDrive({ minutes: 45 }))
    await jest.advanceTimersByTimeAsync(0)

    expect(lee.listDrives()).toMatchObject([{ minutes: 45 }])
})

it('polls every 5 seconds while nothing changes', async () => {
    const { requests } = await startObservedPhone()

    await jest.advanceTimersByTimeAsync(20_000)

    expect(requests).toHaveLength(4)
})

it('writes nothing to storage for an idle poll', async () => {
    const { phone } = await startObservedPhone()
    phone.storage.writtenEntries.length = 0

    await jest.advanceTimersByTimeAsync(20_000)

    expect(phone.storage.writtenEntries).toEqual([])
})

it('leaves the state untouched by an idle poll', async () => {
    const { phone } = await startObservedPhone()
    const state = phone.getState()

    await jest.advanceTimersByTimeAsync(20_000)

    expect(phone.getState()).toBe(state)
})

it('stops polling in the background', async () => {
    const { phone, requests } = await startObservedPhone()

    phone.scheduler.setIsForeground(false)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(requests).toEqual([])
})

it('catches up at once in the foreground', async () => {
    const family = createTestFamily()
    const { phone } = await startObservedPhone(family)
    phone.scheduler.setIsForeground(false)
    const lee = await startSync(family.openLeePhone())
    lee.saveDriveForm(buildDrive())
    await jest.advanceTimersByTimeAsync(0)

    phone.scheduler.setIsForeground(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.listDrives()).toHaveLength(1)
})

it('stores the time of the last idle poll on going to the background', async () => {
    const { phone } = await startObservedPhone()
    await jest.advanceTimersByTimeAsync(12_000)

    phone.scheduler.setIsForeground(false)
    const reopened = await phone.restart()

    expect(reopened.getState().session.lastSyncedAtMs).toBe(
        Date.parse('2027-01-10T15:00:10-05:00'),
    )
})

it('pushes at once on reconnecting', async () => {
    const family = createTestFamily()
    const { phone } = await startObservedPhone(family)
    phone.network.setIsFailing(true)
    phone.saveDriveForm(buildDrive())
    await jest.advanceTimersByTimeAsync(60_000)

    phone.network.setIsFailing(false)
    phone.scheduler.setIsOnline(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(family.listServerDrives()).toHaveLength(1)
})

it('recovers within 10 seconds of an outage that no event announced', async () => {
    const family = createTestFamily()
    const { phone } = await startObservedPhone(family)
    family.server.setIsFailing(true)
    phone.saveDriveForm(buildDrive())
    await jest.advanceTimersByTimeAsync(600_000)

    family.server.setIsFailing(false)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(family.listServerDrives()).toHaveLength(1)
})

it('backs off while the server fails', async () => {
    const family = createTestFamily()
    const { requests } = await startObservedPhone(family)

    family.server.setIsFailing(true)
    await jest.advanceTimersByTimeAsync(60_000)

    expect(requests.length).toBeLessThanOrEqual(16)
})

it('reports being offline once a poll fails', async () => {
    const { phone } = await startObservedPhone()

    phone.network.setIsFailing(true)
    await jest.advanceTimersByTimeAsync(0)

    expect(phone.store.connection.getState().isOffline).toBe(true)
})

it('gives up on a poll that gets no reply', async () => {
    const family = createTestFamily()
    const { phone } = await startObservedPhone(family)

    family.server.setDelayMs(600_000)
    await jest.advanceTimersByTimeAsync(15_000)

    expect(phone.store.connection.getState().isOffline).toBe(true)
})

it('does not spin when something answers long polls at once', async () => {
    const family = createTestFamily()
    let requestCount = 0
    const fetch = (request) => {
        requestCount += 1
        const url = request.url.replace('timeoutSeconds=5', 'timeoutSeconds=0')
        return family.server.fetch(
            new Request(url, { headers: request.headers }),
        )
    }
    await startSync(family.openPhone({}, { fetch }))

    await jest.advanceTimersByTimeAsync(1000)

    expect(requestCount).toBeLessThanOrEqual(10)
})

it('gets a code and starts polling after creating a family offline', async () => {
    const server = createMemoryServer()
    const phone = await startSync(openTestClient({ fetch: server.fetch }))
    server.setIsFailing(true)
    phone.actions.createFamily({ name: 'Dana', role: 'adult', teenName: 'Sam' })
    await jest.advanceTimersByTimeAsync(30_000)

    server.setIsFailing(false)
    await jest.advanceTimersByTimeAsync(10_000)

    expect(phone.getState().session.code).toBe('RSTAAA')
    expect(phone.getState().confirmed.teens.size).toBe(1)
})

it('stops polling once access has ended', async () => {
    const family = createTestFamily()
    const { requests } = await startObservedPhone(family)
    const lee = await family.openLeePhone()
    await lee.actions.removeMember(MEMBER_ID)
    await jest.advanceTimersByTimeAsync(0)
    requests.length = 0

    await jest.advanceTimersByTimeAsync(60_000)

    expect(requests).toEqual([])
})

it('regains access in the foreground when the server accepts the phone again', async () => {
    const family = createTestFamily()
    const phone = await family.openPhone({ session: { hasAccessEnded: true } })

    await startSync(phone)

    expect(phone.getState().session.hasAccessEnded).toBe(false)
})

it('starts the timer at once on a cold start with the server unreachable', async () => {
    const family = createTestFamily()
    family.server.setDelayMs(600_000)
    const phone = await startSync(family.openPhone())

    phone.actions.startDrive(TEEN_ID, LEE_ID)

    expect(phone.getState().lists.runningDrives).toMatchObject([
        { familyId: FAMILY_ID, start: '2027-01-10T20:00:00.000Z' },
    ])
})

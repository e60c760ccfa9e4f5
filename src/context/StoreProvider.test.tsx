import { act, render, screen } from '@testing-library/react-native'
import { Profiler } from 'react'
import { Text } from 'react-native'

import { createPhoneEntries } from '../../dev/server/seeds'
import { buildDrive, MEMBER_ID, TEEN_ID } from '../../test/builders'
import { createFakeServices } from '../../test/fakes/fakeServices'
import { createMemoryStorage } from '../../test/memoryStorage'
import { createTestFamily } from '../../test/testClient'
import * as hooks from '../store/hooks'
import { ServicesProvider } from './ServicesProvider'
import { StoreProvider } from './StoreProvider'

beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2027-01-10T15:00-05:00') })
})

afterEach(() => {
    jest.useRealTimers()
})

function Summary() {
    const counts = {
        drives: hooks.useDrives(TEEN_ID).length,
        running: hooks.useRunningDrives().length,
        teens: hooks.useTeens().length,
        adults: hooks.useActiveAdults().length,
        ticks: hooks.useSkillTicks(TEEN_ID).length,
        unsent: hooks.useUnsentRecords().length,
    }
    const status = hooks.useSyncStatus('teens', TEEN_ID)
    return (
        <>
            <Text>{hooks.useLoadStatus()}</Text>
            <Text>{hooks.useIsOffline() ? 'offline' : 'online'}</Text>
            <Text>{status.type}</Text>
            {Object.entries(counts).map(([name, count]) => (
                <Text key={name}>{`${name}: ${count}`}</Text>
            ))}
        </>
    )
}

function advanceTime(durationMs) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function renderSummary({ isReadFailing = false } = {}) {
    const family = createTestFamily()
    const storage = createMemoryStorage(
        createPhoneEntries({ ...family.seed, memberId: MEMBER_ID }),
    )
    storage.isReadFailing = isReadFailing
    const fetch = jest.fn(family.server.fetch)
    const services = createFakeServices({ fetch, storage })
    const onRender = jest.fn()
    await render(
        <ServicesProvider services={services}>
            <StoreProvider>
                <Profiler id="summary" onRender={onRender}>
                    <Summary />
                </Profiler>
            </StoreProvider>
        </ServicesProvider>,
    )
    await advanceTime(0)
    return { family, services, fetch, onRender }
}

it('renders its children when storage fails to load', async () => {
    await renderSummary({ isReadFailing: true })

    expect(screen.getByText('failed')).toBeOnTheScreen()
})

it('shows a drive from another phone', async () => {
    const { family } = await renderSummary()
    const lee = await family.openLeePhone()

    lee.saveDriveForm(buildDrive())
    await act(lee.syncOnce)
    await advanceTime(0)

    expect(screen.getByText('drives: 1')).toBeOnTheScreen()
})

it('renders nothing for idle polls', async () => {
    const { onRender } = await renderSummary()
    onRender.mockClear()

    await advanceTime(20_000)

    expect(onRender).not.toHaveBeenCalled()
})

it('polls at once when the network returns', async () => {
    const { family, services } = await renderSummary()
    family.server.setIsFailing(true)
    await advanceTime(60_000)

    family.server.setIsFailing(false)
    await act(() => services.connectivity.setOnline(true))
    await advanceTime(0)

    expect(screen.getByText('online')).toBeOnTheScreen()
})

it('stops polling when it unmounts', async () => {
    const { fetch } = await renderSummary()
    await screen.unmount()
    fetch.mockClear()

    await advanceTime(20_000)

    expect(fetch).not.toHaveBeenCalled()
})

import { addListener, setItems } from 'expo-quick-actions'

import { createFakeCrashReporter } from '../../test/fakes/fakeDevices'
import { createMemoryStorage } from '../../test/memoryStorage'
import { createQuickAction } from './quickAction'

jest.mock('expo-quick-actions', () => ({
    initial: { id: 'start-drive', params: { token: '1' } },
    setItems: jest.fn(),
    addListener: jest.fn(),
}))

jest.useFakeTimers({ now: 2 })

/** Launches the app with the same intent each time. */
async function launchApp(storage = createMemoryStorage()) {
    const listener = jest.fn()
    const quickAction = createQuickAction(storage, createFakeCrashReporter())
    quickAction.subscribe(listener)
    await jest.runAllTimersAsync()
    return { listener, quickAction }
}

it('reports the action that launched the app', async () => {
    const { listener } = await launchApp()

    expect(listener).toHaveBeenCalledTimes(1)
})

it('ignores the launch intent when Android repeats it', async () => {
    const storage = createMemoryStorage()
    await launchApp(storage)

    const { listener } = await launchApp(storage)

    expect(listener).not.toHaveBeenCalled()
})

it('gives the item a new token after a launch', async () => {
    await launchApp()

    expect(setItems).toHaveBeenLastCalledWith([
        expect.objectContaining({
            title: 'Start drive',
            params: { token: '2' },
        }),
    ])
})

it('reports an action while the app runs', async () => {
    const { listener } = await launchApp()

    const [emitAction] = jest.mocked(addListener).mock.lastCall
    emitAction()

    expect(listener).toHaveBeenCalledTimes(2)
})

it('removes the item when it is unavailable', async () => {
    const { quickAction } = await launchApp()

    await quickAction.setIsAvailable(false)

    expect(setItems).toHaveBeenLastCalledWith([])
})

import { render } from '@testing-library/react-native'
import { impactAsync, selectionAsync } from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { addNetworkStateListener } from 'expo-network'
import { Platform } from 'react-native'

import { createNativeServices } from './nativeServices'

let mockIsDynamicColorAvailable = true

jest.mock('@expo/ui/jetpack-compose', () => ({
    get isDynamicColorAvailable() {
        return mockIsDynamicColorAvailable
    },
    getMaterialColors: () => ({ primary: '#123456FF' }),
}))
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
)
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@sentry/react-native', () => ({}))
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(10) }))
jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Light: 'light' },
    impactAsync: jest.fn().mockResolvedValue(),
    selectionAsync: jest.fn().mockResolvedValue(),
}))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))
jest.mock('expo-location/next', () => ({}))
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))

const services = createNativeServices('https://api.rightseat.test')

it('has no ad provider', () => {
    expect(services.AdBanner).toBeNull()
})

it('writes each byte of the device ID as two hex digits', () => {
    expect(services.idGenerator.createDeviceId()).toBe('0a'.repeat(32))
})

it('uses Material You colors on Android only', () => {
    mockIsDynamicColorAvailable = true

    expect(services.getPalette('light').primary).toBe(
        Platform.select({ android: '#123456FF', ios: '#006c4d' }),
    )
})

it('uses the brand colors where Material You is unavailable', () => {
    mockIsDynamicColorAvailable = false

    expect(services.getPalette('dark').primary).toBe('#6bdbad')
})

it.each([
    [{ isConnected: true }, true],
    [{ isConnected: false }, false],
    [{}, true],
])('reports network state %j as isOnline %s', (state, expected) => {
    const listener = jest.fn()
    services.connectivity.subscribe(listener)

    const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall
    emitState(state)

    expect(listener).toHaveBeenCalledWith(expected)
})

it('plays a light impact', () => {
    services.haptics.playImpact()

    expect(impactAsync).toHaveBeenCalledWith('light')
})

it('plays the selection haptic', () => {
    services.haptics.playSelection()

    expect(selectionAsync).toHaveBeenCalledTimes(1)
})

it('keeps the screen on while KeepAwake is mounted', async () => {
    await render(<services.KeepAwake />)

    expect(useKeepAwake).toHaveBeenCalled()
})

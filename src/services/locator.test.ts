import { Location } from 'expo-location/next'

import { locator } from './locator'

jest.mock('expo-location/next', () => ({
    LocationProfile: { LOW_POWER: 'lowPower' },
    RequestPermissionsAccuracyOption: { REDUCED: 'reduced' },
    Location: {
        getForegroundPermissions: jest.fn(),
        requestForegroundPermissions: jest.fn(),
        hasLocationServicesEnabled: jest.fn(),
        getPosition: jest.fn(),
    },
}))

const native = jest.mocked(Location)
const coordinates = { latitude: 31.76, longitude: -106.49 }

function createPermission(status) {
    return { status, granted: status === 'granted' }
}

beforeEach(() => {
    jest.resetAllMocks()
    native.getForegroundPermissions.mockResolvedValue(
        createPermission('granted'),
    )
    native.hasLocationServicesEnabled.mockReturnValue(true)
    native.getPosition.mockResolvedValue({ coordinates, timestamp: Date.now() })
})

it('returns the position of the phone', async () => {
    expect(await locator.requestPosition()).toEqual({
        lat: 31.76,
        lon: -106.49,
    })
})

it('requests one coarse position with a timeout', async () => {
    await locator.requestPosition()

    expect(native.getPosition.mock.calls).toEqual([
        [{ profile: 'lowPower', timeout: 20, maxCachedAge: 1800 }],
    ])
})

it('asks for approximate location the first time', async () => {
    native.getForegroundPermissions.mockResolvedValue(
        createPermission('undetermined'),
    )
    native.requestForegroundPermissions.mockResolvedValue(
        createPermission('granted'),
    )

    await locator.requestPosition()

    expect(native.requestForegroundPermissions).toHaveBeenCalledWith({
        accuracy: 'reduced',
    })
})

it('returns null when the user refuses', async () => {
    native.getForegroundPermissions.mockResolvedValue(
        createPermission('undetermined'),
    )
    native.requestForegroundPermissions.mockResolvedValue(
        createPermission('denied'),
    )

    expect(await locator.requestPosition()).toBeNull()
})

it('does not ask again after a refusal', async () => {
    native.getForegroundPermissions.mockResolvedValue(
        createPermission('denied'),
    )

    await locator.requestPosition()

    expect(native.requestForegroundPermissions).not.toHaveBeenCalled()
})

it('returns null when location services are off', async () => {
    native.hasLocationServicesEnabled.mockReturnValue(false)

    expect(await locator.requestPosition()).toBeNull()
})

it('returns null when no position arrives', async () => {
    native.getPosition.mockResolvedValue(null)

    expect(await locator.requestPosition()).toBeNull()
})

it('rejects a last known position that is a day old', async () => {
    native.getPosition.mockResolvedValue({
        coordinates,
        timestamp: Date.now() - 86_400_000,
    })

    expect(await locator.requestPosition()).toBeNull()
})

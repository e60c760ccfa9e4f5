import { PermissionStatus } from 'expo'
import {
    Location,
    LocationProfile,
    RequestPermissionsAccuracyOption,
} from 'expo-location/next'

import type { Locator } from './types'

const TIMEOUT_SECONDS = 20
const MAX_POSITION_AGE_SECONDS = 30 * 60

async function ensurePermission(): Promise<boolean> {
    const { granted, status } = await Location.getForegroundPermissions()
    // Android would show the dialog again at the next drive after one refusal.
    if (status !== PermissionStatus.UNDETERMINED) return granted
    const response = await Location.requestForegroundPermissions({
        accuracy: RequestPermissionsAccuracyOption.REDUCED,
    })
    return response.granted
}

export const locator: Locator = {
    getPermissionStatus: async () =>
        (await Location.getForegroundPermissions()).status,

    requestPosition: async () => {
        if (!(await ensurePermission())) return null
        if (!Location.hasLocationServicesEnabled()) return null
        const position = await Location.getPosition({
            profile: LocationProfile.LOW_POWER,
            timeout: TIMEOUT_SECONDS,
            maxCachedAge: MAX_POSITION_AGE_SECONDS,
        })
        // After a timeout, getPosition returns the last known position, however old it is.
        if (
            !position ||
            Date.now() - position.timestamp > MAX_POSITION_AGE_SECONDS * 1000
        )
            return null
        const { latitude, longitude } = position.coordinates
        return { lat: latitude, lon: longitude }
    },
}

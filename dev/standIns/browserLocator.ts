import type { Locator, PermissionStatus } from '../../src/services/types'

const POSITION_TIMEOUT_MS = 15_000

export function createBrowserLocator(
    presetPermission?: PermissionStatus,
): Locator {
    return {
        getPermissionStatus: async () => {
            if (presetPermission) return presetPermission
            const { state } = await navigator.permissions.query({
                name: 'geolocation',
            })
            return state === 'prompt' ? 'undetermined' : state
        },
        requestPosition: () =>
            new Promise((resolve) => {
                if (presetPermission === 'denied') {
                    resolve(null)
                    return
                }
                navigator.geolocation.getCurrentPosition(
                    ({ coords }) => {
                        resolve({ lat: coords.latitude, lon: coords.longitude })
                    },
                    () => {
                        resolve(null)
                    },
                    { timeout: POSITION_TIMEOUT_MS },
                )
            }),
    }
}

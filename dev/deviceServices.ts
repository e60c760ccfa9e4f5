/* eslint-disable @typescript-eslint/no-require-imports -- each module throws when it is loaded on the other kind of device */
import Constants from 'expo-constants'
import { Platform } from 'react-native'

import type { Services } from '../src/services/types'
import type { BrowserServicesOptions } from './standIns/browserServices'
import { getPlaceholderAd } from './standIns/placeholderAd'

/** The API on the computer that serves this bundle. */
export function getDevServerUrl(): string {
    const bundleHost =
        Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri
    const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`)
    return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? '8787'}`
}

/** A phone keeps its real services and gains the placeholder ad; a browser gets stand-ins. */
export function createDeviceServices(
    apiBaseUrl: string,
    options: BrowserServicesOptions = {},
): Services {
    const adOutcome =
        process.env.EXPO_PUBLIC_AD_FAILS === 'true' ? 'fail' : options.adOutcome

    if (Platform.OS === 'web') {
        const { createBrowserServices } =
            require('./standIns/browserServices') as typeof import('./standIns/browserServices')
        return {
            ...createBrowserServices({ ...options, adOutcome }),
            apiBaseUrl,
            fetch: (request) => fetch(request),
        }
    }

    const { createNativeServices } =
        require('../src/services/nativeServices') as typeof import('../src/services/nativeServices')
    return {
        ...createNativeServices(apiBaseUrl),
        AdBanner: getPlaceholderAd(adOutcome),
    }
}

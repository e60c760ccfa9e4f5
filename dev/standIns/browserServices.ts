import AsyncStorage from '@react-native-async-storage/async-storage'

import { idGenerator } from '../../src/services/idGenerator'
import type {
    Connectivity,
    PermissionStatus,
    Services,
} from '../../src/services/types'
import { getBrandPalette } from '../../src/theme/palette'
import { BrowserDateTimePicker } from './BrowserDateTimePicker'
import { createBrowserExporter, type ExportOutcome } from './browserExporter'
import { createBrowserLocator } from './browserLocator'
import { createBrowserNotifier } from './browserNotifier'
import { createOutputLog } from './outputLog'
import { getPlaceholderAd, type AdOutcome } from './placeholderAd'
import { showSystemBanner } from './systemBanner'

export interface BrowserServicesOptions {
    /** Unless it is `denied`, a request for permission is granted. */
    notificationPermission?: PermissionStatus
    /** Replaces the browser's own permission status. */
    locationPermission?: PermissionStatus
    /** Applies to the PDF, share and copy. */
    exportOutcome?: ExportOutcome
    adOutcome?: AdOutcome
}

const connectivity: Connectivity = {
    subscribe: (listener) => {
        const reportStatus = () => {
            listener(navigator.onLine)
        }
        reportStatus()
        window.addEventListener('online', reportStatus)
        window.addEventListener('offline', reportStatus)
        return () => {
            window.removeEventListener('online', reportStatus)
            window.removeEventListener('offline', reportStatus)
        }
    },
}

const doNothing = () => undefined

/** The services of the browser preview, except those that select the server. */
export function createBrowserServices(
    options: BrowserServicesOptions = {},
): Omit<Services, 'apiBaseUrl' | 'fetch'> {
    const outputLog = createOutputLog()
    return {
        appVersion: '1.0.0',
        storage: AsyncStorage,
        idGenerator,
        locator: createBrowserLocator(options.locationPermission),
        connectivity,
        crashReporter: { reportError: console.error },
        notifier: createBrowserNotifier(
            outputLog,
            options.notificationPermission,
        ),
        exporter: createBrowserExporter(outputLog, options.exportOutcome),
        haptics: { playImpact: doNothing, playSelection: doNothing },
        linkOpener: {
            openUrl: (url) => {
                window.open(url, '_blank', 'noopener')
                return Promise.resolve()
            },
            openSystemSettings: () => {
                showSystemBanner({
                    title: 'System settings',
                    body: 'A phone opens the settings for Rightseat.',
                })
                return Promise.resolve()
            },
        },
        quickAction: {
            setIsAvailable: () => Promise.resolve(),
            subscribe: () => doNothing,
        },
        setRootBackgroundColor: (color) => {
            document.body.style.backgroundColor = color
            return Promise.resolve()
        },
        moveScreenReaderFocus: () => undefined,
        getPalette: getBrandPalette,
        KeepAwake: () => null,
        DateTimePicker: BrowserDateTimePicker,
        AdBanner: getPlaceholderAd(options.adOutcome),
    }
}

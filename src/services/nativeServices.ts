import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { addNetworkStateListener } from 'expo-network'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { AccessibilityInfo, Linking, Platform } from 'react-native'

import { createCrashReporter } from './crashReporter'
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker'
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker'
import { exporter } from './exporter'
import { idGenerator } from './idGenerator'
import { locator } from './locator'
import { createNotifier } from './notifier'
import { createQuickAction } from './quickAction'
import { getSystemPalette } from './systemPalette'
import type { Connectivity, Services } from './types'

const connectivity: Connectivity = {
    subscribe: (listener) => {
        const subscription = addNetworkStateListener(({ isConnected }) => {
            listener(isConnected !== false)
        })
        return () => {
            subscription.remove()
        }
    },
}

function KeepAwake() {
    useKeepAwake()
    return null
}

/** The services of a phone. The app has no ad provider, so the ad slot stays collapsed. */
export function createNativeServices(apiBaseUrl: string): Services {
    const appVersion = Constants.expoConfig?.version ?? 'unknown'
    const crashReporter = createCrashReporter(
        process.env.EXPO_PUBLIC_SENTRY_DSN,
        appVersion,
    )

    return {
        apiBaseUrl,
        appVersion,
        fetch: (request) => fetch(request),
        storage: AsyncStorage,
        idGenerator,
        locator,
        connectivity,
        crashReporter,
        notifier: createNotifier(),
        exporter,
        haptics: {
            playImpact: () => {
                impactAsync(ImpactFeedbackStyle.Light).catch(
                    crashReporter.reportError,
                )
            },
            playSelection: () => {
                selectionAsync().catch(crashReporter.reportError)
            },
        },
        linkOpener: {
            openUrl: async (url) => {
                await Linking.openURL(url)
            },
            openSystemSettings: () => Linking.openSettings(),
        },
        quickAction: createQuickAction(AsyncStorage, crashReporter),
        setRootBackgroundColor: setBackgroundColorAsync,
        moveScreenReaderFocus: (view) => {
            AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
        },
        getPalette: getSystemPalette,
        KeepAwake,
        DateTimePicker:
            Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
        AdBanner: null,
    }
}

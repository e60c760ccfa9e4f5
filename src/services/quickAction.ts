import { addListener, initial, setItems, type Action } from 'expo-quick-actions'
import { Platform } from 'react-native'

import type { KeyValueStorage } from '../store/keyValueStorage'
import type { CrashReporter, QuickAction } from './types'

const LAST_LAUNCH_KEY = 'quickAction.lastLaunchToken'

function registerItem(): Promise<void> {
    return setItems([
        {
            id: 'start-drive',
            title: 'Start drive',
            // The Android icon is declared in app.config.ts.
            icon: Platform.OS === 'ios' ? 'play' : 'shortcut_start_drive',
            params: { token: String(Date.now()) },
        },
    ])
}

export function createQuickAction(
    storage: KeyValueStorage,
    crashReporter: CrashReporter,
): QuickAction {
    let launchAction = initial

    /**
     * Android repeats the launch intent when the app is reopened from Recents, which would
     * start a second drive. Each launch therefore uses up the item's token.
     */
    async function reportLaunch({ params }: Action, listener: () => void) {
        const token = String(params?.token)
        const [entry] = await storage.multiGet([LAST_LAUNCH_KEY])
        if (entry?.[1] === token) return
        listener()
        await registerItem()
        await storage.multiSet([[LAST_LAUNCH_KEY, token]])
    }

    return {
        setIsAvailable: (isAvailable) =>
            isAvailable ? registerItem() : setItems([]),
        subscribe: (listener) => {
            if (launchAction)
                reportLaunch(launchAction, listener).catch(
                    crashReporter.reportError,
                )
            launchAction = undefined
            const subscription = addListener(listener)
            return () => {
                subscription.remove()
            }
        },
    }
}

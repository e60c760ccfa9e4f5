import type { ComponentType } from 'react'
import type { HostInstance } from 'react-native'

import type { KeyValueStorage } from '../store/keyValueStorage'
import type { ColorScheme, MaterialPalette } from '../theme/palette'

export type PermissionStatus = 'undetermined' | 'granted' | 'denied'

export const WEEKLY_REMINDER_TITLE = 'Time for a practice drive?'
/** A fixed ID makes scheduling idempotent, so an app kill cannot leave two reminders. */
export const WEEKLY_REMINDER_ID = 'weekly-reminder'

export interface IdGenerator {
    createRecordId: () => string
    /** Returns 32 random bytes as hex. */
    createDeviceId: () => string
}

export interface Locator {
    getPermissionStatus: () => Promise<PermissionStatus>
    /** Asks for permission if needed. Resolves to null when it is denied or no position arrives. */
    requestPosition: () => Promise<{ lat: number; lon: number } | null>
}

export interface Connectivity {
    /** Returns the function that unsubscribes. */
    subscribe: (listener: (isOnline: boolean) => void) => () => void
}

export interface CrashReporter {
    reportError: (error: unknown) => void
}

export interface OneTimeNotification {
    id: string
    date: Date
    title: string
    body: string
}

/** Local notifications. Scheduling under an ID that is already scheduled replaces that request. */
export interface Notifier {
    getPermissionStatus: () => Promise<PermissionStatus>
    requestPermission: () => Promise<PermissionStatus>
    /** Schedules the weekly reminder as `WEEKLY_REMINDER_ID`. `weekday` 1 is Sunday; `time` is HH:mm. */
    schedule: (weekday: number, time: string, body: string) => Promise<string>
    scheduleOnce: (notification: OneTimeNotification) => Promise<void>
    /** The IDs of the notifications that are scheduled, or delivered and still shown. */
    getActiveIds: () => Promise<string[]>
    /** Unschedules the notification and removes it from the notification center. */
    cancel: (id: string) => Promise<void>
    /** Reports each tap once, including the tap that launched the app. Returns the function that unsubscribes. */
    subscribeToTaps: (listener: (id: string) => void) => () => void
}

/** The "Start drive" item in the menu of the app's launcher icon. */
export interface QuickAction {
    setIsAvailable: (isAvailable: boolean) => Promise<void>
    /** Reports each use once, including the use that launched the app. Returns the function that unsubscribes. */
    subscribe: (listener: () => void) => () => void
}

export interface Exporter {
    /** Renders `html` as a PDF and opens the share sheet. */
    sharePdf: (html: string, title: string) => Promise<void>
    shareText: (text: string) => Promise<void>
    copyText: (text: string) => Promise<void>
}

export interface Haptics {
    playImpact: () => void
    playSelection: () => void
}

export interface LinkOpener {
    openUrl: (url: string) => Promise<void>
    openSystemSettings: () => Promise<void>
}

export interface DateTimePickerProps {
    mode: 'date' | 'time'
    title: string
    /** A wall-clock value with no time zone: YYYY-MM-DD or HH:mm, by `mode`. */
    value: string
    onConfirm: (value: string) => void
    onDismiss: () => void
}

export interface AdBannerProps {
    onLoadError: () => void
}

/** Everything outside the JavaScript runtime. Each entry point supplies its own implementations. */
export interface Services {
    apiBaseUrl: string
    appVersion: string
    fetch: (request: Request) => Promise<Response>
    storage: KeyValueStorage
    idGenerator: IdGenerator
    locator: Locator
    connectivity: Connectivity
    crashReporter: CrashReporter
    notifier: Notifier
    exporter: Exporter
    haptics: Haptics
    linkOpener: LinkOpener
    quickAction: QuickAction
    /** Colors the native view behind the app, which shows during transitions. */
    setRootBackgroundColor: (color: string) => Promise<void>
    moveScreenReaderFocus: (view: HostInstance) => void
    getPalette: (scheme: ColorScheme) => MaterialPalette
    /** Keeps the screen on while it is mounted. */
    KeepAwake: ComponentType
    /** Open while it is mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>
    /** Null when the build has no ad provider. */
    AdBanner: ComponentType<AdBannerProps> | null
}

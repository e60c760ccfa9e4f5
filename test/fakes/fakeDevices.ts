import type { Position } from '../../src/domain/position'
import type { PermissionStatus } from '../../src/services/types'
import { createFakeEventSource } from './fakeEventSource'

/** Phones in one test need different values of `phoneNumber`, so that their IDs differ. */
export function createFakeIdGenerator(phoneNumber = 1) {
    const prefix = `f${String(phoneNumber).padStart(7, '0')}`
    let idCount = 0
    const createSuffix = (length: number) => {
        idCount += 1
        return String(idCount).padStart(length, '0')
    }
    return {
        createRecordId: () => `${prefix}-0000-4000-8000-${createSuffix(12)}`,
        createDeviceId: () => `${prefix}${createSuffix(56)}`,
    }
}

export function createFakeLocator() {
    const locator = {
        permissionStatus: 'undetermined' as PermissionStatus,
        /** The user's answer to the permission dialog. */
        permissionAnswer: 'granted' as PermissionStatus,
        /** Null is a timeout. A promise is a position that arrives later. */
        position: null as Position | null | Promise<Position | null>,
        requestCount: 0,

        getPermissionStatus: async () => locator.permissionStatus,
        requestPosition: async () => {
            locator.requestCount += 1
            if (locator.permissionStatus === 'undetermined')
                locator.permissionStatus = locator.permissionAnswer
            return locator.permissionStatus === 'granted'
                ? locator.position
                : null
        },
    }
    return locator
}

export function createFakeConnectivity() {
    const changes = createFakeEventSource<boolean>()
    return { setOnline: changes.emit, subscribe: changes.subscribe }
}

export function createFakeCrashReporter() {
    const errors: unknown[] = []
    return {
        errors,
        reportError: (error: unknown) => {
            errors.push(error)
        },
    }
}

export function createFakeExporter() {
    const exporter = {
        isFailing: false,
        /** Each call waits for this promise, like an open share sheet. */
        completion: Promise.resolve(),
        sharedPdfs: [] as { html: string; title: string }[],
        sharedTexts: [] as string[],
        copiedTexts: [] as string[],

        sharePdf: (html: string, title: string) =>
            recordCall(exporter.sharedPdfs, { html, title }),
        shareText: (text: string) => recordCall(exporter.sharedTexts, text),
        copyText: (text: string) => recordCall(exporter.copiedTexts, text),
    }

    async function recordCall<Value>(calls: Value[], value: Value) {
        await exporter.completion
        if (exporter.isFailing) throw new Error('exporter.isFailing is true')
        calls.push(value)
    }

    return exporter
}

export function createFakeHaptics() {
    const haptics = {
        impactCount: 0,
        selectionCount: 0,

        playImpact: () => {
            haptics.impactCount += 1
        },
        playSelection: () => {
            haptics.selectionCount += 1
        },
    }
    return haptics
}

export function createFakeLinkOpener() {
    const linkOpener = {
        isFailing: false,
        openedUrls: [] as string[],
        systemSettingsOpenCount: 0,

        openUrl: async (url: string) => {
            throwIfFailing()
            linkOpener.openedUrls.push(url)
        },
        openSystemSettings: async () => {
            throwIfFailing()
            linkOpener.systemSettingsOpenCount += 1
        },
    }

    function throwIfFailing() {
        if (linkOpener.isFailing)
            throw new Error('linkOpener.isFailing is true')
    }

    return linkOpener
}

export function createFakeQuickAction() {
    const uses = createFakeEventSource()
    const quickAction = {
        isAvailable: false,
        /** Before the app subscribes, this is the use that launches it. */
        trigger: uses.emit,

        setIsAvailable: async (isAvailable: boolean) => {
            quickAction.isAvailable = isAvailable
        },
        subscribe: uses.subscribe,
    }
    return quickAction
}

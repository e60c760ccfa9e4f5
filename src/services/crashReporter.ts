import {
    captureException,
    init,
    type ErrorEvent,
    type Exception,
} from '@sentry/react-native'

import type { CrashReporter } from './types'

/** These record console output and requests. */
const UNUSED_INTEGRATIONS = ['Breadcrumbs', 'HttpContext']

/** Keeps the error's class and stack. Its message can quote a name, a note or a request. */
function selectExceptionFields({
    type,
    mechanism,
    stacktrace,
}: Exception): Exception {
    return {
        type,
        mechanism: mechanism && {
            type: mechanism.type,
            handled: mechanism.handled,
        },
        stacktrace: {
            frames: stacktrace?.frames
                // A line of a multi-line message can be parsed as a frame without a position.
                ?.filter(({ colno }) => colno !== undefined)
                .map((frame) => ({
                    filename: frame.filename,
                    function: frame.function,
                    lineno: frame.lineno,
                    colno: frame.colno,
                    in_app: frame.in_app,
                })),
        },
    }
}

/** An allow list, so that a field added by a later SDK version is not sent. */
function selectEventFields(event: ErrorEvent): ErrorEvent | null {
    const exceptions = event.exception?.values
    if (!exceptions) return null
    return {
        type: undefined,
        event_id: event.event_id,
        timestamp: event.timestamp,
        platform: event.platform,
        level: event.level,
        release: event.release,
        debug_meta: event.debug_meta,
        exception: { values: exceptions.map(selectExceptionFields) },
    }
}

/** Without `dsn`, Sentry is not started and errors go to the device's log only. */
export function createCrashReporter(
    dsn: string | undefined,
    appVersion: string,
): CrashReporter {
    if (!dsn) return { reportError: console.error }

    init({
        dsn,
        release: appVersion,
        // The native SDKs send crashes and device details without calling beforeSend.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        integrations: (defaults) =>
            defaults.filter(({ name }) => !UNUSED_INTEGRATIONS.includes(name)),
        beforeSend: selectEventFields,
    })
    return {
        reportError: (error) => {
            captureException(error)
        },
    }
}

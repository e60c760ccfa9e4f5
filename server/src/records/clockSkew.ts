import { ApiError } from '../http/apiError.ts'
import { MAX_CLOCK_SKEW_MS } from '../limits.ts'

/**
 * A version from the future would win over every later edit. Clamping it here
 * would let a retry overwrite a newer edit, so the phone must recompute it.
 */
export function rejectClockSkew(fieldName: string, timestamp: string) {
    const now = new Date()
    if (Date.parse(timestamp) - now.getTime() > MAX_CLOCK_SKEW_MS) {
        throw new ApiError(
            'clock_skew',
            `${fieldName} is more than ${MAX_CLOCK_SKEW_MS / 1000} s ahead of serverTime.`,
            { serverTime: now.toISOString() },
        )
    }
}

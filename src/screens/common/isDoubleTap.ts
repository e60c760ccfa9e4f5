const DOUBLE_TAP_INTERVAL_MS = 500

/** Whether a tap now is the second half of a double tap that began at `firstTapMs`. */
export function isDoubleTap(firstTapMs: number): boolean {
    // The clock may have been set back, or `firstTapMs` may come from a phone that is ahead.
    return Math.abs(Date.now() - firstTapMs) < DOUBLE_TAP_INTERVAL_MS
}

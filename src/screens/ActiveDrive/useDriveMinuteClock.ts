import { MS_PER_MINUTE } from '../../domain/localDate'
import { useNow } from '../../hooks/useNow'

/** The current time, advancing whenever the timer that began at `start` completes a minute. */
export function useDriveMinuteClock(start: string): Date {
    return useNow(MS_PER_MINUTE, Date.parse(start))
}

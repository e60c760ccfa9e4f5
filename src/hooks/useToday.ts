import type { LocalDate } from '../domain/localDate'
import { toLocalDate } from '../domain/zonedTime'
import { useNow } from './useNow'

/** The date in `timeZone`. It advances at midnight while the app is open. */
export function useToday(timeZone: string): LocalDate {
    return toLocalDate(useNow(), timeZone)
}

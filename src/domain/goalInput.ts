import { toMinutes } from './goal'
import { MAX_HOURS, MIN_DATE } from './limits'
import { isLocalDate, type LocalDate } from './localDate'
import type { Teen } from './records'
import { acceptValue, rejectValue, type ParseResult } from './textInput'

/** The text of the three hours fields, on both Custom goal and Earlier hours. */
export interface HoursFormValues {
    total: string
    night: string
    weather: string
}

export type HoursFormErrors = Partial<Record<keyof HoursFormValues, string>>

export type HoursFormResult<Value> =
    | { isValid: true; value: Value }
    | { isValid: false; errors: HoursFormErrors }

export type CustomGoalFields = Pick<
    Teen,
    'customTotalH' | 'customNightH' | 'customWeatherH'
>
export type EarlierHoursFields = Pick<
    Teen,
    'priorMinutes' | 'priorNightMinutes' | 'priorWeatherMinutes'
>

const HOURS_FIELDS = ['total', 'night', 'weather'] as const
const TOO_MANY_HOURS_MESSAGE = 'Enter 1,000 hours or fewer'

function readMinutes(text: string): ParseResult<number> {
    const [, hours, minutes] =
        /^(\d+):(\d\d)$/.exec(text) ??
        /^(\d+) ?h ?(\d\d?) ?(?:m|min)?$/.exec(text) ??
        []
    if (hours !== undefined) {
        return Number(minutes) < 60
            ? acceptValue(Number(hours) * 60 + Number(minutes))
            : rejectValue('Minutes go up to 59, like 12:30')
    }
    const number = text.replace(/ ?(?:h|hrs?|hours?)$/, '')
    if (/^-[\d.,]/.test(number)) return rejectValue('Hours can’t be negative')
    // "1,000" has a thousands separator; "12,5" has a decimal comma.
    const decimal = number.replace(',', /^[1-9],\d{3}$/.test(number) ? '' : '.')
    return /^(?:\d+|\d*\.\d+|\d+\.)$/.test(decimal)
        ? acceptValue(Math.round(Number(decimal) * 60))
        : rejectValue('Enter hours as a number, like 12.5 or 12:30')
}

/** Whole minutes from hours typed as "12.5", "12,5", "12:30" or "12 h 30 min". Blank is 0. */
export function parseHours(text: string): ParseResult<number> {
    const cleanedText = text
        .normalize('NFKC')
        .trim()
        .toLowerCase()
        .replace(/\s+/g, ' ')
    if (cleanedText === '') return acceptValue(0)
    const result = readMinutes(cleanedText)
    return result.isValid && result.value > MAX_HOURS * 60
        ? rejectValue(TOO_MANY_HOURS_MESSAGE)
        : result
}

/** Text that `parseHours` reads back exactly: "12.5", "12:20", or blank for 0. */
export function formatHoursInput(minutes: number): string {
    if (minutes === 0) return ''
    if (minutes % 3 === 0) return String(minutes / 60)
    return `${String(Math.floor(minutes / 60))}:${String(minutes % 60).padStart(2, '0')}`
}

function parseHoursForm(values: HoursFormValues) {
    const minutes = { total: 0, night: 0, weather: 0 }
    const errors: HoursFormErrors = {}
    for (const field of HOURS_FIELDS) {
        const result = parseHours(values[field])
        if (result.isValid) minutes[field] = result.value
        else errors[field] = result.error
    }
    if (errors.total === undefined) {
        if (minutes.night > minutes.total)
            errors.night = 'Night hours can’t be more than the total'
        if (minutes.weather > minutes.total)
            errors.weather = 'Bad-weather hours can’t be more than the total'
    }
    return { minutes, errors }
}

/** A custom goal's hours. The total is required; blank night and bad weather are 0. */
export function parseCustomGoal(
    values: HoursFormValues,
): HoursFormResult<CustomGoalFields> {
    const { minutes, errors } = parseHoursForm(values)
    if (errors.total === undefined && minutes.total === 0) {
        return { isValid: false, errors: { total: 'Enter the total hours' } }
    }
    if (Object.keys(errors).length > 0) return { isValid: false, errors }
    return {
        isValid: true,
        value: {
            customTotalH: minutes.total / 60,
            customNightH: minutes.night / 60,
            customWeatherH: minutes.weather / 60,
        },
    }
}

/** Earlier hours. All three fields blank clears them. */
export function parseEarlierHours(
    values: HoursFormValues,
): HoursFormResult<EarlierHoursFields> {
    const { minutes, errors } = parseHoursForm(values)
    if (Object.keys(errors).length > 0) return { isValid: false, errors }
    return {
        isValid: true,
        value: {
            priorMinutes: minutes.total,
            priorNightMinutes: minutes.night,
            priorWeatherMinutes: minutes.weather,
        },
    }
}

export function toCustomGoalValues(teen: CustomGoalFields): HoursFormValues {
    const formatField = (hours: number | null) =>
        formatHoursInput(toMinutes(hours))
    return {
        total: formatField(teen.customTotalH),
        night: formatField(teen.customNightH),
        weather: formatField(teen.customWeatherH),
    }
}

export function toEarlierHoursValues(
    teen: EarlierHoursFields,
): HoursFormValues {
    return {
        total: formatHoursInput(teen.priorMinutes),
        night: formatHoursInput(teen.priorNightMinutes),
        weather: formatHoursInput(teen.priorWeatherMinutes),
    }
}

/** The optional permit date, which cannot be after `today`. */
export function parsePermitDate(
    date: LocalDate | null,
    today: LocalDate,
): ParseResult<LocalDate | null> {
    if (date === null) return acceptValue(null)
    if (!isLocalDate(date) || date < MIN_DATE)
        return rejectValue('Choose the date on the permit')
    return date > today
        ? rejectValue('The permit date can’t be in the future')
        : acceptValue(date)
}

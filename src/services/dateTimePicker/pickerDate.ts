import type { DateTimePickerProps } from '../types'

type Mode = DateTimePickerProps['mode']

/** The pickers edit a Date. In UTC every wall-clock value exists, whatever the phone's zone. */
export const PICKER_TIME_ZONE = 'UTC'

export function toPickerDate(mode: Mode, value: string): Date {
    return new Date(
        mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
    )
}

export function toWallClockValue(mode: Mode, date: Date): string {
    const text = date.toISOString()
    return mode === 'date' ? text.slice(0, 10) : text.slice(11, 16)
}

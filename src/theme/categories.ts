import type { IconName } from './icons'

/** The icon that accompanies each category's color. */
export const CATEGORY_ICONS = {
    day: 'white-balance-sunny',
    night: 'weather-night',
    weather: 'weather-pouring',
} satisfies Record<string, IconName>

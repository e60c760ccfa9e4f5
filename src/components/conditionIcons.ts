import type { Conditions } from '../domain/drive'
import type { IconName } from '../theme/icons'

export const CONDITION_ICONS: Record<keyof Conditions, IconName> = {
    rain: 'weather-pouring',
    snow: 'snowflake',
    fog: 'weather-fog',
}

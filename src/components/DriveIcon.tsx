import { CONDITIONS } from '../domain/drive'
import type { Drive } from '../domain/records'
import { CATEGORY_ICONS } from '../theme/categories'
import type { IconName } from '../theme/icons'
import type { Tone } from '../theme/theme'
import { CONDITION_ICONS } from './conditionIcons'
import { IconAvatar } from './IconAvatar'

function chooseIcon(drive: Drive): { icon: IconName; tone: Tone } {
    const condition = CONDITIONS.find(({ key }) => drive[key])
    if (condition)
        return { icon: CONDITION_ICONS[condition.key], tone: 'weather' }
    if (drive.nightMinutes === 0)
        return { icon: CATEGORY_ICONS.day, tone: 'day' }
    return drive.nightMinutes < drive.minutes
        ? { icon: 'weather-sunset', tone: 'night' }
        : { icon: CATEGORY_ICONS.night, tone: 'night' }
}

interface DriveIconProps {
    drive: Drive
}

/** The drive's weather if it has any, else its time of day. */
export function DriveIcon({ drive }: DriveIconProps) {
    return <IconAvatar {...chooseIcon(drive)} />
}

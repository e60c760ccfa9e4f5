import type { Drive } from '../domain/records'
import type { IconName } from '../theme/icons'
import type { Tone } from '../theme/theme'
import { IconAvatar } from './IconAvatar'

function chooseIcon(drive: Drive): { icon: IconName; tone: Tone } {
    if (drive.snow) return { icon: 'snowflake', tone: 'weather' }
    if (drive.rain) return { icon: 'weather-pouring', tone: 'weather' }
    if (drive.fog) return { icon: 'weather-fog', tone: 'weather' }
    if (drive.nightMinutes === 0)
        return { icon: 'white-balance-sunny', tone: 'day' }
    return drive.nightMinutes < drive.minutes
        ? { icon: 'weather-sunset', tone: 'night' }
        : { icon: 'weather-night', tone: 'night' }
}

interface DriveIconProps {
    drive: Drive
}

/** The drive's weather if it has any, else its time of day. */
export function DriveIcon({ drive }: DriveIconProps) {
    return <IconAvatar {...chooseIcon(drive)} />
}

import { useRootBackgroundColor } from './useRootBackgroundColor'
import { useTimerAlerts } from './useTimerAlerts'
import { useWeeklyReminder } from './useWeeklyReminder'

/** Keeps what the system shows for the app in step with the store. Mount it once storage has loaded. */
export function BackgroundEffects() {
    useWeeklyReminder()
    useTimerAlerts()
    useRootBackgroundColor()
    return null
}

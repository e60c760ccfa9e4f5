import { useRootBackgroundColor } from '../hooks/useRootBackgroundColor'
import { useNotificationTaps } from './useNotificationTaps'
import { useQuickAction } from './useQuickAction'
import { useTimerAlerts } from './useTimerAlerts'
import { useWeeklyReminder } from './useWeeklyReminder'

/**
 * Connects the store to what the system shows for the app: notifications and the launcher's quick
 * action. Mount it once storage has loaded. It renders only the quick action's supervisor dialog.
 */
export function BackgroundEffects() {
    useWeeklyReminder()
    useTimerAlerts()
    useNotificationTaps()
    useRootBackgroundColor()
    return useQuickAction()
}

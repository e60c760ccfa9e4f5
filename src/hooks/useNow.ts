import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { MS_PER_MINUTE } from '../domain/localDate'

/**
 * The current time, for rendering. It advances at each multiple of `intervalMs` after
 * `originMs` and when the app returns to the foreground.
 * Event handlers call `new Date()`.
 */
export function useNow(intervalMs = MS_PER_MINUTE, originMs = 0): Date {
    const [now, setNow] = useState(() => new Date())

    useEffect(() => {
        const updateNow = () => {
            setNow(new Date())
        }
        const timer = setTimeout(
            updateNow,
            intervalMs - ((Date.now() - (originMs % intervalMs)) % intervalMs),
        )
        const subscription = AppState.addEventListener('change', updateNow)
        return () => {
            clearTimeout(timer)
            subscription.remove()
        }
    }, [intervalMs, originMs, now])

    return now
}

import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

export function getPhoneTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** The phone's zone, for rendering. Intl is slow on Hermes, so it is read again only on foreground. */
export function usePhoneTimeZone(): string {
    const [timeZone, setTimeZone] = useState(getPhoneTimeZone)

    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => {
            setTimeZone(getPhoneTimeZone())
        })
        return () => {
            subscription.remove()
        }
    }, [])

    return timeZone
}

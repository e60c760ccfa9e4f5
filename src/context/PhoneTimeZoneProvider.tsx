import { createContext, useEffect, useState, type ReactNode } from 'react'
import { AppState } from 'react-native'

export const PhoneTimeZoneContext = createContext<string | null>(null)

export function getPhoneTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone
}

interface PhoneTimeZoneProviderProps {
    children: ReactNode
}

/** Intl is slow on Hermes, so the zone is read once for all screens, and again on foreground. */
export function PhoneTimeZoneProvider({
    children,
}: PhoneTimeZoneProviderProps) {
    const [timeZone, setTimeZone] = useState(getPhoneTimeZone)

    useEffect(() => {
        const subscription = AppState.addEventListener('change', (status) => {
            if (status === 'active') setTimeZone(getPhoneTimeZone())
        })
        return () => {
            subscription.remove()
        }
    }, [])

    return (
        <PhoneTimeZoneContext value={timeZone}>{children}</PhoneTimeZoneContext>
    )
}

import { use } from 'react'

import { PhoneTimeZoneContext } from '../context/PhoneTimeZoneProvider'

export function usePhoneTimeZone(): string {
    const timeZone = use(PhoneTimeZoneContext)
    if (timeZone === null)
        throw new Error('usePhoneTimeZone requires a PhoneTimeZoneProvider')
    return timeZone
}

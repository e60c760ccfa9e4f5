import { useState } from 'react'

import { useServices } from '../../context/ServicesProvider'
import { useDriveBreak, useRunningDrives } from '../../store/hooks'

/** The banner ad. Takes no space during any of the family's drives, after a failed load, or without a provider. */
export function AdSlot() {
    const { AdBanner } = useServices()
    const runningDrives = useRunningDrives()
    const driveBreak = useDriveBreak()
    const [hasLoadFailed, setHasLoadFailed] = useState(false)

    const isDriving = runningDrives.length > 0 || driveBreak !== null
    if (!AdBanner || isDriving || hasLoadFailed) return null
    return (
        <AdBanner
            onLoadError={() => {
                setHasLoadFailed(true)
            }}
        />
    )
}

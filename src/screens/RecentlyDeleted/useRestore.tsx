import { useRef, useState, type ReactNode } from 'react'

import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import type { Drive, Teen } from '../../domain/records'
import { isDoubleTap } from '../common/isDoubleTap'
import { OverlapDialog } from './OverlapDialog'

interface Restoration {
    restoreDrive: (drive: Drive) => void
    restoreTeen: (teen: Teen) => void
    /** Render this in the screen. */
    overlapDialog: ReactNode
}

export function useRestore(): Restoration {
    const actions = useActions()
    const showSnackbar = useSnackbar()
    const lastTapMsRef = useRef(-Infinity)
    const [blockedDrive, setBlockedDrive] = useState<Drive | null>(null)

    // A restored row leaves the list, so a double tap would also restore the next one.
    const acceptTap = () => {
        if (isDoubleTap(lastTapMsRef.current)) return false
        lastTapMsRef.current = Date.now()
        return true
    }

    const restoreDrive = (drive: Drive) => {
        if (!acceptTap()) return
        const result = actions.restoreDrive(drive.id)
        if (result.isOk) showSnackbar('Drive restored')
        else if (result.code === 'overlap') setBlockedDrive(drive)
        else showSnackbar(result.message)
    }

    const restoreTeen = (teen: Teen) => {
        if (!acceptTap()) return
        const result = actions.restoreTeen(teen.id)
        showSnackbar(
            result.isOk ? `${teen.name}’s log restored` : result.message,
        )
    }

    const overlapDialog = blockedDrive && (
        <OverlapDialog
            drive={blockedDrive}
            onDismiss={() => {
                setBlockedDrive(null)
            }}
        />
    )

    return { restoreDrive, restoreTeen, overlapDialog }
}

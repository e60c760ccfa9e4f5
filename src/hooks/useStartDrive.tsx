import { useRouter } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { SupervisorDialog } from '../components/SupervisorDialog'
import { useServices } from '../context/ServicesProvider'
import { useSnackbar } from '../context/SnackbarProvider'
import { useActions } from '../context/StoreProvider'
import { useOwnMember } from '../store/hooks'

interface DriveStarter {
    /** Starts the timer and opens Active drive. A teen member is asked for the adult first. */
    startDrive: (teenId: string) => void
    /** The question to a teen member. The caller renders it. */
    supervisorDialog: ReactNode
}

export function useStartDrive(): DriveStarter {
    const actions = useActions()
    const { haptics } = useServices()
    const router = useRouter()
    const showSnackbar = useSnackbar()
    const ownMember = useOwnMember()
    const [pendingTeenId, setPendingTeenId] = useState<string | null>(null)

    const startTimer = (teenId: string, supervisorId: string) => {
        setPendingTeenId(null)
        const result = actions.startDrive(teenId, supervisorId)
        if (!result.isOk) {
            showSnackbar(result.message)
            return
        }
        haptics.playImpact()
        router.navigate({
            pathname: '/active-drive',
            params: { driveId: result.driveId },
        })
    }

    return {
        startDrive: (teenId) => {
            if (ownMember?.role === 'adult') startTimer(teenId, ownMember.id)
            else setPendingTeenId(teenId)
        },
        supervisorDialog: pendingTeenId !== null && (
            <SupervisorDialog
                message="The timer starts when you choose. Then hand them the phone."
                onChoose={(supervisorId) => {
                    startTimer(pendingTeenId, supervisorId)
                }}
                onDismiss={() => {
                    setPendingTeenId(null)
                }}
            />
        ),
    }
}

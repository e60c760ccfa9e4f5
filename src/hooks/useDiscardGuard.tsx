import { usePreventRemove } from 'expo-router'
import { useState, type ReactNode } from 'react'

import { AppDialog } from '../components/AppDialog'

interface DiscardGuard {
    /** Render this in the screen. */
    discardDialog: ReactNode
    /** Call this before navigating away after a save or a delete. */
    allowLeaving: () => void
}

/** Asks before Back, the Android back button or the iOS swipe drops unsaved input. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
    const [isLeaving, setIsLeaving] = useState(false)
    const [blockedNavigation, setBlockedNavigation] = useState<{
        repeat: () => void
    } | null>(null)
    const disablePrevention = usePreventRemove(
        hasUnsavedChanges && !isLeaving,
        setBlockedNavigation,
    )

    const discardDialog = blockedNavigation && (
        <AppDialog
            title="Discard changes?"
            message="What you entered here hasn’t been saved."
            dismissLabel="Keep editing"
            onDismiss={() => {
                setBlockedNavigation(null)
            }}
            actions={[
                {
                    label: 'Discard',
                    isDestructive: true,
                    onPress: () => {
                        setIsLeaving(true)
                        setBlockedNavigation(null)
                        blockedNavigation.repeat()
                    },
                },
            ]}
        />
    )

    return {
        discardDialog,
        allowLeaving: () => {
            setIsLeaving(true)
            disablePrevention()
        },
    }
}

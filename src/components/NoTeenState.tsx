import { useState } from 'react'

import { useIsFirstSyncPending } from '../store/hooks'
import { AddTeenDialog } from './AddTeenDialog'
import { AppButton } from './AppButton'
import { EmptyState } from './EmptyState'

/** What a tab shows while the family has no teen, or the teens have not arrived yet. */
export function NoTeenState() {
    const isFirstSyncPending = useIsFirstSyncPending()
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    if (isFirstSyncPending) {
        return (
            <EmptyState
                icon="cloud-download-outline"
                title="Getting your family’s log"
                description="This takes a moment and needs a connection."
            />
        )
    }

    return (
        <EmptyState
            icon="account-plus-outline"
            title="No teen yet"
            description="Add a teen to start logging drives."
        >
            <AppButton
                mode="contained-tonal"
                label="Add teen"
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            />
            {isDialogOpen && (
                <AddTeenDialog
                    onDismiss={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </EmptyState>
    )
}

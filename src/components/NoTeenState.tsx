import { useState } from 'react'

import { AddTeenDialog } from './AddTeenDialog'
import { AppButton } from './AppButton'
import { EmptyState } from './EmptyState'

/** What a tab shows while the family has no teen. */
export function NoTeenState() {
    const [isDialogOpen, setIsDialogOpen] = useState(false)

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

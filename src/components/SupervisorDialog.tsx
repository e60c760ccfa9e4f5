import { useState } from 'react'
import { View } from 'react-native'

import { useActiveAdults } from '../store/hooks'
import { AddSupervisorDialog } from './AddSupervisorDialog'
import { AppDialog } from './AppDialog'
import { ChoiceRow } from './ChoiceRow'

interface SupervisorDialogProps {
    selectedId?: string
    onChoose: (supervisorId: string) => void
    onDismiss: () => void
}

/** Chooses the adult for a timed drive in one tap, or adds one who has no phone. */
export function SupervisorDialog({
    selectedId,
    onChoose,
    onDismiss,
}: SupervisorDialogProps) {
    const adults = useActiveAdults()
    const [isAdding, setIsAdding] = useState(false)

    if (isAdding || adults.length === 0)
        return <AddSupervisorDialog onAdded={onChoose} onDismiss={onDismiss} />

    return (
        <AppDialog
            title="Who is supervising?"
            onDismiss={onDismiss}
            actions={[
                {
                    label: 'Add supervisor',
                    onPress: () => {
                        setIsAdding(true)
                    },
                },
            ]}
        >
            <View role="radiogroup">
                {adults.map(({ id, name }) => (
                    <ChoiceRow
                        key={id}
                        label={name}
                        isSelected={id === selectedId}
                        onPress={() => {
                            onChoose(id)
                        }}
                    />
                ))}
            </View>
        </AppDialog>
    )
}

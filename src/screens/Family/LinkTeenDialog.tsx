import { View } from 'react-native'

import { AppDialog } from '../../components/AppDialog'
import { ChoiceRow } from '../../components/ChoiceRow'
import { useActions } from '../../context/StoreProvider'
import type { Member, Teen } from '../../domain/records'

interface LinkTeenDialogProps {
    teen: Teen
    teenMembers: readonly Member[]
    onDismiss: () => void
}

export function LinkTeenDialog({
    teen,
    teenMembers,
    onDismiss,
}: LinkTeenDialogProps) {
    const { linkTeen } = useActions()
    const linkedId =
        teenMembers.find(({ id }) => id === teen.memberId)?.id ?? null
    const options = [...teenMembers, { id: null, name: 'No one' }]

    return (
        <AppDialog
            title="Link to a phone"
            message={`Which member is ${teen.name}? Their phone will open on this log.`}
            onDismiss={onDismiss}
        >
            <View role="radiogroup">
                {options.map(({ id, name }) => (
                    <ChoiceRow
                        key={id ?? 'none'}
                        label={name}
                        isSelected={id === linkedId}
                        onPress={() => {
                            if (id !== linkedId) linkTeen(teen.id, id)
                            onDismiss()
                        }}
                    />
                ))}
            </View>
        </AppDialog>
    )
}

import { View } from 'react-native'

import { ActionRow } from '../../components/ActionRow'
import { AppDialog } from '../../components/AppDialog'
import { useShareCode } from '../../hooks/useShareCode'
import { useFamilyCode } from '../../store/hooks'

interface LastAdultDialogProps {
    onDelete: () => void
    onDismiss: () => void
}

export function LastAdultDialog({ onDelete, onDismiss }: LastAdultDialogProps) {
    const code = useFamilyCode()
    const { shareCode } = useShareCode()

    return (
        <AppDialog
            title="You’re the last adult"
            message="A family with a teen needs an adult with a phone. You can leave once another adult has joined, or you can delete the family."
            onDismiss={onDismiss}
        >
            <View>
                {code !== null && (
                    <ActionRow
                        icon="share-variant"
                        label="Share the code"
                        onPress={() => {
                            shareCode(code)
                        }}
                    />
                )}
                <ActionRow
                    icon="delete-outline"
                    tone="error"
                    label="Delete the family"
                    onPress={onDelete}
                />
            </View>
        </AppDialog>
    )
}

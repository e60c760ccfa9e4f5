import { useRouter } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { ActionRow } from '../../components/ActionRow'
import { AppDialog } from '../../components/AppDialog'
import { NameDialog } from '../../components/NameDialog'
import { useActions } from '../../context/StoreProvider'
import type { Teen } from '../../domain/records'
import { useMembers } from '../../store/hooks'
import { LinkTeenDialog } from './LinkTeenDialog'
import { RefusalActions } from './RefusalActions'
import { RemoveTeenDialog } from './RemoveTeenDialog'

interface TeenDialogProps {
    teen: Teen
    onDismiss: () => void
}

/** The actions on a teen, then the dialog of the chosen one. */
export function TeenDialog({ teen, onDismiss }: TeenDialogProps) {
    const router = useRouter()
    const { renameTeen } = useActions()
    const [action, setAction] = useState<'rename' | 'link' | 'remove'>()
    const teenMembers = useMembers().filter(
        (member) => member.active && member.role === 'teen',
    )

    if (action === 'rename') {
        return (
            <NameDialog
                title="Rename teen"
                message="This name prints on the PDF, so it should match the permit."
                fieldLabel="Teen’s name"
                submitLabel="Save"
                initialName={teen.name}
                onSubmit={(name) => renameTeen(teen.id, name)}
                onDismiss={onDismiss}
            />
        )
    }
    if (action === 'link') {
        return (
            <LinkTeenDialog
                teen={teen}
                teenMembers={teenMembers}
                onDismiss={onDismiss}
            />
        )
    }
    if (action === 'remove')
        return <RemoveTeenDialog teen={teen} onDismiss={onDismiss} />

    return (
        <AppDialog title={teen.name} dismissLabel="Close" onDismiss={onDismiss}>
            <View>
                <RefusalActions kind="teens" id={teen.id} />
                <ActionRow
                    icon="flag-checkered"
                    label={teen.goalType === null ? 'Set goal' : 'Change goal'}
                    onPress={() => {
                        onDismiss()
                        router.navigate({
                            pathname: '/goal',
                            params: { teenId: teen.id },
                        })
                    }}
                />
                <ActionRow
                    icon="pencil-outline"
                    label="Rename"
                    onPress={() => {
                        setAction('rename')
                    }}
                />
                {teenMembers.length > 0 && (
                    <ActionRow
                        icon="cellphone-link"
                        label="Link to a phone"
                        onPress={() => {
                            setAction('link')
                        }}
                    />
                )}
                <ActionRow
                    icon="account-remove-outline"
                    tone="error"
                    label="Remove teen"
                    onPress={() => {
                        setAction('remove')
                    }}
                />
            </View>
        </AppDialog>
    )
}

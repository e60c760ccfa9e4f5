import { useState } from 'react'
import { View } from 'react-native'

import { ActionRow } from '../../components/ActionRow'
import { AppDialog } from '../../components/AppDialog'
import { NameDialog } from '../../components/NameDialog'
import { useActions } from '../../context/StoreProvider'
import type { Member } from '../../domain/records'
import { CodeChangeDialog } from './CodeChangeDialog'
import { RefusalActions } from './RefusalActions'

interface MemberDialogProps {
    member: Member
    canRemove: boolean
    onDismiss: () => void
}

/** The actions on a member, then the dialog of the chosen one. */
export function MemberDialog({
    member,
    canRemove,
    onDismiss,
}: MemberDialogProps) {
    const { removeMember, renameMember } = useActions()
    const [action, setAction] = useState<'rename' | 'remove'>()

    if (action === 'rename') {
        return (
            <NameDialog
                title="Rename member"
                message="The new name also shows on past drives and the PDF."
                fieldLabel="Name"
                submitLabel="Save"
                initialName={member.name}
                onSubmit={(name) => renameMember(member.id, name)}
                onDismiss={onDismiss}
            />
        )
    }
    if (action === 'remove') {
        return (
            <CodeChangeDialog
                title={`Remove ${member.name}?`}
                message={`${member.hasDevice ? 'Their phone loses access, but their' : 'Their'} drives stay in the log. The family gets a new code, so the old one can’t be used to join.`}
                confirmLabel="Remove"
                successMessage={`${member.name} removed. The family has a new code.`}
                onConfirm={() => removeMember(member.id)}
                onDismiss={onDismiss}
            />
        )
    }

    return (
        <AppDialog
            title={member.name}
            dismissLabel="Close"
            onDismiss={onDismiss}
        >
            <View>
                <RefusalActions kind="members" id={member.id} />
                <ActionRow
                    icon="pencil-outline"
                    label="Rename"
                    onPress={() => {
                        setAction('rename')
                    }}
                />
                {canRemove && (
                    <ActionRow
                        icon="account-remove-outline"
                        tone="error"
                        label="Remove from family"
                        onPress={() => {
                            setAction('remove')
                        }}
                    />
                )}
            </View>
        </AppDialog>
    )
}

import { useState } from 'react'

import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { useActions } from '../../context/StoreProvider'
import { useFamilyCode, useOwnMember } from '../../store/hooks'
import { CodeChangeDialog } from './CodeChangeDialog'
import { DeleteFamilyDialog } from './DeleteFamilyDialog'
import { LeaveFamilyDialog } from './LeaveFamilyDialog'
import { useOtherPhones } from './useOtherPhones'

type DialogName = 'replaceCode' | 'leave' | 'delete'

export function MembershipActions() {
    const { replaceCode } = useActions()
    const isAdult = useOwnMember()?.role === 'adult'
    const hasCode = useFamilyCode() !== null
    const { isLastAdult } = useOtherPhones()
    const [dialogName, setDialogName] = useState<DialogName | null>(null)
    const closeDialog = () => {
        setDialogName(null)
    }
    const openDeleteDialog = () => {
        setDialogName('delete')
    }

    return (
        <Section title="Access">
            <RowGroup>
                {isAdult && hasCode && (
                    <ListRow
                        title="Replace code"
                        leading={<IconAvatar icon="key-change" />}
                        onPress={() => {
                            setDialogName('replaceCode')
                        }}
                    />
                )}
                <ListRow
                    title="Leave family"
                    titleTone="error"
                    leading={<IconAvatar icon="logout" tone="error" />}
                    onPress={() => {
                        setDialogName('leave')
                    }}
                />
                {isLastAdult && (
                    <ListRow
                        title="Delete family"
                        titleTone="error"
                        leading={
                            <IconAvatar icon="delete-outline" tone="error" />
                        }
                        onPress={openDeleteDialog}
                    />
                )}
            </RowGroup>
            {dialogName === 'replaceCode' && (
                <CodeChangeDialog
                    title="Replace the code?"
                    message="The current code will stop working. Everyone who has already joined keeps access."
                    confirmLabel="Replace"
                    successMessage="The family has a new code"
                    onConfirm={replaceCode}
                    onDismiss={closeDialog}
                />
            )}
            {dialogName === 'leave' && (
                <LeaveFamilyDialog
                    onDelete={openDeleteDialog}
                    onDismiss={closeDialog}
                />
            )}
            {dialogName === 'delete' && (
                <DeleteFamilyDialog onDismiss={closeDialog} />
            )}
        </Section>
    )
}

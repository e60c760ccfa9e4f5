import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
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
        <View style={styles.buttons}>
            {isAdult && hasCode && (
                <AppButton
                    mode="text"
                    label="Replace code"
                    onPress={() => {
                        setDialogName('replaceCode')
                    }}
                />
            )}
            <AppButton
                isDestructive
                mode="text"
                label="Leave family"
                onPress={() => {
                    setDialogName('leave')
                }}
            />
            {isLastAdult && (
                <AppButton
                    isDestructive
                    mode="text"
                    label="Delete family"
                    onPress={openDeleteDialog}
                />
            )}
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
        </View>
    )
}

const styles = StyleSheet.create({
    buttons: { alignItems: 'center' },
})

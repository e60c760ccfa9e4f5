import { useState } from 'react'

import { AppDialog } from '../../components/AppDialog'
import { FieldError } from '../../components/FieldError'
import { InfoNote } from '../../components/InfoNote'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { useFamilyCode, useTeens, useUnsentRecords } from '../../store/hooks'
import { LastAdultDialog } from './LastAdultDialog'
import { UnsentRecordList } from './UnsentRecordList'
import { useOtherPhones } from './useOtherPhones'
import { useServerAction } from './useServerAction'

interface LeaveFamilyDialogProps {
    /** Called when the last adult chooses to delete the family instead. */
    onDelete: () => void
    onDismiss: () => void
}

export function LeaveFamilyDialog({
    onDelete,
    onDismiss,
}: LeaveFamilyDialogProps) {
    const { leaveFamily } = useActions()
    const showSnackbar = useSnackbar()
    const code = useFamilyCode()
    const hasTeen = useTeens().length > 0
    const unsentRecords = useUnsentRecords()
    const { hasOtherPhone, isLastAdult } = useOtherPhones()
    const { isPending, error, runAction } = useServerAction()
    const [failureCode, setFailureCode] = useState<string | null>(null)
    const hasUploadFailed = failureCode === 'unsent_records'
    // Refused records show from the start, so that a double tap cannot drop them unseen.
    const lostRecords = unsentRecords.filter(
        ({ reason }) => hasUploadFailed || reason !== null,
    )

    if (failureCode === 'last_adult' || (isLastAdult && hasTeen))
        return <LastAdultDialog onDelete={onDelete} onDismiss={onDismiss} />

    const confirmLeaving = async () => {
        const result = await runAction(() =>
            leaveFamily({ discardsUnsentRecords: hasUploadFailed }),
        )
        if (result.isOk) showSnackbar('You left the family')
        else setFailureCode(result.code)
    }

    return (
        <AppDialog
            title="Leave the family?"
            message="The log will be erased from this phone. Your drives stay in the family’s log, and you can join again with the code."
            onDismiss={onDismiss}
            actions={[
                {
                    label: hasUploadFailed ? 'Leave anyway' : 'Leave',
                    isDestructive: true,
                    isLoading: isPending,
                    onPress: () => void confirmLeaving(),
                },
            ]}
        >
            {!hasOtherPhone && code !== null && (
                <InfoNote
                    icon="key-outline"
                    tone="default"
                    text={`No other phone has this log. Write down the code, ${code}, to get it back.`}
                />
            )}
            <FieldError message={error} />
            <UnsentRecordList records={lostRecords} />
        </AppDialog>
    )
}

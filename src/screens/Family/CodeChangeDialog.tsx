import { AppDialog } from '../../components/AppDialog'
import { FieldError } from '../../components/FieldError'
import { useSnackbar } from '../../context/SnackbarProvider'
import type { ActionResult } from '../../store/actionResult'
import { useServerAction } from './useServerAction'

interface CodeChangeDialogProps {
    title: string
    message: string
    confirmLabel: string
    successMessage: string
    onConfirm: () => Promise<ActionResult<string>>
    onDismiss: () => void
}

/** Confirms an action after which the old code stops working. A failure stays in the dialog. */
export function CodeChangeDialog({
    title,
    message,
    confirmLabel,
    successMessage,
    onConfirm,
    onDismiss,
}: CodeChangeDialogProps) {
    const showSnackbar = useSnackbar()
    const { isPending, error, runAction } = useServerAction()

    const confirmChange = async () => {
        const result = await runAction(onConfirm)
        if (!result.isOk) return
        onDismiss()
        showSnackbar(successMessage)
    }

    return (
        <AppDialog
            title={title}
            message={message}
            onDismiss={onDismiss}
            actions={[
                {
                    label: confirmLabel,
                    isDestructive: true,
                    isLoading: isPending,
                    onPress: () => void confirmChange(),
                },
            ]}
        >
            <FieldError message={error} />
        </AppDialog>
    )
}

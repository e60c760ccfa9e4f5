import { parseName } from '../domain/textInput'
import { useParsedField } from '../hooks/useParsedField'
import type { ActionResult } from '../store/actionResult'
import { AppDialog } from './AppDialog'
import { NameField } from './NameField'

interface NameDialogProps {
    title: string
    message?: string
    fieldLabel: string
    submitLabel: string
    initialName?: string
    /** Receives a valid name. A failure is shown under the field; success calls `onDismiss`. */
    onSubmit: (name: string) => ActionResult<string>
    onDismiss: () => void
}

export function NameDialog({
    title,
    message,
    fieldLabel,
    submitLabel,
    initialName = '',
    onSubmit,
    onDismiss,
}: NameDialogProps) {
    const nameField = useParsedField(parseName, initialName)

    const submitName = () => {
        const name = nameField.validateText()
        if (name === null) return
        const result = onSubmit(name)
        if (result.isOk) onDismiss()
        else nameField.setError(result.message)
    }

    return (
        <AppDialog
            title={title}
            message={message}
            onDismiss={onDismiss}
            actions={[{ label: submitLabel, onPress: submitName }]}
        >
            <NameField
                autoFocus
                label={fieldLabel}
                // A Portal renders one commit late, which moves the caret of a controlled input.
                defaultValue={initialName}
                error={nameField.inputProps.error}
                onChangeText={nameField.inputProps.onChangeText}
                onSubmitEditing={submitName}
            />
        </AppDialog>
    )
}

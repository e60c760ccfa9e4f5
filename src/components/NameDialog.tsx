import { useState } from 'react'

import { parseName } from '../domain/textInput'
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
    const [text, setText] = useState(initialName)
    const [error, setError] = useState<string | null>(null)

    const submitName = () => {
        const name = parseName(text)
        if (!name.isValid) {
            setError(name.error)
            return
        }
        const result = onSubmit(name.value)
        if (result.isOk) onDismiss()
        else setError(result.message)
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
                error={error}
                onChangeText={(newText) => {
                    setText(newText)
                    setError(null)
                }}
                onSubmitEditing={submitName}
            />
        </AppDialog>
    )
}

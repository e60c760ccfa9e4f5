import { useState } from 'react'

import { AppDialog } from '../../src/components/AppDialog'
import type { DateTimePickerProps } from '../../src/services/types'
import { useAppTheme } from '../../src/theme/theme'

export function BrowserDateTimePicker({
    mode,
    title,
    value,
    onConfirm,
    onDismiss,
}: DateTimePickerProps) {
    const theme = useAppTheme()
    const [draftValue, setDraftValue] = useState(value)

    return (
        <AppDialog
            title={title}
            onDismiss={onDismiss}
            actions={[
                {
                    label: 'OK',
                    isDisabled: draftValue === '',
                    onPress: () => {
                        onConfirm(draftValue)
                    },
                },
            ]}
        >
            <input
                type={mode}
                aria-label={title}
                value={draftValue}
                max={mode === 'date' ? '9999-12-31' : undefined}
                onChange={(event) => {
                    setDraftValue(event.target.value)
                }}
                style={{
                    padding: 16,
                    border: `1px solid ${theme.colors.outline}`,
                    borderRadius: 8,
                    background: 'none',
                    color: theme.colors.onSurface,
                    colorScheme: theme.dark ? 'dark' : 'light',
                    font: `18px ${theme.fonts.bodyLarge.fontFamily}`,
                }}
            />
        </AppDialog>
    )
}

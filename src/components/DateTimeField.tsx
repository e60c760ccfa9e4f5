import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { useServices } from '../context/ServicesProvider'
import type { DateTimePickerProps } from '../services/types'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { useAppTheme } from '../theme/theme'
import { AppText } from './AppText'
import { FieldError } from './FieldError'

interface DateTimeFieldProps extends Pick<
    DateTimePickerProps,
    'mode' | 'value'
> {
    label: string
    /** `value` as the user reads it. */
    text: string
    /** Shows `text` as a placeholder; `value` is then only where the picker opens. */
    isEmpty?: boolean
    /** True outlines the field without a message, for an error shown under a row of fields. */
    error?: string | boolean | null
    onChange: (value: string) => void
}

/** Looks like a TextField and opens the platform's picker. */
export function DateTimeField({
    mode,
    value,
    label,
    text,
    isEmpty = false,
    error,
    onChange,
}: DateTimeFieldProps) {
    const { DateTimePicker } = useServices()
    const { colors } = useAppTheme()
    const [isPickerOpen, setIsPickerOpen] = useState(false)

    return (
        <View style={styles.field}>
            <TouchableRipple
                borderless
                role="button"
                aria-label={`${label}, ${text}`}
                onPress={() => {
                    Keyboard.dismiss()
                    setIsPickerOpen(true)
                }}
                style={[
                    styles.outline,
                    { borderColor: error ? colors.error : colors.outline },
                ]}
            >
                <View style={styles.row}>
                    <AppText
                        variant="bodyLarge"
                        tone={isEmpty ? 'muted' : 'default'}
                        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                        style={styles.text}
                    >
                        {text}
                    </AppText>
                    <Icon
                        source={mode === 'date' ? 'calendar' : 'clock-outline'}
                        size={24}
                        color={colors.onSurfaceVariant}
                    />
                </View>
            </TouchableRipple>
            <View
                aria-hidden
                style={[styles.label, { backgroundColor: colors.background }]}
            >
                <AppText
                    variant="bodySmall"
                    tone={error ? 'error' : 'muted'}
                    maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                    style={styles.labelText}
                >
                    {label}
                </AppText>
            </View>
            <FieldError message={typeof error === 'string' ? error : null} />
            {isPickerOpen && (
                <DateTimePicker
                    mode={mode}
                    title={label}
                    value={value}
                    onConfirm={(pickedValue) => {
                        setIsPickerOpen(false)
                        onChange(pickedValue)
                    }}
                    onDismiss={() => {
                        setIsPickerOpen(false)
                    }}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: 6, paddingTop: 6 },
    outline: { borderWidth: 1, borderRadius: 8 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 54,
        paddingLeft: 15,
        paddingRight: 12,
    },
    text: { flex: 1 },
    label: {
        position: 'absolute',
        top: -2,
        left: 12,
        paddingHorizontal: 4,
        pointerEvents: 'none',
    },
    labelText: { fontSize: 12, lineHeight: 16 },
})

import { StyleSheet, View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'

import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { AppText } from './AppText'
import { FieldError } from './FieldError'

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error'> {
    label: string
    error?: string | null
    /** Shown under the field while there is no error. */
    hint?: string
}

export function TextField({
    label,
    error,
    hint,
    ...inputProps
}: TextFieldProps) {
    return (
        <View style={styles.field}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                error={Boolean(error)}
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                outlineStyle={styles.outline}
                // By default the keyboard closes before the next field opens it again.
                submitBehavior={
                    inputProps.returnKeyType === 'next' ? 'submit' : undefined
                }
                {...inputProps}
            />
            <FieldError message={error} />
            {hint && !error ? (
                <AppText variant="bodySmall" tone="muted" style={styles.hint}>
                    {hint}
                </AppText>
            ) : null}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    outline: { borderRadius: 8 },
    hint: { paddingHorizontal: 4 },
})

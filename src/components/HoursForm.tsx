import { useState } from 'react'
import { Keyboard, Platform } from 'react-native'

import { formatDurationInWords } from '../domain/formatDuration'
import {
    parseHours,
    type HoursFormErrors,
    type HoursFormResult,
    type HoursFormValues,
} from '../domain/goalInput'
import { useDiscardGuard } from '../hooks/useDiscardGuard'
import { AppButton } from './AppButton'
import { AppHeader } from './AppHeader'
import { AppText } from './AppText'
import { InfoNote } from './InfoNote'
import { ScreenLayout } from './ScreenLayout'
import { TextField } from './TextField'

const FIELDS = [
    { name: 'total', label: 'Total hours', hint: 'Like 40 or 12.5' },
    {
        name: 'night',
        label: 'Night hours',
        hint: 'Optional. Part of the total.',
    },
    {
        name: 'weather',
        label: 'Bad-weather hours',
        hint: 'Optional. Part of the total.',
    },
] as const

// Only iOS has a number keyboard with the colon of "12:30".
const KEYBOARD_TYPE =
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'

/** Spells out a fraction of an hour, because "12.30" is easily typed for 12 hours 30 minutes. */
function describeFraction(text: string): string | null {
    const minutes = parseHours(text)
    return minutes.isValid && minutes.value % 60 !== 0
        ? formatDurationInWords(minutes.value)
        : null
}

interface HoursFormProps<Value> {
    title: string
    introduction: string
    note: string
    submitLabel: string
    initialValues: HoursFormValues
    parseValues: (values: HoursFormValues) => HoursFormResult<Value>
    /** Saves the value and closes the screen. */
    onSubmit: (value: Value) => void
}

/** A screen that takes total, night and bad-weather hours. */
export function HoursForm<Value>({
    title,
    introduction,
    note,
    submitLabel,
    initialValues,
    parseValues,
    onSubmit,
}: HoursFormProps<Value>) {
    const [edits, setEdits] = useState<Partial<HoursFormValues>>({})
    const [errors, setErrors] = useState<HoursFormErrors>({})
    const [isSaved, setIsSaved] = useState(false)
    const values = { ...initialValues, ...edits }
    const { discardDialog, allowLeaving } = useDiscardGuard(
        FIELDS.some(({ name }) => values[name] !== initialValues[name]),
    )

    const submitValues = () => {
        Keyboard.dismiss()
        const result = parseValues(values)
        if (!result.isValid) {
            setErrors(result.errors)
            return
        }
        setIsSaved(true)
        allowLeaving()
        onSubmit(result.value)
    }

    return (
        <ScreenLayout
            header={<AppHeader title={title} />}
            footer={
                <AppButton
                    size="large"
                    label={submitLabel}
                    // A second tap during the closing transition would go back twice.
                    onPress={isSaved ? undefined : submitValues}
                />
            }
        >
            <AppText variant="bodyLarge" tone="muted">
                {introduction}
            </AppText>
            {FIELDS.map(({ name, label, hint }) => (
                <TextField
                    key={name}
                    label={label}
                    hint={describeFraction(values[name]) ?? hint}
                    keyboardType={KEYBOARD_TYPE}
                    returnKeyType="done"
                    value={values[name]}
                    error={errors[name]}
                    onChangeText={(text) => {
                        setEdits({ ...edits, [name]: text })
                        // The other fields' errors can depend on the total.
                        setErrors(
                            name === 'total'
                                ? {}
                                : { ...errors, [name]: undefined },
                        )
                    }}
                />
            ))}
            <InfoNote text={note} />
            {discardDialog}
        </ScreenLayout>
    )
}

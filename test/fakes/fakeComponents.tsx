import { screen, type userEvent } from '@testing-library/react-native'
import { useEffect } from 'react'
import { Button, Text, TextInput, View } from 'react-native'

import type {
    AdBannerProps,
    DateTimePickerProps,
} from '../../src/services/types'

const PICKER_LABEL = 'Picker value'

export function FakeDateTimePicker({
    value,
    onConfirm,
    onDismiss,
}: DateTimePickerProps) {
    return (
        <View>
            <TextInput
                aria-label={PICKER_LABEL}
                defaultValue={value}
                onEndEditing={(event) => {
                    onConfirm(event.nativeEvent.text)
                }}
            />
            <Button title="Dismiss picker" onPress={onDismiss} />
        </View>
    )
}

/** Opens the picker of the button named "<fieldLabel>, ..." and confirms `value` (YYYY-MM-DD or HH:mm). */
export async function pickDateTime(
    user: ReturnType<typeof userEvent.setup>,
    fieldLabel: string,
    value: string,
) {
    const escapedLabel = fieldLabel.replace(/[()]/g, '\\$&')
    await user.press(
        screen.getByRole('button', { name: new RegExp(`^${escapedLabel}, `) }),
    )
    await user.paste(screen.getByLabelText(PICKER_LABEL), value)
}

/** Find it with `getByTestId('keep-awake')`. */
export function FakeKeepAwake() {
    return <View testID="keep-awake" />
}

/** Find it with `getByText('Test ad')`. */
export function FakeAdBanner() {
    return <Text>Test ad</Text>
}

export function FailingAdBanner({ onLoadError }: AdBannerProps) {
    useEffect(onLoadError, [onLoadError])
    return <FakeAdBanner />
}

import NativeDateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppDialog } from '../../components/AppDialog'
import { useAppTheme } from '../../theme/theme'
import type { DateTimePickerProps } from '../types'
import { PICKER_TIME_ZONE, toPickerDate, toWallClockValue } from './pickerDate'

/** The iOS picker is a plain view, so the app supplies the dialog. */
export function IosDateTimePicker({
    mode,
    title,
    value,
    onConfirm,
    onDismiss,
}: DateTimePickerProps) {
    const theme = useAppTheme()
    const [date, setDate] = useState(() => toPickerDate(mode, value))

    return (
        <AppDialog
            title={title}
            onDismiss={onDismiss}
            actions={[
                {
                    label: 'OK',
                    onPress: () => {
                        onConfirm(toWallClockValue(mode, date))
                    },
                },
            ]}
        >
            <View style={styles.container}>
                <NativeDateTimePicker
                    testID="native-picker"
                    mode={mode}
                    display={mode === 'date' ? 'inline' : 'spinner'}
                    value={date}
                    timeZoneName={PICKER_TIME_ZONE}
                    accentColor={theme.colors.primary}
                    themeVariant={theme.dark ? 'dark' : 'light'}
                    onValueChange={(_event, pickedDate) => {
                        setDate(pickedDate)
                    }}
                />
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    // The picker is about 320 points wide and needs the dialog's padding too.
    container: { alignItems: 'center', marginHorizontal: -24 },
})

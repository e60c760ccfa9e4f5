import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../../context/ServicesProvider'
import type { DateTimePickerProps } from '../types'
import { PICKER_TIME_ZONE, toPickerDate, toWallClockValue } from './pickerDate'

/** Opens the system dialog once. The library's component would reset it at each render. */
export function AndroidDateTimePicker({
    mode,
    value,
    onConfirm,
    onDismiss,
}: DateTimePickerProps) {
    const { crashReporter } = useServices()
    const getInitialDate = useEffectEvent(() => toPickerDate(mode, value))
    const confirmValue = useEffectEvent(onConfirm)
    const dismissPicker = useEffectEvent(onDismiss)

    useEffect(() => {
        DateTimePickerAndroid.open({
            mode,
            value: getInitialDate(),
            timeZoneName: PICKER_TIME_ZONE,
            onValueChange: (_event, date) => {
                confirmValue(toWallClockValue(mode, date))
            },
            onDismiss: () => {
                dismissPicker()
            },
            onError: (error) => {
                crashReporter.reportError(error)
                dismissPicker()
            },
        })
        return () => {
            DateTimePickerAndroid.dismiss(mode).catch(crashReporter.reportError)
        }
    }, [mode, crashReporter])

    return null
}

import { useState } from 'react'

import { useServices } from '../../context/ServicesProvider'
import { formatLocalTime } from '../../domain/formatDate'
import { ValueRow } from './ValueRow'

interface TimeRowProps {
    /** HH:mm */
    time: string
    onChange: (time: string) => void
}

export function TimeRow({ time, onChange }: TimeRowProps) {
    const { DateTimePicker } = useServices()
    const [isPickerOpen, setIsPickerOpen] = useState(false)

    return (
        <>
            <ValueRow
                icon="clock-outline"
                label="Time"
                text={formatLocalTime(time)}
                onPress={() => {
                    setIsPickerOpen(true)
                }}
            />
            {isPickerOpen && (
                <DateTimePicker
                    mode="time"
                    title="Time"
                    value={time}
                    onConfirm={(pickedTime) => {
                        setIsPickerOpen(false)
                        onChange(pickedTime)
                    }}
                    onDismiss={() => {
                        setIsPickerOpen(false)
                    }}
                />
            )}
        </>
    )
}

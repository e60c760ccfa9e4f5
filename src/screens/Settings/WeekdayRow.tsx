import { useState } from 'react'
import { View } from 'react-native'

import { AppDialog } from '../../components/AppDialog'
import { ChoiceRow } from '../../components/ChoiceRow'
import { formatWeekday } from '../../domain/formatDate'
import { ValueRow } from './ValueRow'

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

interface WeekdayRowProps {
    weekday: number
    onChange: (weekday: number) => void
}

export function WeekdayRow({ weekday, onChange }: WeekdayRowProps) {
    const [isDialogOpen, setIsDialogOpen] = useState(false)

    return (
        <>
            <ValueRow
                icon="calendar"
                label="Day"
                text={formatWeekday(weekday)}
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            />
            {isDialogOpen && (
                <AppDialog
                    title="Day"
                    onDismiss={() => {
                        setIsDialogOpen(false)
                    }}
                >
                    <View role="radiogroup">
                        {WEEKDAYS.map((option) => (
                            <ChoiceRow
                                key={option}
                                label={formatWeekday(option)}
                                isSelected={option === weekday}
                                onPress={() => {
                                    setIsDialogOpen(false)
                                    onChange(option)
                                }}
                            />
                        ))}
                    </View>
                </AppDialog>
            )}
        </>
    )
}

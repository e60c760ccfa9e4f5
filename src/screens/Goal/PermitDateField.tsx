import { StyleSheet, View } from 'react-native'

import { DateTimeField } from '../../components/DateTimeField'
import { HeaderAction } from '../../components/HeaderAction'
import { formatShortDate } from '../../domain/formatDate'
import type { LocalDate } from '../../domain/localDate'

interface PermitDateFieldProps {
    date: LocalDate | null
    today: LocalDate
    error: string | null
    onChange: (date: LocalDate | null) => void
}

export function PermitDateField({
    date,
    today,
    error,
    onChange,
}: PermitDateFieldProps) {
    return (
        <View style={styles.row}>
            <View style={styles.field}>
                <DateTimeField
                    mode="date"
                    label="Permit issued (optional)"
                    value={date ?? today}
                    text={date === null ? 'Not set' : formatShortDate(date)}
                    isEmpty={date === null}
                    error={error}
                    onChange={onChange}
                />
            </View>
            {date !== null && (
                <View style={styles.clearButton}>
                    <HeaderAction
                        icon="close"
                        label="Clear permit date"
                        onPress={() => {
                            onChange(null)
                        }}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    field: { flex: 1 },
    clearButton: { paddingTop: 10, paddingLeft: 4 },
})

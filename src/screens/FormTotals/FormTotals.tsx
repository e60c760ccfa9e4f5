import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { ButtonRow } from '../../components/ButtonRow'
import { EmptyState } from '../../components/EmptyState'
import { ExportPdfButton } from '../../components/ExportPdfButton'
import { InfoNote } from '../../components/InfoNote'
import { RowGroup } from '../../components/RowGroup'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useServices } from '../../context/ServicesProvider'
import { listLogReasons } from '../../domain/countingReasons'
import { formatDurationInWords } from '../../domain/formatDuration'
import {
    buildFormTotalsText,
    listFormTotalsRows,
} from '../../domain/formTotals'
import type { Teen } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { useDeviceTask } from '../../hooks/useDeviceTask'
import { useDrives } from '../../store/hooks'
import { FigureRow } from './FigureRow'
import { StateFormCard } from './StateFormCard'

interface FormTotalsProps {
    header: ReactNode
    teen: Teen
}

export function FormTotals({ header, teen }: FormTotalsProps) {
    const { exporter } = useServices()
    const runDeviceTask = useDeviceTask()
    const log = getCountedLog(teen, useDrives(teen.id))

    if (log.logged.totalMinutes === 0) {
        return (
            <ScreenLayout header={header}>
                <StateFormCard log={log} />
                <EmptyState
                    icon="clipboard-text-outline"
                    title="No hours yet"
                    description="Log a drive, and the totals for the form will be here, ready to copy."
                />
            </ScreenLayout>
        )
    }

    const copyText = (text: string, success: string) => {
        void runDeviceTask(() => exporter.copyText(text), {
            success,
            failure: 'Couldn’t copy. Try again.',
        })
    }
    const notes = [
        ...listLogReasons(log),
        teen.priorMinutes > 0 &&
            `Includes ${formatDurationInWords(teen.priorMinutes)} entered as earlier hours.`,
    ].filter(Boolean)

    const footer = (
        <ButtonRow>
            <AppButton
                compact
                size="large"
                mode="contained-tonal"
                label="Copy all"
                onPress={() => {
                    copyText(buildFormTotalsText(log), 'All totals copied')
                }}
            />
            <ExportPdfButton compact size="large" teen={teen} />
        </ButtonRow>
    )

    return (
        <ScreenLayout header={header} footer={footer}>
            <StateFormCard log={log} />
            <RowGroup>
                {listFormTotalsRows(log).map((row) => (
                    <FigureRow
                        key={row.key}
                        row={row}
                        onPress={() => {
                            copyText(row.value, `Copied ${row.value}`)
                        }}
                    />
                ))}
            </RowGroup>
            {notes.length > 0 && (
                <View style={styles.notes}>
                    <InfoNote text={notes.join(' ')} />
                </View>
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    notes: { paddingHorizontal: 4 },
})

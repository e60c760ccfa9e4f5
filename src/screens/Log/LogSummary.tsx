import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppText } from '../../components/AppText'
import { ButtonRow } from '../../components/ButtonRow'
import { Card } from '../../components/Card'
import { ExportPdfButton } from '../../components/ExportPdfButton'
import { InfoNote } from '../../components/InfoNote'
import { describeCountedDifference } from '../../domain/countingReasons'
import { calculateProgress, type CategoryProgress } from '../../domain/progress'
import type { CountedLog } from '../../domain/totals'
import { useHasLargeText } from '../../hooks/useHasLargeText'
import type { Tone } from '../../theme/theme'

interface LogSummaryProps {
    log: CountedLog
}

export function LogSummary({ log }: LogSummaryProps) {
    const router = useRouter()
    const { total, night, weather } = calculateProgress(log)
    const difference = describeCountedDifference(log)

    return (
        <Card style={styles.card}>
            <View style={styles.figures}>
                <SummaryFigure progress={total} tone="default" />
                <SummaryFigure progress={night} tone="night" />
                <SummaryFigure progress={weather} tone="weather" />
            </View>
            {difference !== null && <InfoNote text={difference} />}
            <ButtonRow>
                <ExportPdfButton compact icon="file-pdf-box" teen={log.teen} />
                <AppButton
                    compact
                    mode="contained-tonal"
                    icon="content-copy"
                    label="Form totals"
                    onPress={() => {
                        router.navigate('/form-totals')
                    }}
                />
            </ButtonRow>
        </Card>
    )
}

interface SummaryFigureProps {
    progress: CategoryProgress
    tone: Tone
}

function SummaryFigure({ progress, tone }: SummaryFigureProps) {
    const { label, hoursText } = progress
    const hasLargeText = useHasLargeText()
    return (
        <View
            accessible
            aria-label={`${label}, ${hoursText} hours`}
            style={[styles.figure, !hasLargeText && styles.equalWidth]}
        >
            <AppText variant="bodySmall" tone="muted" style={styles.label}>
                {label}
            </AppText>
            <AppText variant="titleLarge" tone={tone} style={styles.hours}>
                {hoursText} h
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        gap: 8,
    },
    figure: { flexGrow: 1, alignItems: 'center' },
    equalWidth: { flexBasis: '30%' },
    label: { textAlign: 'center' },
    hours: { fontWeight: '500' },
})

import { useRouter } from 'expo-router'
import { ActivityIndicator } from 'react-native-paper'

import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { formatLongDate } from '../../domain/formatDate'
import { findHoldingPeriod } from '../../domain/holdingPeriod'
import type { LocalDate } from '../../domain/localDate'
import type { CountedLog } from '../../domain/totals'
import { useExportPdf } from '../../hooks/useExportPdf'

interface NextStepsProps {
    log: CountedLog
    today: LocalDate
}

/** What remains between a met goal and the license. */
export function NextSteps({ log, today }: NextStepsProps) {
    const router = useRouter()
    const { exportPdf, isExporting } = useExportPdf()
    const { teen, goal } = log
    const holdingPeriod = findHoldingPeriod(log, today)

    return (
        <Section title="Next steps">
            <RowGroup>
                {holdingPeriod?.isOver === false && (
                    <ListRow
                        title={
                            holdingPeriod.endDate === null
                                ? 'Add the permit date'
                                : `Keep practicing until ${formatLongDate(holdingPeriod.endDate, today)}`
                        }
                        description={
                            holdingPeriod.isFromPermitDate
                                ? `The ${holdingPeriod.name} must end before ${teen.name} can apply.`
                                : `The ${holdingPeriod.name} runs from the permit date. Add it for the exact day.`
                        }
                        leading={<IconAvatar icon="calendar-clock" />}
                        hasChevron
                        onPress={() => {
                            router.navigate({
                                pathname: '/goal',
                                params: { teenId: teen.id },
                            })
                        }}
                    />
                )}
                <ListRow
                    title="Export PDF"
                    description="Every drive, ready to print and sign"
                    leading={<IconAvatar icon="file-sign" />}
                    trailing={
                        isExporting && (
                            <ActivityIndicator aria-label="Exporting" />
                        )
                    }
                    hasChevron={!isExporting}
                    onPress={() => {
                        exportPdf(teen)
                    }}
                />
                <ListRow
                    title="Copy the totals onto the form"
                    description={
                        goal.rule?.formName ??
                        'Your licensing office’s certification'
                    }
                    leading={<IconAvatar icon="clipboard-text-outline" />}
                    hasChevron
                    onPress={() => {
                        router.navigate('/form-totals')
                    }}
                />
            </RowGroup>
        </Section>
    )
}

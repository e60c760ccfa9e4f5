import { useRouter } from 'expo-router'
import { StyleSheet } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppHeader } from '../../components/AppHeader'
import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { EmptyState } from '../../components/EmptyState'
import { InfoNote } from '../../components/InfoNote'
import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { describeCountedDifference } from '../../domain/countingReasons'
import type { Teen } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { useToday } from '../../hooks/useToday'
import { useDrives, useSelectedTeen } from '../../store/hooks'
import { MilestoneRows } from './MilestoneRows'
import { buildHeadline } from './progressText'
import { RunningTotalChart } from './RunningTotalChart'
import { SupervisorCard } from './SupervisorCard'
import { WeeklyHoursCard } from './WeeklyHoursCard'

export function ProgressScreen() {
    const teen = useSelectedTeen()
    const title = teen ? `${teen.name}’s progress` : 'Progress'
    return (
        <ScreenLayout header={<AppHeader title={title} />}>
            {teen ? <TeenProgress teen={teen} /> : <NoTeenState />}
        </ScreenLayout>
    )
}

interface TeenProgressProps {
    teen: Teen
}

function TeenProgress({ teen }: TeenProgressProps) {
    const router = useRouter()
    const today = useToday(teen.timeZone)
    const log = getCountedLog(teen, useDrives(teen.id))
    const { title, description } = buildHeadline(log, today)
    const hasDrives = log.drives.length > 0
    const countedNote = describeCountedDifference(log)

    return (
        <>
            <Card style={styles.headlineCard}>
                <AppText role="heading" variant="titleMedium">
                    {title}
                </AppText>
                <AppText variant="bodySmall" tone="muted">
                    {description}
                </AppText>
                {log.counted.totalMinutes > 0 && (
                    <RunningTotalChart log={log} today={today} />
                )}
            </Card>
            {hasDrives && (
                <>
                    <WeeklyHoursCard log={log} today={today} />
                    <SupervisorCard log={log} />
                </>
            )}
            <MilestoneRows log={log} today={today} />
            {!hasDrives && (
                <EmptyState
                    icon="chart-bar"
                    title="No drives to chart yet"
                    description="Hours per week and by supervisor appear after the first drive."
                >
                    <AppButton
                        mode="text"
                        label="Add a drive"
                        onPress={() => {
                            router.navigate('/drive')
                        }}
                    />
                </EmptyState>
            )}
            {countedNote !== null && (
                <InfoNote
                    text={`The charts show counted hours. ${countedNote}`}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    headlineCard: { gap: 2 },
})

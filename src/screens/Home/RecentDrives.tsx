import { useRouter } from 'expo-router'

import { AppButton } from '../../components/AppButton'
import { DriveRow } from '../../components/DriveRow'
import { EmptyState } from '../../components/EmptyState'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import type { LocalDate } from '../../domain/localDate'
import { listRecentDrives } from '../../domain/logDays'
import type { CountedLog } from '../../domain/totals'
import { useTrips } from '../../hooks/useTrips'

const RECENT_DRIVE_COUNT = 3

interface RecentDrivesProps {
    log: CountedLog
    today: LocalDate
}

export function RecentDrives({ log, today }: RecentDrivesProps) {
    const router = useRouter()
    const { teen } = log
    const isDriving = useTrips().some(({ teenId }) => teenId === teen.id)
    const drives = listRecentDrives(log, RECENT_DRIVE_COUNT)

    if (drives.length === 0) {
        return (
            <EmptyState
                icon="steering"
                title={
                    isDriving
                        ? 'The first drive is underway.'
                        : 'No drives yet – tap Start drive.'
                }
            >
                <AppButton
                    mode="text"
                    label={
                        teen.priorMinutes > 0
                            ? 'Edit earlier hours'
                            : 'Add hours you already have'
                    }
                    onPress={() => {
                        router.navigate({
                            pathname: '/earlier-hours',
                            params: { teenId: teen.id },
                        })
                    }}
                />
            </EmptyState>
        )
    }
    return (
        <Section
            title="Recent drives"
            action={{
                label: 'See all',
                onPress: () => {
                    router.navigate('/log')
                },
            }}
        >
            <RowGroup>
                {drives.map((countedDrive) => (
                    <DriveRow
                        key={countedDrive.drive.id}
                        variant="recent"
                        countedDrive={countedDrive}
                        today={today}
                    />
                ))}
            </RowGroup>
        </Section>
    )
}

import { useRouter } from 'expo-router'
import { View } from 'react-native'

import { Card } from '../../components/Card'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { getSyncLabel, SyncBadge } from '../../components/SyncBadge'
import { formatDuration } from '../../domain/formatDuration'
import type { Teen } from '../../domain/records'
import { useSyncStatus } from '../../store/hooks'

interface EarlierHoursRowProps {
    teen: Teen
}

/** Accounts for the part of the summary that no drive explains. */
export function EarlierHoursRow({ teen }: EarlierHoursRowProps) {
    const router = useRouter()
    const { priorMinutes, priorNightMinutes, priorWeatherMinutes } = teen
    const parts = [
        formatDuration(priorMinutes),
        priorNightMinutes > 0 && `${formatDuration(priorNightMinutes)} night`,
        priorWeatherMinutes > 0 &&
            `${formatDuration(priorWeatherMinutes)} bad weather`,
    ]
    const description = parts.filter(Boolean).join(' · ')
    const syncLabel = getSyncLabel(useSyncStatus('teens', teen.id))

    return (
        <Card isPadded={false}>
            <ListRow
                title="Earlier hours"
                description={description}
                aria-label={['Earlier hours', description, syncLabel]
                    .filter(Boolean)
                    .join(', ')}
                leading={<IconAvatar icon="history" />}
                trailing={
                    <View>
                        <SyncBadge kind="teens" id={teen.id} />
                    </View>
                }
                hasChevron
                onPress={() => {
                    router.navigate({
                        pathname: '/earlier-hours',
                        params: { teenId: teen.id },
                    })
                }}
            />
        </Card>
    )
}

import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { SyncBadge } from '../../components/SyncBadge'
import { formatTime } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import type { Trip } from '../../hooks/useTrips'
import { useEarlierTripMinutes, useIsOffline, useTeen } from '../../store/hooks'
import { TripTimer } from './TripTimer'

interface TripHeadlineProps {
    trip: Trip
}

/** Who is driving, for how long and since when. */
export function TripHeadline({ trip }: TripHeadlineProps) {
    const teen = useTeen(trip.teenId)
    const phoneTimeZone = usePhoneTimeZone()
    const earlierMinutes = useEarlierTripMinutes(trip.driveId)
    const isOffline = useIsOffline()
    const timeZone =
        trip.runningDrive?.timeZone ?? teen?.timeZone ?? phoneTimeZone
    const time = formatTime(trip.since, timeZone, phoneTimeZone)
    const runningCaption =
        earlierMinutes > 0
            ? `Resumed ${time} after ${formatDuration(earlierMinutes)} of driving`
            : `Started ${time}`

    return (
        <View style={styles.headline}>
            <AppText variant="bodyLarge" tone="muted" style={styles.name}>
                {teen?.name}{' '}
                {trip.runningDrive ? 'is driving' : 'is on a break'}
            </AppText>
            <TripTimer trip={trip} />
            <AppText tone="muted" style={styles.caption}>
                {trip.runningDrive ? runningCaption : `Paused ${time}`}
            </AppText>
            {/* Online, the badge would flash and shift the controls at each tap. */}
            {isOffline && (
                <View>
                    <SyncBadge kind="drives" id={trip.driveId} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    headline: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
    },
    name: { fontSize: 18, textAlign: 'center' },
    caption: { fontSize: 15, textAlign: 'center' },
})

import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { SyncBadge } from '../../components/SyncBadge'
import { formatRelativeDay, formatTime } from '../../domain/formatDate'
import { toLocalDate } from '../../domain/zonedTime'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useToday } from '../../hooks/useToday'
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
    const today = useToday(timeZone)
    const date = toLocalDate(trip.since, timeZone)
    const day = date === today ? '' : ` · ${formatRelativeDay(date, today)}`
    const time = formatTime(trip.since, timeZone, phoneTimeZone) + day
    const runningVerb = earlierMinutes > 0 ? 'Resumed' : 'Started'

    return (
        <View style={styles.headline}>
            <AppText variant="bodyLarge" tone="muted" style={styles.name}>
                {teen?.name}{' '}
                {trip.runningDrive ? 'is driving' : 'is on a break'}
            </AppText>
            <TripTimer trip={trip} />
            <AppText tone="muted" style={styles.caption}>
                {trip.runningDrive ? runningVerb : 'Paused'} {time}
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

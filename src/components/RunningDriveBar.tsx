import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { formatElapsed } from '../domain/formatDuration'
import { useTripElapsedMs, useTrips, type Trip } from '../hooks/useTrips'
import { useTeen } from '../store/hooks'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../theme/metrics'
import { useToneColors } from '../theme/theme'
import { AppText } from './AppText'
import { rowStyles } from './rowStyles'

/** A bar for each running drive or break, which leads back to Active drive. */
export function RunningDriveBar() {
    return useTrips().map((trip) => <TripBar key={trip.driveId} trip={trip} />)
}

interface TripBarProps {
    trip: Trip
}

function TripBar({ trip }: TripBarProps) {
    const router = useRouter()
    const { container, onContainer } = useToneColors('primary')
    const teenName = useTeen(trip.teenId)?.name ?? ''
    const status = trip.runningDrive ? 'is driving' : 'is on a break'

    return (
        <TouchableRipple
            role="button"
            aria-label={`${teenName} ${status}. Open the timer`}
            onPress={() => {
                router.navigate({
                    pathname: '/active-drive',
                    params: { driveId: trip.driveId },
                })
            }}
            style={{ backgroundColor: container }}
        >
            <View style={[rowStyles.row, styles.row]}>
                <Icon
                    source={trip.runningDrive ? 'steering' : 'pause'}
                    size={22}
                    color={onContainer}
                />
                <AppText
                    variant="titleSmall"
                    numberOfLines={2}
                    maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                    style={[rowStyles.text, { color: onContainer }]}
                >
                    {teenName} {status}
                </AppText>
                <TripBarTimer trip={trip} />
                <Icon source="chevron-up" size={22} color={onContainer} />
            </View>
        </TouchableRipple>
    )
}

function TripBarTimer({ trip }: TripBarProps) {
    const { onContainer } = useToneColors('primary')
    const elapsedMs = useTripElapsedMs(trip)
    return (
        <AppText
            variant="titleMedium"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={{ color: onContainer }}
        >
            {formatElapsed(elapsedMs)}
        </AppText>
    )
}

const styles = StyleSheet.create({
    row: { gap: 10, paddingVertical: 4 },
})

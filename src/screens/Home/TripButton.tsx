import { useRouter } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { isOverdue } from '../../domain/drive'
import { formatTime } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import { getMemberName } from '../../domain/supervisors'
import { useNow } from '../../hooks/useNow'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import type { Trip } from '../../hooks/useTrips'
import {
    useEarlierTripMinutes,
    useMembers,
    useOwnMember,
} from '../../store/hooks'
import type { IconName } from '../../theme/icons'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'
import { useToneColors, type Tone } from '../../theme/theme'

interface TripStatus {
    icon: IconName
    tone: Tone
    title: string
    description: string
}

function useTripStatus({ driveId, runningDrive: drive }: Trip): TripStatus {
    const now = useNow()
    const members = useMembers()
    const ownMember = useOwnMember()
    const phoneTimeZone = usePhoneTimeZone()
    const savedMinutes = useEarlierTripMinutes(driveId)

    if (!drive) {
        return {
            icon: 'pause',
            tone: 'default',
            title: 'Resume or end the drive',
            description: `On a break · ${formatDuration(savedMinutes)} saved`,
        }
    }
    if (isOverdue(drive, now)) {
        return {
            icon: 'timer-alert-outline',
            tone: 'error',
            title: 'Set the end time',
            description: 'Running for over 12 hours',
        }
    }
    return {
        icon: 'steering',
        tone: 'default',
        title:
            drive.createdBy === ownMember?.id
                ? 'Back to your drive'
                : `Drive in progress by ${getMemberName(members, drive.createdBy)}`,
        description: `Started ${formatTime(drive.start, drive.timeZone, phoneTimeZone)}`,
    }
}

interface TripButtonProps {
    trip: Trip
}

/** Replaces Start drive, in the same shape, and opens Active drive. */
export function TripButton({ trip }: TripButtonProps) {
    const router = useRouter()
    const { icon, tone, title, description } = useTripStatus(trip)
    const { container, onContainer } = useToneColors(tone)
    const textProps = {
        maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE,
        style: { color: onContainer },
    }

    return (
        <View style={[styles.button, { backgroundColor: container }]}>
            <TouchableRipple
                role="button"
                aria-label={`${title}, ${description}`}
                onPress={() => {
                    router.navigate({
                        pathname: '/active-drive',
                        params: { driveId: trip.driveId },
                    })
                }}
            >
                <View style={styles.row}>
                    <Icon source={icon} size={24} color={onContainer} />
                    <View style={styles.text}>
                        <AppText
                            variant="titleMedium"
                            numberOfLines={2}
                            {...textProps}
                        >
                            {title}
                        </AppText>
                        <AppText variant="bodySmall" {...textProps}>
                            {description}
                        </AppText>
                    </View>
                    <Icon
                        source="chevron-right"
                        size={24}
                        color={onContainer}
                    />
                </View>
            </TouchableRipple>
        </View>
    )
}

const styles = StyleSheet.create({
    button: { borderRadius: 29, overflow: 'hidden' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 58,
        paddingVertical: 8,
        paddingLeft: 18,
        paddingRight: 10,
    },
    text: { flex: 1 },
})

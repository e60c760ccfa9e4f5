import { useRouter } from 'expo-router'

import { AppButton } from '../../components/AppButton'
import { AppHeader } from '../../components/AppHeader'
import { EmptyState } from '../../components/EmptyState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { formatTimeRange } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import type { Drive } from '../../domain/records'
import { getMemberName } from '../../domain/supervisors'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useGoBack } from '../../hooks/useGoBack'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import {
    useDrive,
    useEarlierTripMinutes,
    useMembers,
    useOwnMember,
} from '../../store/hooks'

interface StoppedDriveViewProps {
    driveId: string
}

function describeStop(
    drive: Drive | undefined,
    otherMemberName: string | null,
    phoneTimeZone: string,
) {
    if (drive?.deleted) {
        return {
            icon: 'trash-can-outline',
            title: otherMemberName
                ? `${otherMemberName} discarded this drive`
                : 'This drive was discarded',
            description:
                'Its time isn’t in the log. If it should be, use Add drive.',
        } as const
    }
    if (drive?.status === 'done') {
        return {
            icon: 'flag-checkered',
            title: otherMemberName
                ? `${otherMemberName} ended this drive`
                : 'This drive has ended',
            description: `${formatDuration(drive.minutes)} saved, ${formatTimeRange(drive, phoneTimeZone)}.`,
        } as const
    }
    return {
        icon: 'timer-off-outline',
        title: 'No drive in progress',
        description: 'Start one from Home.',
    } as const
}

/** Replaces the timer when another phone has stopped it, or a link leads to no running drive. */
export function StoppedDriveView({ driveId }: StoppedDriveViewProps) {
    const router = useRouter()
    const goBack = useGoBack()
    const drive = useDrive(driveId)
    const members = useMembers()
    const ownMemberId = useOwnMember()?.id
    const phoneTimeZone = usePhoneTimeZone()
    const otherMemberName =
        drive && drive.updatedBy !== ownMemberId
            ? getMemberName(members, drive.updatedBy)
            : null
    const stop = describeStop(drive, otherMemberName, phoneTimeZone)
    useAnnouncement(stop.title)
    // The timer showed the combined time, so `stop` alone would look like lost hours.
    const earlierMinutes = useEarlierTripMinutes(driveId)
    const description =
        earlierMinutes > 0
            ? `${stop.description} The ${formatDuration(earlierMinutes)} before the break is logged separately.`
            : stop.description

    const footer = (
        <>
            {drive?.status === 'done' && !drive.deleted && (
                <AppButton
                    mode="text"
                    label="Review drive"
                    onPress={() => {
                        router.replace({
                            pathname: '/drive',
                            params: { driveId, isReview: 'true' },
                        })
                    }}
                />
            )}
            <AppButton size="large" label="Done" onPress={goBack} />
        </>
    )

    return (
        <ScreenLayout
            header={
                <AppHeader
                    title="Timer stopped"
                    leadingAction={{ icon: 'close', label: 'Close' }}
                />
            }
            footer={footer}
        >
            <EmptyState {...stop} description={description} />
        </ScreenLayout>
    )
}

import { StyleSheet, View, type ViewProps } from 'react-native'
import { TouchableRipple } from 'react-native-paper'

import type { CountedDrive } from '../domain/countedDrive'
import { describeCountedPart } from '../domain/describeDrive'
import { formatConditions } from '../domain/drive'
import {
    formatRelativeDay,
    formatTime,
    formatTimeRange,
} from '../domain/formatDate'
import { formatDuration, formatDurationInWords } from '../domain/formatDuration'
import type { LocalDate } from '../domain/localDate'
import { OVERLAP_MESSAGE } from '../domain/overlap'
import type { Drive } from '../domain/records'
import { getMemberName } from '../domain/supervisors'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useOpenDrive } from '../hooks/useOpenDrive'
import { usePhoneTimeZone } from '../hooks/usePhoneTimeZone'
import { useMembers, useSyncStatus } from '../store/hooks'
import { AppText } from './AppText'
import { Badge } from './Badge'
import { DriveIcon } from './DriveIcon'
import { rowStyles } from './rowStyles'
import { getSyncLabel, SyncBadge } from './SyncBadge'

interface DriveRowProps extends Pick<
    ViewProps,
    'accessibilityActions' | 'onAccessibilityAction'
> {
    countedDrive: CountedDrive
    /** `recent` is titled by its day. `log` stands under a day header, so it is titled by its times. */
    variant: 'recent' | 'log'
    /** Today in the teen's time zone. */
    today: LocalDate
}

/** An ended drive. A tap opens it for editing. */
export function DriveRow({
    countedDrive,
    variant,
    today,
    ...accessibilityProps
}: DriveRowProps) {
    const { drive, date, isOverlapping } = countedDrive
    const openDrive = useOpenDrive()
    const hasLargeText = useHasLargeText()
    const phoneTimeZone = usePhoneTimeZone()
    const supervisorName = getMemberName(useMembers(), drive.supervisorId)
    const syncStatus = useSyncStatus('drives', drive.id)

    const isInLog = variant === 'log'
    const day = formatRelativeDay(date, today)
    const times = isInLog
        ? formatTimeRange(drive, phoneTimeZone)
        : formatTime(drive.start, drive.timeZone, phoneTimeZone)
    const conditions = formatConditions(drive)
    const details = isInLog
        ? [supervisorName, conditions, drive.note]
        : [times, supervisorName, conditions]
    const countedPart = isInLog ? describeCountedPart(countedDrive) : null
    const refusalReason =
        syncStatus.type === 'refused' ? syncStatus.reason : null
    const labelParts = [
        day,
        isInLog && times,
        ...details,
        formatDurationInWords(drive.minutes),
        drive.nightMinutes > 0 &&
            `${formatDurationInWords(drive.nightMinutes)} at night`,
        countedPart,
        isOverlapping && OVERLAP_MESSAGE,
        getSyncLabel(syncStatus),
        refusalReason,
    ]

    return (
        <TouchableRipple
            role="button"
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityHint="Opens the drive for editing"
            onPress={() => {
                openDrive(drive.id)
            }}
            {...accessibilityProps}
        >
            <View style={[rowStyles.row, styles.row]}>
                <DriveIcon drive={drive} />
                <View style={styles.content}>
                    <View style={!hasLargeText && styles.columns}>
                        <View style={!hasLargeText && styles.textColumn}>
                            <AppText variant="titleMedium">
                                {isInLog ? times : day}
                            </AppText>
                            <View style={styles.details}>
                                <AppText
                                    variant="bodySmall"
                                    tone="muted"
                                    numberOfLines={3}
                                    style={styles.detailsText}
                                >
                                    {details.filter(Boolean).join(' · ')}
                                </AppText>
                                <SyncBadge kind="drives" id={drive.id} />
                            </View>
                        </View>
                        <DriveDurations
                            drive={drive}
                            isStacked={hasLargeText}
                        />
                    </View>
                    {countedPart !== null && (
                        <AppText variant="bodySmall" tone="muted">
                            {countedPart}
                        </AppText>
                    )}
                    {isOverlapping && (
                        <Badge label={OVERLAP_MESSAGE} tone="error" />
                    )}
                    {refusalReason !== null && (
                        <AppText variant="bodySmall" tone="error">
                            {refusalReason}
                        </AppText>
                    )}
                </View>
            </View>
        </TouchableRipple>
    )
}

interface DriveDurationsProps {
    drive: Drive
    /** True under the row's text instead of beside it. */
    isStacked: boolean
}

function DriveDurations({ drive, isStacked }: DriveDurationsProps) {
    return (
        <View style={isStacked ? styles.durationsRow : styles.durationsColumn}>
            <AppText variant="titleMedium">
                {formatDuration(drive.minutes)}
            </AppText>
            {drive.nightMinutes > 0 && (
                <AppText variant="bodySmall" tone="night">
                    {formatDuration(drive.nightMinutes)} night
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { minHeight: 62 },
    content: { flex: 1, gap: 2 },
    columns: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    textColumn: { flex: 1 },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: 6,
        rowGap: 3,
    },
    detailsText: { flexShrink: 1 },
    durationsColumn: { alignItems: 'flex-end' },
    durationsRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 12,
    },
})

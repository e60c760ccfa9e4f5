import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { DayNightBar } from '../../components/DayNightBar'
import { InfoNote } from '../../components/InfoNote'
import { splitDayAndNight } from '../../domain/dayNightSplit'
import { countDraftDrive } from '../../domain/draftDrive'
import { getDriveTimes } from '../../domain/driveTimes'
import { formatTime } from '../../domain/formatDate'
import { formatCount, formatDuration } from '../../domain/formatDuration'
import { describePositionSource } from '../../domain/position'
import type { Drive } from '../../domain/records'
import { useDrives, useTeen } from '../../store/hooks'
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme/metrics'
import { useToneColors } from '../../theme/theme'
import { describeSunEvent } from './describeSunEvent'
import type { DriveForm } from './useDriveForm'

interface DriveSummaryProps {
    form: DriveForm
    earlierMinutes: number
}

/** The minutes and night minutes that Save will store, and how they came about. */
export function DriveSummary({ form, earlierMinutes }: DriveSummaryProps) {
    const { preview: drive, overlappingDrive } = form.result
    const { timeZone } = form.input.drive
    if (!drive) {
        return (
            <Card style={styles.card}>
                <AppText
                    aria-hidden
                    variant="displaySmall"
                    tone="muted"
                    maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                >
                    – min
                </AppText>
                <DayNightBar
                    split={null}
                    leftCaption={{
                        text: 'Choose the times to see the minutes.',
                    }}
                />
            </Card>
        )
    }

    const { startMs, endMs } = getDriveTimes(drive)
    const split = splitDayAndNight(drive, new Date(endMs))
    return (
        <Card style={styles.card}>
            <DriveMinutes drive={drive} />
            <DayNightBar
                split={split}
                centerText={
                    split.sunEvent && describeSunEvent(split.sunEvent, drive)
                }
                leftCaption={{ text: formatTime(startMs, timeZone) }}
                rightCaption={{ text: formatTime(endMs, timeZone) }}
            />
            {earlierMinutes > 0 && (
                <InfoNote
                    icon="coffee-outline"
                    tone="default"
                    text={`${formatDuration(earlierMinutes)} before the break is logged separately, for ${formatDuration(earlierMinutes + drive.minutes)} in all.`}
                />
            )}
            {/* An overlapping drive cannot be saved, so its counted time is not shown. */}
            {!overlappingDrive && <CountedTimeNote drive={drive} />}
            <InfoNote
                icon={
                    drive.positionSource === 'none'
                        ? 'map-marker-off-outline'
                        : 'map-marker-outline'
                }
                text={describePositionSource(drive.positionSource)}
            />
        </Card>
    )
}

interface DriveMinutesProps {
    drive: Drive
}

function DriveMinutes({ drive: { minutes, nightMinutes } }: DriveMinutesProps) {
    const nightTone = nightMinutes > 0 ? 'night' : 'muted'
    const nightColors = useToneColors(nightTone)
    return (
        <View
            accessible
            role="summary"
            aria-label={`${formatCount(minutes, 'minute')}, ${nightMinutes} at night`}
            style={styles.minutes}
        >
            <AppText
                variant="displaySmall"
                maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            >
                {minutes} min
            </AppText>
            <View style={styles.night}>
                <Icon
                    source="weather-night"
                    size={18}
                    color={nightColors.text}
                />
                <AppText variant="titleMedium" tone={nightTone}>
                    {nightMinutes} min night
                </AppText>
            </View>
        </View>
    )
}

interface CountedTimeNoteProps {
    drive: Drive
}

function CountedTimeNote({ drive }: CountedTimeNoteProps) {
    const teen = useTeen(drive.teenId)
    const drives = useDrives(drive.teenId)
    const note = teen && countDraftDrive(teen, drives, drive).note
    return note ? <InfoNote tone="default" text={note} /> : null
}

const styles = StyleSheet.create({
    card: { gap: 10 },
    minutes: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    night: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingBottom: 4,
    },
})

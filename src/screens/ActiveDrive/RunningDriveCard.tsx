import { StyleSheet } from 'react-native'

import { AppText } from '../../components/AppText'
import { Card } from '../../components/Card'
import { DayNightBar } from '../../components/DayNightBar'
import { InfoNote } from '../../components/InfoNote'
import { Notice } from '../../components/Notice'
import {
    describeCapStatus,
    describeCountedNightStart,
} from '../../domain/activeDriveNotes'
import {
    formatSunEvent,
    splitTripDayAndNight,
} from '../../domain/dayNightSplit'
import { isOverdue } from '../../domain/drive'
import { formatDuration } from '../../domain/formatDuration'
import { describePositionSource } from '../../domain/position'
import type { Drive } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useDrives, useEarlierTripDrives, useTeen } from '../../store/hooks'
import { useDriveMinuteClock } from './useDriveMinuteClock'

interface RunningDriveCardProps {
    drive: Drive
}

/** Day and night so far, and what the state will count of it. */
export function RunningDriveCard({ drive }: RunningDriveCardProps) {
    const now = useDriveMinuteClock(drive.start)
    const phoneTimeZone = usePhoneTimeZone()
    const teen = useTeen(drive.teenId)
    const drives = useDrives(drive.teenId)
    const earlierDrives = useEarlierTripDrives(drive.id)

    if (isOverdue(drive, now)) {
        return (
            <Notice
                tone="day"
                icon="timer-alert-outline"
                title="Was the timer left on?"
                description="It has run for over 12 hours. Set the time the drive ended to log it."
            />
        )
    }

    const { segments, dayMinutes, nightMinutes, sunEvent } =
        splitTripDayAndNight(earlierDrives, drive, now)
    const log = teen && getCountedLog(teen, drives)
    const nightNote =
        log && describeCountedNightStart(log, drive, now, phoneTimeZone)
    const capNote = log && describeCapStatus(log, drive, now, phoneTimeZone)

    return (
        <Card style={styles.card}>
            <DayNightBar segments={segments}>
                <AppText
                    variant="bodySmall"
                    tone={dayMinutes > 0 ? 'day' : 'muted'}
                >
                    {formatDuration(dayMinutes)} day
                </AppText>
                {sunEvent && (
                    <AppText variant="bodySmall" tone="muted">
                        {formatSunEvent(sunEvent, drive.timeZone)}
                    </AppText>
                )}
                <AppText
                    variant="bodySmall"
                    tone={nightMinutes > 0 ? 'night' : 'muted'}
                >
                    {formatDuration(nightMinutes)} night
                </AppText>
            </DayNightBar>
            {nightNote ? (
                <InfoNote icon="weather-night" text={nightNote} />
            ) : null}
            {capNote ? <InfoNote icon="timer-sand" text={capNote} /> : null}
            {drive.positionSource === 'none' && (
                <InfoNote
                    icon="map-marker-off-outline"
                    text={describePositionSource('none')}
                />
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 8 },
})

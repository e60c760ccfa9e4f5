import { StyleSheet } from 'react-native'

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

    const split = splitTripDayAndNight(earlierDrives, drive, now)
    const { dayMinutes, nightMinutes } = split
    const log = teen && getCountedLog(teen, drives)
    const nightNote =
        log && describeCountedNightStart(log, drive, now, phoneTimeZone)
    const capNote = log && describeCapStatus(log, drive, now, phoneTimeZone)

    return (
        <Card style={styles.card}>
            <DayNightBar
                split={split}
                centerText={
                    split.sunEvent &&
                    formatSunEvent(split.sunEvent, drive.timeZone)
                }
                leftCaption={{
                    text: `${formatDuration(dayMinutes)} day`,
                    tone: dayMinutes > 0 ? 'day' : 'muted',
                }}
                rightCaption={{
                    text: `${formatDuration(nightMinutes)} night`,
                    tone: nightMinutes > 0 ? 'night' : 'muted',
                }}
            />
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

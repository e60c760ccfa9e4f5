import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { DateTimeField } from '../../components/DateTimeField'
import { FieldError } from '../../components/FieldError'
import { InfoNote } from '../../components/InfoNote'
import {
    formatLocalTime,
    formatTimeRange,
    formatWeekdayDate,
    formatZoneLabel,
} from '../../domain/formatDate'
import type { LocalTime } from '../../domain/localDate'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { FIXED_LAYOUT_MAX_FONT_SCALE, SECTION_GAP } from '../../theme/metrics'
import type { DriveForm } from './useDriveForm'

/** Fits "10:30 AM" and the icon at the default text size. */
const TIME_FIELD_MIN_WIDTH = 130

interface DriveTimeFieldsProps {
    form: DriveForm
}

export function DriveTimeFields({ form }: DriveTimeFieldsProps) {
    const { values, errors, input, result, changeValues } = form
    const phoneTimeZone = usePhoneTimeZone()
    const { start, timeZone } = result.preview ?? input.drive
    const zoneLabel = formatZoneLabel(start, timeZone, phoneTimeZone)
    const hasOverlap = errors.overlap !== undefined

    return (
        <View style={styles.fields}>
            <DateTimeField
                mode="date"
                label="Date"
                value={values.date}
                text={formatWeekdayDate(values.date)}
                error={errors.date}
                onChange={(date) => {
                    changeValues({ date })
                }}
            />
            <View style={styles.row}>
                <TimeField
                    label="Start"
                    time={values.startTime}
                    defaultTime={input.initialValues.startTime}
                    hasError={hasOverlap || errors.startTime !== undefined}
                    onChange={(startTime) => {
                        changeValues({ startTime })
                    }}
                />
                <TimeField
                    label="End"
                    time={values.endTime}
                    defaultTime={
                        values.startTime || input.initialValues.endTime
                    }
                    hint={result.isNextDay ? 'next day' : undefined}
                    hasError={hasOverlap || errors.endTime !== undefined}
                    onChange={(endTime) => {
                        changeValues({ endTime })
                    }}
                />
            </View>
            <FieldError message={errors.startTime ?? errors.endTime} />
            {hasOverlap && result.overlappingDrive && (
                <View>
                    <FieldError message={errors.overlap} />
                    <AppText
                        variant="bodySmall"
                        tone="muted"
                        style={styles.overlapDetail}
                    >
                        That drive is{' '}
                        {formatTimeRange(
                            result.overlappingDrive,
                            phoneTimeZone,
                        )}
                        .
                    </AppText>
                </View>
            )}
            {zoneLabel !== null && (
                <InfoNote
                    icon="earth"
                    text={`Times are in ${zoneLabel}, not this phone’s time zone.`}
                />
            )}
        </View>
    )
}

interface TimeFieldProps {
    label: string
    /** An empty string until it is chosen. */
    time: LocalTime
    /** Where the picker opens while `time` is empty. */
    defaultTime: LocalTime
    hint?: string
    hasError: boolean
    onChange: (time: LocalTime) => void
}

function TimeField({
    label,
    time,
    defaultTime,
    hint,
    hasError,
    onChange,
}: TimeFieldProps) {
    const { fontScale } = useWindowDimensions()
    const flexBasis =
        TIME_FIELD_MIN_WIDTH * Math.min(fontScale, FIXED_LAYOUT_MAX_FONT_SCALE)

    return (
        <View style={[styles.timeField, { flexBasis }]}>
            <DateTimeField
                mode="time"
                label={label}
                value={time || defaultTime}
                text={time ? formatLocalTime(time) : 'Choose'}
                isEmpty={!time}
                error={hasError}
                onChange={onChange}
            />
            {hint ? (
                <AppText variant="labelMedium" tone="night" style={styles.hint}>
                    {hint}
                </AppText>
            ) : null}
        </View>
    )
}

const styles = StyleSheet.create({
    fields: { gap: 8 },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SECTION_GAP,
        rowGap: 8,
    },
    timeField: { flexGrow: 1, gap: 4 },
    hint: { paddingLeft: 16 },
    overlapDetail: { paddingLeft: 26 },
})

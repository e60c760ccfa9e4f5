import { getDriveTimes } from '../../domain/driveTimes'
import { formatMonthDay, formatTime } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import type { Drive } from '../../domain/records'
import { SKILLS } from '../../domain/skills'
import type { UnsentRecord } from '../../store/unsentRecords'

function describeDrive(drive: Drive): string {
    const start = `Drive on ${formatMonthDay(getDriveTimes(drive).date)}, ${formatTime(drive.start, drive.timeZone)}`
    return drive.status === 'done'
        ? `${start} · ${formatDuration(drive.minutes)}`
        : start
}

/** Names the record: "Drive on Jan 5, 10:00 AM · 30 min", a skill or a person. */
export function describeUnsentRecord({ kind, record }: UnsentRecord): string {
    switch (kind) {
        case 'drives':
            return describeDrive(record)
        case 'skillTicks':
            return (
                SKILLS.find(({ key }) => key === record.skillKey)?.name ??
                'A skill'
            )
        default:
            return record.name
    }
}

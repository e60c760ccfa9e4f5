import { DriveIcon } from '../../components/DriveIcon'
import { getDriveTimes } from '../../domain/driveTimes'
import {
    formatRelativeDay,
    formatShortDate,
    formatTimeRange,
} from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import type { LocalDate } from '../../domain/localDate'
import type { Drive } from '../../domain/records'
import { getMemberName } from '../../domain/supervisors'
import { toLocalDate } from '../../domain/zonedTime'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useMembers, useTeen } from '../../store/hooks'
import { DeletedRow } from './DeletedRow'

interface DeletedDriveRowProps {
    drive: Drive
    today: LocalDate
    onRestore: (drive: Drive) => void
}

export function DeletedDriveRow({
    drive,
    today,
    onRestore,
}: DeletedDriveRowProps) {
    const members = useMembers()
    const teen = useTeen(drive.teenId)
    const phoneTimeZone = usePhoneTimeZone()
    const day = formatRelativeDay(getDriveTimes(drive).date, today)
    const supervisorName = getMemberName(members, drive.supervisorId)
    const deletionDate = toLocalDate(drive.updatedAt, phoneTimeZone)

    return (
        <DeletedRow
            kind="drives"
            id={drive.id}
            leading={<DriveIcon drive={drive} />}
            title={`${day} · ${formatDuration(drive.minutes)}`}
            description={`${formatTimeRange(drive, phoneTimeZone)} · ${teen?.name ?? 'Unknown'} with ${supervisorName}`}
            deletionText={`Deleted ${formatShortDate(deletionDate, today)} by ${getMemberName(members, drive.updatedBy)}`}
            onRestore={() => {
                onRestore(drive)
            }}
        />
    )
}

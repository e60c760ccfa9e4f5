import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { RowGroup } from '../../components/RowGroup'
import { formatRelativeDay, formatTimeRange } from '../../domain/formatDate'
import type { LocalDate } from '../../domain/localDate'
import { getMemberName } from '../../domain/supervisors'
import type { CountedLog } from '../../domain/totals'
import { useOpenDrive } from '../../hooks/useOpenDrive'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useMembers } from '../../store/hooks'

/** Later drives move up as these are fixed. */
const MAX_ROW_COUNT = 4

interface OverlapNoticeProps {
    log: CountedLog
    today: LocalDate
}

export function OverlapNotice({ log, today }: OverlapNoticeProps) {
    const openDrive = useOpenDrive()
    const phoneTimeZone = usePhoneTimeZone()
    const members = useMembers()
    const { overlappingDrives } = log
    if (overlappingDrives.length === 0) return null

    return (
        <Notice
            icon="alert-outline"
            tone="error"
            title={`${overlappingDrives.length} drives overlap`}
            description="The shared time counts once. Change the times, or delete a duplicate."
        >
            <RowGroup>
                {overlappingDrives
                    .slice(0, MAX_ROW_COUNT)
                    .map(({ drive, date }) => (
                        <ListRow
                            key={drive.id}
                            title={formatTimeRange(drive, phoneTimeZone)}
                            description={`${formatRelativeDay(date, today)} · ${getMemberName(members, drive.supervisorId)}`}
                            hasChevron
                            onPress={() => {
                                openDrive(drive.id)
                            }}
                        />
                    ))}
            </RowGroup>
        </Notice>
    )
}

import { NameAvatar } from '../../components/NameAvatar'
import { formatShortDate } from '../../domain/formatDate'
import { formatCount } from '../../domain/formatDuration'
import { resolveGoal } from '../../domain/goal'
import type { LocalDate } from '../../domain/localDate'
import type { Teen } from '../../domain/records'
import { toLocalDate } from '../../domain/zonedTime'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useDrives } from '../../store/hooks'
import { DeletedRow } from './DeletedRow'

interface DeletedTeenRowProps {
    teen: Teen
    today: LocalDate
    onRestore: (teen: Teen) => void
}

export function DeletedTeenRow({
    teen,
    today,
    onRestore,
}: DeletedTeenRowProps) {
    const drives = useDrives(teen.id)
    const removalDate = toLocalDate(teen.updatedAt, usePhoneTimeZone())

    return (
        <DeletedRow
            kind="teens"
            id={teen.id}
            leading={<NameAvatar name={teen.name} />}
            title={teen.name}
            description={`${resolveGoal(teen).name} · ${formatCount(drives.length, 'drive')}`}
            deletionText={`Removed ${formatShortDate(removalDate, today)}`}
            onRestore={() => {
                onRestore(teen)
            }}
        />
    )
}

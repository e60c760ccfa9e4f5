import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import { formatShortDate } from '../../domain/formatDate'
import { formatDuration } from '../../domain/formatDuration'
import { SKILLS } from '../../domain/skills'
import { toLocalDate } from '../../domain/zonedTime'
import type { UnsentRecord } from '../../store/unsentRecords'

function describeRecord({ kind, record }: UnsentRecord): string {
    switch (kind) {
        case 'drives': {
            const date = toLocalDate(record.start, record.timeZone)
            return `Drive on ${formatShortDate(date)} · ${formatDuration(record.minutes)}`
        }
        case 'skillTicks':
            return (
                SKILLS.find(({ key }) => key === record.skillKey)?.name ??
                'A skill'
            )
        default:
            return record.name
    }
}

interface UnsentRecordListProps {
    records: readonly UnsentRecord[]
}

export function UnsentRecordList({ records }: UnsentRecordListProps) {
    return records.map((unsentRecord) => (
        <View key={unsentRecord.record.id}>
            <AppText variant="titleSmall">
                {describeRecord(unsentRecord)}
            </AppText>
            <AppText variant="bodySmall" tone="muted">
                Only on this phone. {unsentRecord.reason}
            </AppText>
        </View>
    ))
}

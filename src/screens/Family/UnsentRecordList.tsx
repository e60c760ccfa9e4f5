import { View } from 'react-native'

import { AppText } from '../../components/AppText'
import type { UnsentRecord } from '../../store/unsentRecords'
import { describeUnsentRecord } from '../common/describeUnsentRecord'

interface UnsentRecordListProps {
    records: readonly UnsentRecord[]
}

export function UnsentRecordList({ records }: UnsentRecordListProps) {
    return records.map((unsentRecord) => (
        <View key={unsentRecord.record.id}>
            <AppText variant="titleSmall">
                {describeUnsentRecord(unsentRecord)}
            </AppText>
            <AppText variant="bodySmall" tone="muted">
                Only on this phone. {unsentRecord.reason}
            </AppText>
        </View>
    ))
}

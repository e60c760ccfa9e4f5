import { useRouter, type Href } from 'expo-router'

import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { RowGroup } from '../../components/RowGroup'
import { useActions } from '../../context/StoreProvider'
import { formatCount } from '../../domain/formatDuration'
import { useUnsentRecords } from '../../store/hooks'
import type { UnsentRecord } from '../../store/unsentRecords'
import { describeUnsentRecord } from '../common/describeUnsentRecord'

const MAX_ROW_COUNT = 3

/** The screen on which the record can be corrected. */
function getRecordHref({ kind, record }: UnsentRecord): Href {
    if (kind === 'skillTicks') return { pathname: '/skills' }
    if (kind !== 'drives') return { pathname: '/family' }
    if (record.deleted) return { pathname: '/recently-deleted' }
    const pathname = record.status === 'running' ? '/active-drive' : '/drive'
    return { pathname, params: { driveId: record.id } }
}

/** The changes that the server refused, each with its reason. */
export function RefusedNotice() {
    const router = useRouter()
    const { retryRecord } = useActions()
    const refusals = useUnsentRecords().filter(({ reason }) => reason !== null)
    if (refusals.length === 0) return null

    const retryAll = () => {
        for (const { kind, record } of refusals) retryRecord(kind, record.id)
    }
    return (
        <Notice
            icon="cloud-alert-outline"
            tone="error"
            title={`${formatCount(refusals.length, 'change')} couldn’t sync`}
            description="Saved on this phone, but not shared with the family yet."
            actions={[{ label: 'Try again', onPress: retryAll }]}
        >
            <RowGroup>
                {refusals.slice(0, MAX_ROW_COUNT).map((refusal) => (
                    <ListRow
                        key={refusal.record.id}
                        title={describeUnsentRecord(refusal)}
                        description={refusal.reason}
                        hasChevron
                        onPress={() => {
                            router.navigate(getRecordHref(refusal))
                        }}
                    />
                ))}
            </RowGroup>
        </Notice>
    )
}

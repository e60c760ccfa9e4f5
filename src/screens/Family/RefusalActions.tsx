import { ActionRow } from '../../components/ActionRow'
import { FieldError } from '../../components/FieldError'
import { useActions } from '../../context/StoreProvider'
import { useSyncStatus } from '../../store/hooks'

interface RefusalActionsProps {
    kind: 'teens' | 'members'
    id: string
}

/** Why the server refused this record, with a retry. Renders nothing otherwise. */
export function RefusalActions({ kind, id }: RefusalActionsProps) {
    const { retryRecord } = useActions()
    const status = useSyncStatus(kind, id)
    if (status.type !== 'refused') return null

    return (
        <>
            <FieldError message={status.reason} />
            <ActionRow
                icon="sync"
                label="Try syncing again"
                onPress={() => {
                    retryRecord(kind, id)
                }}
            />
        </>
    )
}

import { StyleSheet, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { InfoNote } from '../../components/InfoNote'
import { SyncBadge } from '../../components/SyncBadge'
import { getLastEditTime } from '../../domain/drive'
import { formatTimestamp } from '../../domain/formatDate'
import type { Drive } from '../../domain/records'
import { getMemberName } from '../../domain/supervisors'
import { useNow } from '../../hooks/useNow'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useMembers } from '../../store/hooks'

interface DriveHistoryProps {
    drive: Drive
    isReview: boolean
}

/** Who added and last edited the drive, and whether it has synced. */
export function DriveHistory({ drive, isReview }: DriveHistoryProps) {
    const members = useMembers()
    const editedAt = formatTimestamp(
        getLastEditTime(drive),
        useNow(),
        usePhoneTimeZone(),
    )

    return (
        <View style={styles.history}>
            {isReview ? (
                <InfoNote
                    icon="check-circle-outline"
                    text="This drive is already in the log."
                />
            ) : (
                <View>
                    <AppText variant="bodySmall" tone="muted">
                        Added by {getMemberName(members, drive.createdBy)}
                    </AppText>
                    <AppText variant="bodySmall" tone="muted">
                        Last edited by {getMemberName(members, drive.updatedBy)}{' '}
                        · {editedAt}
                    </AppText>
                </View>
            )}
            <SyncBadge kind="drives" id={drive.id} />
        </View>
    )
}

const styles = StyleSheet.create({
    history: { gap: 6, paddingHorizontal: 4 },
})

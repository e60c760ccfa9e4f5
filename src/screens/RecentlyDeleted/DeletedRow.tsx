import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppText } from '../../components/AppText'
import { SyncBadge } from '../../components/SyncBadge'
import type { RecordKind } from '../../store/recordKinds'
import { GUTTER } from '../../theme/metrics'

interface DeletedRowProps {
    kind: RecordKind
    id: string
    leading: ReactNode
    title: string
    description: string
    /** When it was deleted, and by whom where that is known. */
    deletionText: string
    onRestore: () => void
}

export function DeletedRow({
    kind,
    id,
    leading,
    title,
    description,
    deletionText,
    onRestore,
}: DeletedRowProps) {
    return (
        <View style={styles.row}>
            {leading}
            <View style={styles.content}>
                <AppText variant="titleMedium">{title}</AppText>
                <AppText variant="bodySmall" tone="muted">
                    {description}
                </AppText>
                <View style={styles.footer}>
                    <View style={styles.deletion}>
                        <AppText variant="bodySmall" tone="muted">
                            {deletionText}
                        </AppText>
                        <SyncBadge kind={kind} id={id} />
                    </View>
                    <AppButton
                        mode="text"
                        label="Restore"
                        accessibilityLabel={`Restore ${title}, ${description}`}
                        onPress={onRestore}
                        style={styles.button}
                    />
                </View>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: 14,
        paddingHorizontal: GUTTER,
        paddingTop: 12,
        paddingBottom: 4,
    },
    content: { flex: 1, gap: 1 },
    footer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    deletion: { flex: 1, gap: 3, paddingVertical: 6 },
    button: { marginRight: -10 },
})

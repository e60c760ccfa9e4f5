import { useRouter } from 'expo-router'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppDialog } from '../../components/AppDialog'
import { AppHeader } from '../../components/AppHeader'
import { Card } from '../../components/Card'
import { ExportPdfRows } from '../../components/ExportPdfRows'
import { IconAvatar } from '../../components/IconAvatar'
import { InfoNote } from '../../components/InfoNote'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { RowGroup } from '../../components/RowGroup'
import { ScreenLayout } from '../../components/ScreenLayout'
import { Section } from '../../components/Section'
import { useActions } from '../../context/StoreProvider'
import { formatCount } from '../../domain/formatDuration'
import { useTeens, useUnsentRecords } from '../../store/hooks'
import { EraseCopyDialog } from './EraseCopyDialog'

export function AccessEndedScreen() {
    const router = useRouter()
    const { startFamilyFromCopy } = useActions()
    const hasTeen = useTeens().length > 0
    const unsentCount = useUnsentRecords().length
    const [dialogName, setDialogName] = useState<'start' | 'erase' | null>(null)
    const closeDialog = () => {
        setDialogName(null)
    }

    return (
        <ScreenLayout
            header={<AppHeader title="Access ended" leadingAction={null} />}
        >
            <Notice
                icon="shield-check-outline"
                tone="primary"
                title="Your drives are still on this phone"
                description="It no longer syncs with the family. You may have moved to a new phone or been removed, or the family was deleted."
            />
            {unsentCount > 0 && (
                <InfoNote
                    icon="cloud-off-outline"
                    text={`${formatCount(unsentCount, 'change')} not synced. Join again or start a new family to keep everything.`}
                />
            )}
            <Section title="Keep logging">
                <RowGroup>
                    <ListRow
                        hasChevron
                        leading={<IconAvatar icon="account-group" />}
                        title="Join again"
                        description="With the family’s current code"
                        onPress={() => {
                            router.navigate('/join-family')
                        }}
                    />
                    <ListRow
                        hasChevron
                        leading={<IconAvatar icon="home-plus-outline" />}
                        title="Start a new family"
                        description="From this phone’s copy of the log"
                        onPress={() => {
                            setDialogName('start')
                        }}
                    />
                </RowGroup>
            </Section>
            {hasTeen && (
                <Section title="Keep a record">
                    <Card style={styles.exportCard}>
                        <ExportPdfRows />
                    </Card>
                </Section>
            )}
            <AppButton
                isDestructive
                mode="text"
                label="Erase this copy"
                style={styles.eraseButton}
                onPress={() => {
                    setDialogName('erase')
                }}
            />
            {dialogName === 'start' && (
                <AppDialog
                    title="Start a new family?"
                    message="It gets a new code and every teen, drive and skill on this phone. It won’t sync with the old family."
                    onDismiss={closeDialog}
                    actions={[{ label: 'Start', onPress: startFamilyFromCopy }]}
                />
            )}
            {dialogName === 'erase' && (
                <EraseCopyDialog onDismiss={closeDialog} />
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    exportCard: { paddingVertical: 6 },
    eraseButton: { alignSelf: 'center' },
})

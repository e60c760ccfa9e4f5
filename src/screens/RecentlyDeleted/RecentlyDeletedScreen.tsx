import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppHeader } from '../../components/AppHeader'
import { EmptyState } from '../../components/EmptyState'
import { GroupCell } from '../../components/GroupCell'
import { InfoNote } from '../../components/InfoNote'
import { RowGroup } from '../../components/RowGroup'
import { contentStyles, ScreenLayout } from '../../components/ScreenLayout'
import { Section } from '../../components/Section'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import type { Drive } from '../../domain/records'
import { useToday } from '../../hooks/useToday'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useDeletedDrives, useDeletedTeens } from '../../store/hooks'
import { GUTTER, SECTION_GAP } from '../../theme/metrics'
import { DeletedDriveRow } from './DeletedDriveRow'
import { DeletedTeenRow } from './DeletedTeenRow'
import { OverlapDialog } from './OverlapDialog'

export function RecentlyDeletedScreen() {
    const actions = useActions()
    const showSnackbar = useSnackbar()
    const insets = useSafeAreaInsets()
    const teens = useDeletedTeens()
    const drives = useDeletedDrives()
    const today = useToday(usePhoneTimeZone())
    const [blockedDrive, setBlockedDrive] = useState<Drive | null>(null)
    const header = <AppHeader title="Recently deleted" />

    if (teens.length === 0 && drives.length === 0) {
        return (
            <ScreenLayout header={header}>
                <EmptyState
                    icon="delete-restore"
                    title="Nothing to restore"
                    description="If someone deletes a drive or removes a teen, you can bring it back from here."
                />
            </ScreenLayout>
        )
    }

    const restoreDrive = (drive: Drive) => {
        const result = actions.restoreDrive(drive.id)
        if (result.isOk) showSnackbar('Drive restored')
        else if (result.code === 'overlap') setBlockedDrive(drive)
        else showSnackbar(result.message)
    }

    const listHeader = (
        <View style={[contentStyles.column, styles.listHeader]}>
            <InfoNote text="These don’t count toward any total until you restore them." />
            {teens.length > 0 && (
                <Section title="Teens">
                    <RowGroup>
                        {teens.map((teen) => (
                            <DeletedTeenRow
                                key={teen.id}
                                teen={teen}
                                today={today}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
            {drives.length > 0 && (
                <Section title="Drives">
                    <View />
                </Section>
            )}
        </View>
    )

    return (
        <ScreenLayout header={header} isScrollable={false}>
            <FlashList
                data={drives}
                keyExtractor={(drive) => drive.id}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{
                    paddingBottom: GUTTER + insets.bottom,
                }}
                ListHeaderComponent={listHeader}
                renderItem={({ item, index }) => (
                    <View style={contentStyles.column}>
                        <GroupCell
                            isFirst={index === 0}
                            isLast={index === drives.length - 1}
                        >
                            <DeletedDriveRow
                                drive={item}
                                today={today}
                                onRestore={restoreDrive}
                            />
                        </GroupCell>
                    </View>
                )}
            />
            {blockedDrive && (
                <OverlapDialog
                    drive={blockedDrive}
                    onDismiss={() => {
                        setBlockedDrive(null)
                    }}
                />
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    listHeader: { gap: SECTION_GAP },
})

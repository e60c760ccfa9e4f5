import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppHeader } from '../../components/AppHeader'
import { EmptyState } from '../../components/EmptyState'
import { GroupCell } from '../../components/GroupCell'
import { InfoNote } from '../../components/InfoNote'
import { RowGroup } from '../../components/RowGroup'
import { contentStyles, ScreenLayout } from '../../components/ScreenLayout'
import { Section } from '../../components/Section'
import { useToday } from '../../hooks/useToday'
import { usePhoneTimeZone } from '../../hooks/usePhoneTimeZone'
import { useDeletedDrives, useDeletedTeens } from '../../store/hooks'
import { GUTTER, SECTION_GAP } from '../../theme/metrics'
import { DeletedDriveRow } from './DeletedDriveRow'
import { DeletedTeenRow } from './DeletedTeenRow'
import { useRestore } from './useRestore'

export function RecentlyDeletedScreen() {
    const insets = useSafeAreaInsets()
    const teens = useDeletedTeens()
    const drives = useDeletedDrives()
    const today = useToday(usePhoneTimeZone())
    const { restoreDrive, restoreTeen, overlapDialog } = useRestore()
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
                                onRestore={restoreTeen}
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
            {overlapDialog}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    listHeader: { gap: SECTION_GAP },
})

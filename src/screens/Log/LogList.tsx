import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { GroupCell } from '../../components/GroupCell'
import { contentStyles } from '../../components/ScreenLayout'
import type { Teen } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { useDeleteDrive } from '../../hooks/useDeleteDrive'
import { useToday } from '../../hooks/useToday'
import { useDrives } from '../../store/hooks'
import { GUTTER, SECTION_GAP } from '../../theme/metrics'
import { DayHeader } from './DayHeader'
import { EarlierHoursRow } from './EarlierHoursRow'
import { EmptyLog } from './EmptyLog'
import { listLogItems, type LogItem } from './logItems'
import { LogSummary } from './LogSummary'
import { RefusedDrivesNotice } from './RefusedDrivesNotice'
import { SwipeableDriveRow } from './SwipeableDriveRow'

// Otherwise a new first row would push the summary off the top of the screen.
const SCROLL_ANCHORING = { disabled: true }

interface LogListProps {
    teen: Teen
}

export function LogList({ teen }: LogListProps) {
    const log = getCountedLog(teen, useDrives(teen.id))
    const today = useToday(teen.timeZone)
    const { confirmDelete, deleteDialog } = useDeleteDrive()
    const [swipedDriveId, setSwipedDriveId] = useState<string | null>(null)

    const renderItem = ({ item }: { item: LogItem }) => (
        <View style={contentStyles.column}>
            {item.type === 'day' ? (
                <DayHeader day={item.day} goal={log.goal} today={today} />
            ) : (
                <GroupCell isFirst={item.isFirst} isLast={item.isLast}>
                    <SwipeableDriveRow
                        countedDrive={item.countedDrive}
                        today={today}
                        isOpen={item.key === swipedDriveId}
                        setSwipedDriveId={setSwipedDriveId}
                        onDelete={confirmDelete}
                    />
                </GroupCell>
            )}
        </View>
    )

    return (
        <>
            <FlashList
                data={listLogItems(log)}
                keyExtractor={(item) => item.key}
                getItemType={(item) => item.type}
                renderItem={renderItem}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                onScrollBeginDrag={() => {
                    setSwipedDriveId(null)
                }}
                ListHeaderComponent={
                    <View style={[contentStyles.column, styles.header]}>
                        <LogSummary log={log} />
                        <RefusedDrivesNotice teenId={teen.id} />
                    </View>
                }
                ListFooterComponent={
                    <View style={[contentStyles.column, styles.footer]}>
                        {teen.priorMinutes > 0 && (
                            <EarlierHoursRow teen={teen} />
                        )}
                        {log.drives.length === 0 && <EmptyLog />}
                    </View>
                }
            />
            {deleteDialog}
        </>
    )
}

const styles = StyleSheet.create({
    header: { gap: SECTION_GAP },
    footer: { paddingTop: GUTTER, paddingBottom: GUTTER, gap: SECTION_GAP },
})

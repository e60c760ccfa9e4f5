import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { TabHeader } from '../../components/TabHeader'
import { calculateProgress } from '../../domain/progress'
import type { Teen } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { useStartDrive } from '../../hooks/useStartDrive'
import { useToday } from '../../hooks/useToday'
import { useDrives, useSelectedTeen } from '../../store/hooks'
import { AdSlot } from './AdSlot'
import { CategoryCards } from './CategoryCards'
import { DriveControl } from './DriveControl'
import { FamilyNotices } from './FamilyNotices'
import { NextSteps } from './NextSteps'
import { OfflineNotice } from './OfflineNotice'
import { OverlapNotice } from './OverlapNotice'
import { RecentDrives } from './RecentDrives'
import { RefusedNotice } from './RefusedNotice'
import { SummaryCard } from './SummaryCard'
import { useHomeLayout } from './useHomeLayout'

export function HomeScreen() {
    const teen = useSelectedTeen()
    if (teen) return <TeenHome teen={teen} />
    return (
        <ScreenLayout isTab header={<TabHeader />}>
            <RefusedNotice />
            <FamilyNotices />
            <NoTeenState />
        </ScreenLayout>
    )
}

interface TeenHomeProps {
    teen: Teen
}

/** Notices follow the drive button, so that they never move it off the screen. */
function TeenHome({ teen }: TeenHomeProps) {
    const today = useToday(teen.timeZone)
    const { isButtonPinned } = useHomeLayout()
    const log = getCountedLog(teen, useDrives(teen.id))
    const { subcategories, isGoalMet } = calculateProgress(log)
    const { startDrive, supervisorDialog } = useStartDrive()
    const driveControl = <DriveControl teenId={teen.id} onStart={startDrive} />

    return (
        <>
            <ScreenLayout
                isTab
                header={<TabHeader />}
                footer={isButtonPinned && driveControl}
            >
                <SummaryCard log={log} today={today} />
                <CategoryCards
                    categories={subcategories}
                    isGoalChosen={log.goal.type !== 'none'}
                />
                {!isButtonPinned && driveControl}
                <RefusedNotice />
                <OverlapNotice log={log} today={today} />
                <OfflineNotice />
                {isGoalMet && <NextSteps log={log} today={today} />}
                <FamilyNotices />
                <RecentDrives log={log} today={today} />
            </ScreenLayout>
            <AdSlot />
            {supervisorDialog}
        </>
    )
}

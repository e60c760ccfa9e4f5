import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { TabHeader } from '../../components/TabHeader'
import { useSelectedTeen } from '../../store/hooks'
import { SkillChecklist } from './SkillChecklist'

export function SkillsScreen() {
    const teen = useSelectedTeen()
    return (
        <ScreenLayout isTab header={<TabHeader hasAddDrive={false} />}>
            {/* The key keeps a switch of teen from animating like ticks. */}
            {teen ? (
                <SkillChecklist key={teen.id} teen={teen} />
            ) : (
                <NoTeenState />
            )}
        </ScreenLayout>
    )
}

import { ScreenLayout } from '../../components/ScreenLayout'
import { TabHeader } from '../../components/TabHeader'
import { CodeCard } from './CodeCard'
import { MembershipActions } from './MembershipActions'
import { MembersSection } from './MembersSection'
import { TeensSection } from './TeensSection'

export function FamilyScreen() {
    return (
        <ScreenLayout isTab header={<TabHeader title="Family" />}>
            <CodeCard />
            <TeensSection />
            <MembersSection />
            <MembershipActions />
        </ScreenLayout>
    )
}

import { NavigationAwareActivity } from 'expo-router'

import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { TabHeader } from '../../components/TabHeader'
import { useSelectedTeen } from '../../store/hooks'
import { LogList } from './LogList'

export function LogScreen() {
    const teen = useSelectedTeen()
    return (
        <ScreenLayout isTab isScrollable={!teen} header={<TabHeader />}>
            {/* Out of view, the list neither follows the store nor measures its rows. */}
            <NavigationAwareActivity hideWhenNestedAtLevel={1}>
                {/* The key starts another teen's log at its top. */}
                {teen ? <LogList key={teen.id} teen={teen} /> : <NoTeenState />}
            </NavigationAwareActivity>
        </ScreenLayout>
    )
}

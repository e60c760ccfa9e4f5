import type { BottomTabBarProps } from 'expo-router/js-tabs'
import { BottomNavigation, Icon } from 'react-native-paper'

import { RunningDriveBar } from '../components/RunningDriveBar'
import type { IconName } from '../theme/icons'
import { useAppTheme } from '../theme/theme'

const ICONS_BY_ROUTE_NAME: Record<string, IconName> = {
    index: 'home',
    log: 'book-open-variant',
    skills: 'checkbox-marked-circle-outline',
    family: 'account-group',
}

export function TabBar({
    state,
    descriptors,
    insets,
    navigateToTab,
}: BottomTabBarProps) {
    const { colors } = useAppTheme()
    const getTitle = ({ route }: { route: { key: string } }) =>
        descriptors[route.key]?.options.title

    return (
        <>
            <RunningDriveBar />
            <BottomNavigation.Bar
                navigationState={state}
                safeAreaInsets={insets}
                style={{ backgroundColor: colors.bar }}
                getLabelText={getTitle}
                getAccessibilityLabel={getTitle}
                renderIcon={({ route, color }) => (
                    <Icon
                        source={ICONS_BY_ROUTE_NAME[route.name]}
                        size={24}
                        color={color}
                    />
                )}
                onTabPress={({ route }) => {
                    navigateToTab(route.key)
                }}
            />
        </>
    )
}

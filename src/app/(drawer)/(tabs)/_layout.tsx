import { Tabs } from 'expo-router/js-tabs'

import { TabBar } from '../../../navigation/TabBar'

export default function TabsLayout() {
    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen name="index" options={{ title: 'Home' }} />
            <Tabs.Screen name="log" options={{ title: 'Log' }} />
            <Tabs.Screen name="skills" options={{ title: 'Skills' }} />
            <Tabs.Screen name="family" options={{ title: 'Family' }} />
        </Tabs>
    )
}

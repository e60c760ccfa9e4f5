import { Drawer } from 'expo-router/drawer'

import { DrawerMenu } from '../../navigation/DrawerMenu'

export default function DrawerLayout() {
    return (
        <Drawer
            drawerContent={({ navigation }) => (
                <DrawerMenu
                    onClose={() => {
                        navigation.closeDrawer()
                    }}
                />
            )}
            screenOptions={{
                headerShown: false,
                drawerType: 'front',
                drawerStyle: { width: 280 },
            }}
        >
            <Drawer.Screen name="(tabs)" />
        </Drawer>
    )
}

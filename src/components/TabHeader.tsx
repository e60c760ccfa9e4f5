import { useNavigation, useRouter } from 'expo-router'
import { DrawerActions } from 'expo-router/react-navigation'

import { useSelectedTeen } from '../store/hooks'
import { AppHeader } from './AppHeader'
import { HeaderAction } from './HeaderAction'
import { TeenSwitcher } from './TeenSwitcher'

interface TabHeaderProps {
    /** By default, the selected teen's name, which switches between teens. */
    title?: string
    /** Only a header without `title` names the teen, so only it offers Add drive. */
    hasAddDrive?: boolean
}

export function TabHeader({ title, hasAddDrive = true }: TabHeaderProps) {
    const navigation = useNavigation()
    const router = useRouter()
    const teen = useSelectedTeen()
    const teenTitle = teen ? <TeenSwitcher selectedTeen={teen} /> : 'Rightseat'

    return (
        <AppHeader
            title={title ?? teenTitle}
            leadingAction={{
                icon: 'menu',
                label: 'Menu',
                onPress: () => {
                    navigation.dispatch(DrawerActions.openDrawer())
                },
            }}
        >
            {hasAddDrive && title === undefined && teen && (
                <HeaderAction
                    icon="plus"
                    label="Add drive"
                    onPress={() => {
                        router.navigate('/drive')
                    }}
                />
            )}
        </AppHeader>
    )
}

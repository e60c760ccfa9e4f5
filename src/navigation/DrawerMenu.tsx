import { useRouter, type Href } from 'expo-router'
import { useDrawerStatus } from 'expo-router/drawer'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Divider, Drawer } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { AppText } from '../components/AppText'
import { useSelectedTeen } from '../store/hooks'
import type { IconName } from '../theme/icons'
import { FIXED_LAYOUT_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../theme/metrics'

interface MenuItem {
    label: string
    icon: IconName
    href: Href
}

const TEEN_ITEMS: MenuItem[] = [
    { label: 'Goal', icon: 'flag-checkered', href: '/goal' },
    { label: 'Progress', icon: 'chart-bar', href: '/progress' },
    { label: 'Form totals', icon: 'file-sign', href: '/form-totals' },
]

const FAMILY_ITEMS: MenuItem[] = [
    {
        label: 'Recently deleted',
        icon: 'delete-restore',
        href: '/recently-deleted',
    },
    { label: 'Settings', icon: 'cog-outline', href: '/settings' },
]

const LEGAL_ITEMS: MenuItem[] = [
    { label: 'Privacy', icon: 'shield-lock-outline', href: '/privacy' },
    { label: 'Licenses', icon: 'text-box-outline', href: '/licenses' },
]

interface DrawerMenuProps {
    onClose: () => void
}

export function DrawerMenu({ onClose }: DrawerMenuProps) {
    const router = useRouter()
    const insets = useSafeAreaInsets()
    const teen = useSelectedTeen()
    const isOpen = useDrawerStatus() === 'open'

    const renderItem = ({ label, icon, href }: MenuItem) => (
        <Drawer.Item
            key={label}
            label={label}
            accessibilityLabel={label}
            icon={icon}
            labelMaxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.item}
            onPress={() => {
                onClose()
                router.navigate(href)
            }}
        />
    )

    return (
        <ScrollView
            aria-hidden={!isOpen}
            contentContainerStyle={[
                styles.content,
                { paddingTop: insets.top, paddingBottom: insets.bottom + 8 },
            ]}
        >
            <View style={styles.header}>
                <AppText
                    role="heading"
                    variant="headlineMedium"
                    maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
                >
                    Rightseat
                </AppText>
                <AppText tone="muted">
                    Every practice hour, from permit to license.
                </AppText>
            </View>
            {teen && TEEN_ITEMS.map(renderItem)}
            {FAMILY_ITEMS.map(renderItem)}
            <View style={styles.spacer} />
            <Divider bold style={styles.divider} />
            {LEGAL_ITEMS.map(renderItem)}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    header: { gap: 4, paddingHorizontal: 28, paddingVertical: 20 },
    item: { height: MIN_TARGET_SIZE + 4 },
    spacer: { flexGrow: 1 },
    divider: { marginHorizontal: 28, marginVertical: 8 },
})

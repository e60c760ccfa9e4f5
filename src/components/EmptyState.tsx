import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import type { IconName } from '../theme/icons'
import { useAppTheme } from '../theme/theme'
import { AppText } from './AppText'

interface EmptyStateProps {
    icon: IconName
    title: string
    description?: string
    /** Buttons for the next step. */
    children?: ReactNode
}

export function EmptyState({
    icon,
    title,
    description,
    children,
}: EmptyStateProps) {
    const { colors } = useAppTheme()
    return (
        <View style={styles.container}>
            <View
                aria-hidden
                style={[styles.circle, { backgroundColor: colors.surface }]}
            >
                <Icon source={icon} size={44} color={colors.primary} />
            </View>
            <AppText variant="titleMedium" style={styles.text}>
                {title}
            </AppText>
            {description ? (
                <AppText tone="muted" style={styles.text}>
                    {description}
                </AppText>
            ) : null}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    )
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        padding: 16,
    },
    circle: {
        width: 80,
        height: 80,
        borderRadius: 40,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: 8,
    },
    actions: { maxWidth: '100%', alignItems: 'center', gap: 8, marginTop: 8 },
    text: { textAlign: 'center', maxWidth: 320 },
})

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { useAnnouncement } from '../hooks/useAnnouncement'
import type { IconName } from '../theme/icons'
import { GUTTER } from '../theme/metrics'
import { useToneColors, type Tone } from '../theme/theme'
import { AppButton } from './AppButton'
import { AppText } from './AppText'
import { Card } from './Card'

const ITEM_INSET = 10

interface NoticeProps {
    icon: IconName
    title: string
    description?: string
    tone?: Tone
    actions?: { label: string; onPress: () => void }[]
    /** The items that the notice is about, such as a RowGroup. */
    children?: ReactNode
}

/** A tinted card for something that needs attention. An error is read to screen readers. */
export function Notice({
    icon,
    title,
    description,
    tone = 'default',
    actions = [],
    children,
}: NoticeProps) {
    const { container, onContainer } = useToneColors(tone)
    useAnnouncement(tone === 'error' ? title : null)

    return (
        <Card isPadded={false} style={{ backgroundColor: container }}>
            <View
                style={[
                    styles.row,
                    actions.length > 0 && !children && styles.rowAboveActions,
                ]}
            >
                <Icon source={icon} size={22} color={onContainer} />
                <View style={styles.text}>
                    <AppText
                        variant="titleMedium"
                        style={{ color: onContainer }}
                    >
                        {title}
                    </AppText>
                    {description ? (
                        <AppText style={{ color: onContainer }}>
                            {description}
                        </AppText>
                    ) : null}
                </View>
            </View>
            {children ? <View style={styles.items}>{children}</View> : null}
            {actions.length > 0 && (
                <View style={styles.actions}>
                    {actions.map(({ label, onPress }) => (
                        <AppButton
                            key={label}
                            mode="text"
                            label={label}
                            textColor={onContainer}
                            onPress={onPress}
                        />
                    ))}
                </View>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        padding: GUTTER,
    },
    rowAboveActions: { paddingBottom: 0 },
    text: { flex: 1, gap: 2 },
    items: { paddingHorizontal: ITEM_INSET, paddingBottom: ITEM_INSET },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        paddingHorizontal: 8,
    },
})

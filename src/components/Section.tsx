import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE } from '../theme/metrics'
import { AppButton } from './AppButton'
import { AppText } from './AppText'

const TITLE_HEIGHT = 20

interface SectionProps {
    title: string
    action?: { label: string; onPress: () => void }
    children: ReactNode
}

/** A heading, with an optional text button, above a card or a group of controls. */
export function Section({ title, action, children }: SectionProps) {
    return (
        <View style={action ? styles.sectionWithAction : styles.section}>
            <View style={styles.header}>
                <AppText
                    role="heading"
                    variant="titleSmall"
                    tone="muted"
                    style={styles.title}
                >
                    {title}
                </AppText>
                {action && (
                    <AppButton
                        mode="text"
                        label={action.label}
                        onPress={action.onPress}
                        style={styles.action}
                    />
                )}
            </View>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: 10 },
    // The button's touch target uses the space around the title instead of adding to it.
    sectionWithAction: { marginTop: (TITLE_HEIGHT - MIN_TARGET_SIZE) / 2 + 2 },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4 },
    title: { flex: 1 },
    action: { marginRight: -8 },
})

import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { Card } from './Card'
import { Section } from './Section'

interface ChoiceGroupProps {
    title: string
    /** ChoiceRow elements. */
    children: ReactNode
}

export function ChoiceGroup({ title, children }: ChoiceGroupProps) {
    return (
        <Section title={title}>
            <Card role="radiogroup" style={styles.card}>
                {children}
            </Card>
        </Section>
    )
}

const styles = StyleSheet.create({
    card: { paddingVertical: 6 },
})

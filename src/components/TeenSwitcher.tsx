import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, TouchableRipple } from 'react-native-paper'

import { useActions } from '../context/StoreProvider'
import type { Teen } from '../domain/records'
import { useTeens } from '../store/hooks'
import { MIN_TARGET_SIZE } from '../theme/metrics'
import { AppDialog } from './AppDialog'
import { HeaderTitle } from './AppHeader'
import { ChoiceRow } from './ChoiceRow'

interface TeenSwitcherProps {
    selectedTeen: Teen
}

/** The selected teen's name; a button when the family has several teens. */
export function TeenSwitcher({ selectedTeen }: TeenSwitcherProps) {
    const teens = useTeens()
    const { selectTeen } = useActions()
    const [isOpen, setIsOpen] = useState(false)
    const closeDialog = () => {
        setIsOpen(false)
    }

    if (teens.length < 2) return <HeaderTitle title={selectedTeen.name} />

    return (
        <>
            <TouchableRipple
                borderless
                role="button"
                aria-label={`${selectedTeen.name}, switch teen`}
                onPress={() => {
                    setIsOpen(true)
                }}
                style={styles.button}
            >
                <View style={styles.row}>
                    <HeaderTitle title={selectedTeen.name} />
                    <Icon source="menu-down" size={28} />
                </View>
            </TouchableRipple>
            {isOpen && (
                <AppDialog title="Whose log?" onDismiss={closeDialog}>
                    <View role="radiogroup">
                        {teens.map((teen) => (
                            <ChoiceRow
                                key={teen.id}
                                label={teen.name}
                                isSelected={teen.id === selectedTeen.id}
                                onPress={() => {
                                    selectTeen(teen.id)
                                    closeDialog()
                                }}
                            />
                        ))}
                    </View>
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    button: { flexShrink: 1, marginLeft: -8, borderRadius: 12 },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 2,
        minHeight: MIN_TARGET_SIZE,
        paddingLeft: 8,
    },
})

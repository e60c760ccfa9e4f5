import { useState } from 'react'
import { View } from 'react-native'

import { ActionRow } from '../../components/ActionRow'
import { AppDialog } from '../../components/AppDialog'
import { HeaderAction } from '../../components/HeaderAction'
import { useOpenDrive } from '../../hooks/useOpenDrive'

interface TripMenuProps {
    driveId: string
    onDiscard: () => void
}

/** A dialog, because the items of Paper's Menu cannot wrap large text. */
export function TripMenu({ driveId, onDiscard }: TripMenuProps) {
    const openDrive = useOpenDrive()
    const [isOpen, setIsOpen] = useState(false)
    const closeMenu = () => {
        setIsOpen(false)
    }

    return (
        <>
            <HeaderAction
                icon="dots-vertical"
                label="More options"
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <AppDialog title="This drive" onDismiss={closeMenu}>
                    <View>
                        <ActionRow
                            icon="clock-edit-outline"
                            label="Set end time"
                            onPress={() => {
                                closeMenu()
                                openDrive(driveId)
                            }}
                        />
                        <ActionRow
                            tone="error"
                            icon="trash-can-outline"
                            label="Discard drive"
                            onPress={() => {
                                closeMenu()
                                onDiscard()
                            }}
                        />
                    </View>
                </AppDialog>
            )}
        </>
    )
}

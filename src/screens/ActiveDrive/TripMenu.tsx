import { useState } from 'react'
import { Menu } from 'react-native-paper'

import { HeaderAction } from '../../components/HeaderAction'
import { useOpenDrive } from '../../hooks/useOpenDrive'

interface TripMenuProps {
    driveId: string
    onDiscard: () => void
}

export function TripMenu({ driveId, onDiscard }: TripMenuProps) {
    const openDrive = useOpenDrive()
    const [isOpen, setIsOpen] = useState(false)
    const closeMenu = () => {
        setIsOpen(false)
    }

    return (
        <Menu
            visible={isOpen}
            onDismiss={closeMenu}
            anchorPosition="bottom"
            anchor={
                <HeaderAction
                    icon="dots-vertical"
                    label="More options"
                    onPress={() => {
                        setIsOpen(true)
                    }}
                />
            }
        >
            <Menu.Item
                leadingIcon="clock-edit-outline"
                title="End at an earlier time"
                accessibilityLabel="End at an earlier time"
                onPress={() => {
                    closeMenu()
                    openDrive(driveId)
                }}
            />
            <Menu.Item
                leadingIcon="trash-can-outline"
                title="Discard drive"
                accessibilityLabel="Discard drive"
                onPress={() => {
                    closeMenu()
                    onDiscard()
                }}
            />
        </Menu>
    )
}

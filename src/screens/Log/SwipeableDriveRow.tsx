import { useEffect, useRef, type Dispatch, type SetStateAction } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable, {
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'

import { DriveRow } from '../../components/DriveRow'
import type { CountedDrive } from '../../domain/countedDrive'
import type { LocalDate } from '../../domain/localDate'
import type { Drive } from '../../domain/records'
import { useOpenDrive } from '../../hooks/useOpenDrive'
import { useAppTheme } from '../../theme/theme'
import { SwipeAction } from './SwipeAction'

const ACCESSIBILITY_ACTIONS = [
    { name: 'edit', label: 'Edit' },
    { name: 'delete', label: 'Delete' },
]

interface SwipeableDriveRowProps {
    countedDrive: CountedDrive
    today: LocalDate
    /** The list holds this by drive ID, so one row is open at most and a recycled cell closes. */
    isOpen: boolean
    setSwipedDriveId: Dispatch<SetStateAction<string | null>>
    onDelete: (drive: Drive) => void
}

/** A swipe to the left reveals Edit and Delete. Screen readers get both as actions. */
export function SwipeableDriveRow({
    countedDrive,
    today,
    isOpen,
    setSwipedDriveId,
    onDelete,
}: SwipeableDriveRowProps) {
    const { drive } = countedDrive
    const { colors } = useAppTheme()
    const openDrive = useOpenDrive()
    const swipeableRef = useRef<SwipeableMethods>(null)

    useEffect(() => {
        if (!isOpen) return
        const swipeable = swipeableRef.current
        return () => swipeable?.close()
    }, [isOpen])

    const closeRow = () => {
        setSwipedDriveId((swipedId) =>
            swipedId === drive.id ? null : swipedId,
        )
    }
    const editDrive = () => {
        closeRow()
        openDrive(drive.id)
    }
    const deleteDrive = () => {
        closeRow()
        onDelete(drive)
    }

    return (
        <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            childrenContainerStyle={{ backgroundColor: colors.surface }}
            onSwipeableWillOpen={() => {
                setSwipedDriveId(drive.id)
            }}
            onSwipeableWillClose={closeRow}
            renderRightActions={(progress) => (
                <View aria-hidden={!isOpen} style={styles.actions}>
                    <SwipeAction
                        icon="pencil-outline"
                        label="Edit"
                        tone="default"
                        progress={progress}
                        onPress={editDrive}
                    />
                    <SwipeAction
                        icon="delete-outline"
                        label="Delete"
                        tone="error"
                        progress={progress}
                        onPress={deleteDrive}
                    />
                </View>
            )}
        >
            <DriveRow
                variant="log"
                countedDrive={countedDrive}
                today={today}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={({ nativeEvent }) => {
                    if (nativeEvent.actionName === 'delete') deleteDrive()
                    else editDrive()
                }}
            />
        </ReanimatedSwipeable>
    )
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row' },
})

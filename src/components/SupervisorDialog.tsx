import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from 'react-native-paper'

import { useActiveAdults } from '../store/hooks'
import { AddSupervisorDialog } from './AddSupervisorDialog'
import { AppDialog } from './AppDialog'
import { IconAvatar } from './IconAvatar'
import { ListRow } from './ListRow'
import { NameAvatar } from './NameAvatar'

interface SupervisorDialogProps {
    message?: string
    /** The current supervisor, marked with a check. */
    selectedId?: string
    onChoose: (supervisorId: string) => void
    onDismiss: () => void
}

/** Chooses the adult of a timed drive in one tap, or adds one who has no phone. */
export function SupervisorDialog({
    message,
    selectedId,
    onChoose,
    onDismiss,
}: SupervisorDialogProps) {
    const adults = useActiveAdults()
    const [isAdding, setIsAdding] = useState(false)

    if (isAdding) {
        return (
            <AddSupervisorDialog
                onAdded={onChoose}
                onDismiss={() => {
                    setIsAdding(false)
                }}
            />
        )
    }
    return (
        <AppDialog
            title="Who is supervising?"
            message={message}
            onDismiss={onDismiss}
        >
            <View style={styles.rows}>
                {adults.map(({ id, name }) => (
                    <ListRow
                        key={id}
                        title={name}
                        aria-label={
                            id === selectedId
                                ? `${name}, current supervisor`
                                : name
                        }
                        leading={<NameAvatar name={name} />}
                        trailing={
                            id === selectedId && (
                                <Icon source="check" size={24} />
                            )
                        }
                        onPress={() => {
                            onChoose(id)
                        }}
                    />
                ))}
                <ListRow
                    title="Add supervisor"
                    titleTone="primary"
                    leading={<IconAvatar icon="plus" tone="primary" />}
                    onPress={() => {
                        setIsAdding(true)
                    }}
                />
            </View>
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    // Cancels the rows' own padding, so that the avatars align with the title.
    rows: { marginHorizontal: -16 },
})

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { useActiveAdults } from '../store/hooks'
import { AddSupervisorDialog } from './AddSupervisorDialog'
import { AppDialog } from './AppDialog'
import { IconAvatar } from './IconAvatar'
import { ListRow } from './ListRow'
import { NameAvatar } from './NameAvatar'

interface StartSupervisorDialogProps {
    onChoose: (supervisorId: string) => void
    onDismiss: () => void
}

/** Asks a teen member for the adult of a drive that is about to start. */
export function StartSupervisorDialog({
    onChoose,
    onDismiss,
}: StartSupervisorDialogProps) {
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
            message="The timer starts when you choose. Then hand them the phone."
            onDismiss={onDismiss}
        >
            <View style={styles.rows}>
                {adults.map(({ id, name }) => (
                    <ListRow
                        key={id}
                        title={name}
                        leading={<NameAvatar name={name} />}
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

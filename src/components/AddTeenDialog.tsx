import { useRouter } from 'expo-router'

import { useActions } from '../context/StoreProvider'
import { NameDialog } from './NameDialog'

interface AddTeenDialogProps {
    /** Called on Cancel, and after the teen is added. */
    onDismiss: () => void
}

/** Adds a teen and opens their goal. */
export function AddTeenDialog({ onDismiss }: AddTeenDialogProps) {
    const router = useRouter()
    const { addTeen } = useActions()

    return (
        <NameDialog
            title="Add teen"
            message="Each teen has their own log, goal and skills."
            fieldLabel="Teen’s name"
            submitLabel="Add"
            onSubmit={(name) => {
                const result = addTeen(name)
                if (result.isOk) {
                    router.navigate({
                        pathname: '/goal',
                        params: { teenId: result.teenId },
                    })
                }
                return result
            }}
            onDismiss={onDismiss}
        />
    )
}

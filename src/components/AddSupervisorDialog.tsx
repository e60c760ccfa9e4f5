import { useActions } from '../context/StoreProvider'
import { NameDialog } from './NameDialog'

interface AddSupervisorDialogProps {
    onAdded?: (memberId: string) => void
    /** Called on Cancel, and after `onAdded`. */
    onDismiss: () => void
}

export function AddSupervisorDialog({
    onAdded,
    onDismiss,
}: AddSupervisorDialogProps) {
    const { addSupervisor } = useActions()

    return (
        <NameDialog
            title="Add supervisor"
            message="For an adult who rides along but doesn’t use the app. They can join later under the same name."
            fieldLabel="Supervisor’s name"
            submitLabel="Add"
            onSubmit={(name) => {
                const result = addSupervisor(name)
                if (result.isOk) onAdded?.(result.memberId)
                return result
            }}
            onDismiss={onDismiss}
        />
    )
}

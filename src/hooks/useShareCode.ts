import { useServices } from '../context/ServicesProvider'
import { formatInvitation } from '../domain/invitation'
import { useDeviceTask } from './useDeviceTask'

interface CodeSharing {
    /** Calls `onShared` after the share sheet has closed, unless it failed. */
    shareCode: (code: string, onShared?: () => void) => void
    copyCode: (code: string) => void
}

/** Sends the family code to the share sheet or the clipboard. A failure shows a snackbar. */
export function useShareCode(): CodeSharing {
    const { exporter } = useServices()
    const runDeviceTask = useDeviceTask()

    return {
        shareCode: (code, onShared) => {
            void runDeviceTask(
                () => exporter.shareText(formatInvitation(code)).then(onShared),
                { failure: 'Couldn’t share the code. Try again.' },
            )
        },
        copyCode: (code) => {
            void runDeviceTask(() => exporter.copyText(code), {
                success: 'Code copied',
                failure: 'Couldn’t copy the code. Try again.',
            })
        },
    }
}

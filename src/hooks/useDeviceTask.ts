import { useServices } from '../context/ServicesProvider'
import { useSnackbar } from '../context/SnackbarProvider'

interface DeviceTaskMessages {
    failure: string
    success?: string
}

type RunDeviceTask = (
    task: () => Promise<void>,
    messages: DeviceTaskMessages,
) => Promise<void>

/** Runs an export, share, copy or link and reports its outcome in a snackbar. Never rejects. */
export function useDeviceTask(): RunDeviceTask {
    const { crashReporter } = useServices()
    const showSnackbar = useSnackbar()

    return async (task, { failure, success }) => {
        try {
            await task()
        } catch (error) {
            crashReporter.reportError(error)
            showSnackbar(failure)
            return
        }
        if (success) showSnackbar(success)
    }
}

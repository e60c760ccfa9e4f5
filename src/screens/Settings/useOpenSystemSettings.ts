import { useServices } from '../../context/ServicesProvider'
import { useDeviceTask } from '../../hooks/useDeviceTask'

export function useOpenSystemSettings(): () => void {
    const { linkOpener } = useServices()
    const runDeviceTask = useDeviceTask()
    return () => {
        void runDeviceTask(linkOpener.openSystemSettings, {
            failure: 'Couldn’t open your phone’s settings',
        })
    }
}

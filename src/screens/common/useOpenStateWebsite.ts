import { useServices } from '../../context/ServicesProvider'
import type { StateRule } from '../../domain/stateRules'
import { useDeviceTask } from '../../hooks/useDeviceTask'

export function useOpenStateWebsite(): (rule: StateRule) => void {
    const { linkOpener } = useServices()
    const runDeviceTask = useDeviceTask()
    return (rule) => {
        void runDeviceTask(() => linkOpener.openUrl(rule.stateUrl), {
            failure: 'Couldn’t open the website. Try again.',
        })
    }
}

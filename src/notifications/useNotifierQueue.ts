import { useRef } from 'react'

import { useDeviceTask } from '../hooks/useDeviceTask'

/** Runs tasks one at a time, so that a slow `schedule` cannot finish after the `cancel` that follows it. */
export function useNotifierQueue(failureMessage: string) {
    const runDeviceTask = useDeviceTask()
    const lastTask = useRef(Promise.resolve())

    return (task: () => Promise<void>): void => {
        lastTask.current = lastTask.current.then(() =>
            runDeviceTask(task, { failure: failureMessage }),
        )
    }
}

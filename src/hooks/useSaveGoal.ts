import { useRouter } from 'expo-router'

import { useActions } from '../context/StoreProvider'
import type { TeenChanges } from '../store/actions/teenActions'

/** Returns a function that saves the goal and opens Home on that teen. */
export function useSaveGoal(teenId: string): (changes: TeenChanges) => void {
    const router = useRouter()
    const { selectTeen, updateTeen } = useActions()

    return (changes) => {
        // An unchanged record would still win over another phone's earlier edit.
        if (Object.keys(changes).length > 0) updateTeen(teenId, changes)
        selectTeen(teenId)
        router.dismissTo('/')
    }
}

import { calculateProgress } from '../domain/progress'
import { buildReminderBody } from '../domain/reminder'
import { getCountedLog, type CountedLog } from '../domain/totals'
import { selectDrives, selectTeens } from '../store/selectors'
import type { AppState } from '../store/state'

function selectLogs(state: AppState): CountedLog[] {
    return selectTeens(state).map((teen) =>
        getCountedLog(teen, selectDrives(state, teen.id)),
    )
}

/** Null when no teen has hours to go, and when this phone no longer receives the family's drives. */
export function selectReminderBody(state: AppState): string | null {
    if (state.session?.hasAccessEnded) return null
    return buildReminderBody(selectLogs(state))
}

export function selectHasAnyGoal(state: AppState): boolean {
    return selectLogs(state).some((log) => calculateProgress(log).hasGoal)
}

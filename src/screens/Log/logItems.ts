import type { CountedDrive } from '../../domain/countedDrive'
import { groupDrivesByDay, type LogDay } from '../../domain/logDays'
import type { CountedLog } from '../../domain/totals'

export type LogItem =
    | { type: 'day'; key: string; day: LogDay }
    | {
          type: 'drive'
          key: string
          countedDrive: CountedDrive
          isFirst: boolean
          isLast: boolean
      }

/** Day headers and drives, newest first. Nothing is formatted until its cell is rendered. */
export function listLogItems(log: CountedLog): LogItem[] {
    const items: LogItem[] = []
    for (const day of groupDrivesByDay(log)) {
        items.push({ type: 'day', key: day.date, day })
        day.drives.forEach((countedDrive, index) => {
            items.push({
                type: 'drive',
                key: countedDrive.drive.id,
                countedDrive,
                isFirst: index === 0,
                isLast: index === day.drives.length - 1,
            })
        })
    }
    return items
}

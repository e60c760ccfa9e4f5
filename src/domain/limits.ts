import type { LocalDate } from './localDate'
import type { Drive, Member, Teen } from './records'

export const MAX_NAME_LENGTH = 40
export const MAX_NOTE_LENGTH = 200
export const MAX_DRIVE_MINUTES = 12 * 60
export const MAX_HOURS = 1000
const MAX_MEMBER_COUNT = 20
const MAX_TEEN_COUNT = 10
const MAX_DRIVE_COUNT = 5000

/** The earliest date that the drive form and the permit date accept. */
export const MIN_DATE: LocalDate = '2000-01-01'

/** Why no member can be added to `members`, or null when there is room. */
export function findMemberLimitError(
    members: readonly Member[],
): string | null {
    return members.filter((member) => member.active).length >= MAX_MEMBER_COUNT
        ? 'A family can have up to 20 members. Remove one to add another.'
        : null
}

/** Why no teen can be added to `teens`, or null when there is room. */
export function findTeenLimitError(teens: readonly Teen[]): string | null {
    return teens.filter((teen) => !teen.deleted).length >= MAX_TEEN_COUNT
        ? 'A family can have up to 10 teens. Remove one to add another.'
        : null
}

/** Why no drive can be added to the whole family's `drives`, or null when there is room. */
export function findDriveLimitError(drives: readonly Drive[]): string | null {
    return drives.length >= MAX_DRIVE_COUNT
        ? 'A family can log up to 5,000 drives, deleted ones included.'
        : null
}

import type { ApiErrorCode } from '../api/sendRequest'

const MESSAGES = {
    no_connection: 'No connection – try again',
    code_not_found: 'Code not found',
    too_many_joins: 'Too many tries. Wait an hour, then try again.',
    too_many_families:
        'Too many new families from this network. Your code will arrive within an hour.',
    member_exists: 'Someone with this name is already in the family.',
    different_family:
        'This code belongs to a different family than the log on this phone.',
    unknown_device: 'This phone no longer has access to the family.',
    member_inactive: 'This phone no longer has access to the family.',
    adults_only: 'Only an adult can do this.',
    cannot_remove_self: 'To remove yourself, leave the family.',
    member_not_found: 'This member hasn’t synced yet. Try again in a moment.',
    last_adult:
        'You’re the last adult with a phone. Share the code with another adult, or delete the family.',
    other_adults_remain:
        'Another adult still uses this family. You can leave it instead.',
    member_limit: 'The family has reached its limit of 20 members.',
    teen_limit: 'The family has reached its limit of 10 teens.',
    drive_limit: 'The family has reached its limit of 5,000 drives.',
    skill_tick_limit: 'The family has reached its limit of skills.',
    drive_in_future:
        'This drive is in the future. Check its date and this phone’s clock.',
    supervisor_not_adult: 'The supervisor must be an adult. Choose another.',
    body_too_large: 'This is too long to sync. Shorten it and save again.',
    invalid_request:
        'The server couldn’t accept this. Check it and save again.',
} satisfies Partial<Record<ApiErrorCode | 'no_connection', string>>

const messagesByCode = new Map<string, string>(Object.entries(MESSAGES))

/** Words an API error code for the user. */
export function describeError(code: string): string {
    return (
        messagesByCode.get(code) ??
        'Something went wrong on the server. Try again in a moment.'
    )
}

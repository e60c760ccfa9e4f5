export const MAX_BODY_BYTES = 16 * 1024
export const MAX_POLL_TIMEOUT_SECONDS = 25

export const MAX_ACTIVE_MEMBERS = 20
export const MAX_ACTIVE_TEENS = 10

// Rows are never erased while a family exists, so these include removed ones.
export const MAX_MEMBER_ROWS = 200
export const MAX_TEEN_ROWS = 100
export const MAX_DRIVE_ROWS = 5000
export const MAX_SKILL_TICK_ROWS = 2000

export const MAX_DRIVE_MINUTES = 12 * 60
export const MAX_CLOCK_SKEW_MS = 60 * 1000
export const MAX_DRIVE_LEAD_MS = 24 * 60 * 60 * 1000

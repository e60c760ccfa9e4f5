export function formatInvitation(code: string): string {
    return `Join our driving log in the Rightseat app. Tap “Join with code” and enter the family code ${code}`
}

/** The code in a pasted invitation. Any other `text` is returned unchanged. */
export function extractInvitationCode(text: string): string {
    return /family code ([A-Z]{6})\b/.exec(text)?.[1] ?? text
}

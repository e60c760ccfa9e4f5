import { useMembers, useOwnMember } from '../../store/hooks'

/** Who else holds the log. The server has the final word on what this member may do. */
export function useOtherPhones() {
    const ownMember = useOwnMember()
    const otherMembers = useMembers().filter(
        (member) => member.hasDevice && member.id !== ownMember?.id,
    )
    return {
        hasOtherPhone: otherMembers.length > 0,
        isLastAdult:
            ownMember?.role === 'adult' &&
            otherMembers.every((member) => member.role === 'teen'),
    }
}

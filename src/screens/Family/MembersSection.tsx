import { useState } from 'react'

import { AddSupervisorDialog } from '../../components/AddSupervisorDialog'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import type { Member } from '../../domain/records'
import { useMembers, useOwnMember } from '../../store/hooks'
import { MemberDialog } from './MemberDialog'
import { PersonRow } from './PersonRow'

const ROLE_LABELS = { adult: 'Adult', teen: 'Teen' }

function describeMember(member: Member, isOwnMember: boolean): string {
    const role = ROLE_LABELS[member.role]
    if (isOwnMember) return `${role} · This phone`
    return member.hasDevice ? role : `${role} · No phone`
}

export function MembersSection() {
    const ownMember = useOwnMember()
    const members = useMembers().filter((member) => member.active)
    const [isAdding, setIsAdding] = useState(false)
    const [openMemberId, setOpenMemberId] = useState<string | null>(null)
    const openMember = members.find(({ id }) => id === openMemberId)

    return (
        <Section
            title="Members"
            action={{
                label: 'Add supervisor',
                onPress: () => {
                    setIsAdding(true)
                },
            }}
        >
            <RowGroup>
                {members.map((member) => (
                    <PersonRow
                        key={member.id}
                        kind="members"
                        person={member}
                        description={describeMember(
                            member,
                            member.id === ownMember?.id,
                        )}
                        onPress={() => {
                            setOpenMemberId(member.id)
                        }}
                    />
                ))}
            </RowGroup>
            {isAdding && (
                <AddSupervisorDialog
                    onDismiss={() => {
                        setIsAdding(false)
                    }}
                />
            )}
            {openMember && (
                <MemberDialog
                    member={openMember}
                    canRemove={
                        ownMember?.role === 'adult' &&
                        openMember.id !== ownMember.id
                    }
                    onDismiss={() => {
                        setOpenMemberId(null)
                    }}
                />
            )}
        </Section>
    )
}

import { useState } from 'react'

import { AddSupervisorDialog } from '../../components/AddSupervisorDialog'
import { FieldError } from '../../components/FieldError'
import { InfoNote } from '../../components/InfoNote'
import { Section } from '../../components/Section'
import { useMembers } from '../../store/hooks'
import { ChipGroup, ChoiceChip } from './ChoiceChip'

interface SupervisorChipsProps {
    selectedId: string
    /** The drive's stored supervisor, who stays a choice after leaving the family. */
    storedId: string
    error?: string
    onChange: (supervisorId: string) => void
}

export function SupervisorChips({
    selectedId,
    storedId,
    error,
    onChange,
}: SupervisorChipsProps) {
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const adults = useMembers().filter(
        ({ id, role, active }) =>
            role === 'adult' &&
            (active || id === storedId || id === selectedId),
    )

    return (
        <Section
            title="Supervisor"
            action={{
                label: 'Add supervisor',
                onPress: () => {
                    setIsDialogOpen(true)
                },
            }}
        >
            <ChipGroup>
                {adults.map(({ id, name, active }) => (
                    <ChoiceChip
                        key={id}
                        role="radio"
                        label={active ? name : `${name} (left)`}
                        isSelected={id === selectedId}
                        onPress={() => {
                            onChange(id)
                        }}
                    />
                ))}
            </ChipGroup>
            {adults.length === 0 && !error && (
                <InfoNote text="Add the adult who rode along." />
            )}
            <FieldError message={error} />
            {isDialogOpen && (
                <AddSupervisorDialog
                    onAdded={onChange}
                    onDismiss={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </Section>
    )
}

import type { Role } from '../domain/records'
import { ChoiceGroup } from './ChoiceGroup'
import { ChoiceRow } from './ChoiceRow'

interface RoleChoiceProps {
    role: Role
    onChange: (role: Role) => void
}

export function RoleChoice({ role, onChange }: RoleChoiceProps) {
    return (
        <ChoiceGroup title="Your role">
            <ChoiceRow
                label="Adult"
                description="I supervise the drives"
                isSelected={role === 'adult'}
                onPress={() => {
                    onChange('adult')
                }}
            />
            <ChoiceRow
                label="Teen"
                description="I’m learning to drive"
                isSelected={role === 'teen'}
                onPress={() => {
                    onChange('teen')
                }}
            />
        </ChoiceGroup>
    )
}

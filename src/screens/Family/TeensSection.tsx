import { useState } from 'react'

import { AddTeenDialog } from '../../components/AddTeenDialog'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { Section } from '../../components/Section'
import { calculateProgress } from '../../domain/progress'
import type { Teen } from '../../domain/records'
import { getCountedLog } from '../../domain/totals'
import { useDrives, useTeens } from '../../store/hooks'
import { formatHoursOfGoal } from '../common/formatHoursOfGoal'
import { useIsNarrow } from '../common/useIsNarrow'
import { PersonRow } from './PersonRow'
import { TeenDialog } from './TeenDialog'

export function TeensSection() {
    const teens = useTeens()
    const [isAdding, setIsAdding] = useState(false)

    return (
        <Section
            title="Teens"
            action={{
                label: 'Add teen',
                onPress: () => {
                    setIsAdding(true)
                },
            }}
        >
            <RowGroup>
                {teens.map((teen) => (
                    <TeenRow key={teen.id} teen={teen} />
                ))}
                {teens.length === 0 && (
                    <ListRow
                        leading={<IconAvatar icon="account-plus-outline" />}
                        title="No teen yet"
                        description="Add a teen to start logging drives."
                    />
                )}
            </RowGroup>
            {isAdding && (
                <AddTeenDialog
                    onDismiss={() => {
                        setIsAdding(false)
                    }}
                />
            )}
        </Section>
    )
}

interface TeenRowProps {
    teen: Teen
}

function TeenRow({ teen }: TeenRowProps) {
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const log = getCountedLog(teen, useDrives(teen.id))
    const { total } = calculateProgress(log)
    const separator = useIsNarrow() ? '\n' : ' · '

    return (
        <>
            <PersonRow
                kind="teens"
                person={teen}
                description={`${log.goal.name}${separator}${formatHoursOfGoal(total)} hours`}
                onPress={() => {
                    setIsDialogOpen(true)
                }}
            />
            {isDialogOpen && (
                <TeenDialog
                    teen={teen}
                    onDismiss={() => {
                        setIsDialogOpen(false)
                    }}
                />
            )}
        </>
    )
}

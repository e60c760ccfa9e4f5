import { useRouter } from 'expo-router'

import { IconAvatar } from '../../components/IconAvatar'
import { InfoNote } from '../../components/InfoNote'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { formatDuration } from '../../domain/formatDuration'
import { resolveGoal } from '../../domain/goal'
import type { Teen } from '../../domain/records'
import { describeHours } from './describeHours'

interface GoalLinksProps {
    teen: Teen
}

export function GoalLinks({ teen }: GoalLinksProps) {
    const router = useRouter()
    const params = { teenId: teen.id }

    return (
        <>
            <RowGroup>
                <ListRow
                    hasChevron
                    leading={<IconAvatar icon="tune-variant" />}
                    title="Custom goal"
                    description={
                        teen.goalType === 'custom'
                            ? `In use: ${describeHours(resolveGoal(teen))}`
                            : 'Set your own hours'
                    }
                    onPress={() => {
                        router.navigate({ pathname: '/custom-goal', params })
                    }}
                />
                {(teen.goalType !== null || teen.priorMinutes > 0) && (
                    <ListRow
                        hasChevron
                        leading={<IconAvatar icon="history" />}
                        title="Earlier hours"
                        description={
                            teen.priorMinutes > 0
                                ? formatDuration(teen.priorMinutes)
                                : 'From paper or another app'
                        }
                        onPress={() => {
                            router.navigate({
                                pathname: '/earlier-hours',
                                params,
                            })
                        }}
                    />
                )}
            </RowGroup>
            <InfoNote text="Rules change. Confirm them with your state licensing office." />
        </>
    )
}

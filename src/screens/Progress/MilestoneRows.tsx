import { useRouter } from 'expo-router'

import { AppButton } from '../../components/AppButton'
import { IconAvatar } from '../../components/IconAvatar'
import { ListRow } from '../../components/ListRow'
import { RowGroup } from '../../components/RowGroup'
import { estimateFinish } from '../../domain/estimate'
import { formatLongDate } from '../../domain/formatDate'
import {
    findHoldingPeriod,
    type HoldingPeriod,
} from '../../domain/holdingPeriod'
import type { LocalDate } from '../../domain/localDate'
import type { CountedLog } from '../../domain/totals'

interface MilestoneRowsProps {
    log: CountedLog
    today: LocalDate
}

function describeHoldingPeriod(
    { name, endDate, isOver, isFromPermitDate }: HoldingPeriod,
    today: LocalDate,
) {
    if (endDate === null) {
        return {
            title: 'Add the permit date',
            description: `The ${name} runs from it.`,
        }
    }
    return {
        title: `Holding period ${isOver ? 'ended' : 'ends'} ${formatLongDate(endDate, today)}`,
        description: isFromPermitDate
            ? 'Counted from the permit date.'
            : 'Counted from the first drive. Add the permit date for the exact day.',
    }
}

/** The two dates that decide when the teen can apply. Both need a goal. */
export function MilestoneRows({ log, today }: MilestoneRowsProps) {
    const router = useRouter()
    const { hoursDate, message } = estimateFinish(log, today)
    const holdingPeriod = findHoldingPeriod(log, today)
    const openGoal = () => {
        router.navigate({ pathname: '/goal', params: { teenId: log.teen.id } })
    }

    if (log.goal.type === 'none')
        return (
            <AppButton
                mode="contained-tonal"
                label="Choose a goal"
                onPress={openGoal}
            />
        )
    if (hoursDate === null && holdingPeriod === null) return null

    return (
        <RowGroup>
            {hoursDate !== null && (
                <ListRow
                    title={`On pace for ${formatLongDate(hoursDate, today)}`}
                    description={
                        message === null
                            ? 'When the hours are done, going by the last 4 weeks.'
                            : `At the earliest. ${message}.`
                    }
                    leading={<IconAvatar icon="flag-checkered" />}
                />
            )}
            {holdingPeriod && (
                <ListRow
                    {...describeHoldingPeriod(holdingPeriod, today)}
                    leading={<IconAvatar icon="calendar-clock" />}
                    hasChevron
                    onPress={openGoal}
                />
            )}
        </RowGroup>
    )
}

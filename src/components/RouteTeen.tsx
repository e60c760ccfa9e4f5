import { useLocalSearchParams } from 'expo-router'
import type { ComponentType } from 'react'

import type { Teen } from '../domain/records'
import { useSelectedTeen, useTeens } from '../store/hooks'
import { AppHeader } from './AppHeader'
import { EmptyState } from './EmptyState'
import { NoTeenState } from './NoTeenState'
import { ScreenLayout } from './ScreenLayout'

interface RouteTeenProps {
    /** The header's title when there is no teen. */
    title: string
    Content: ComponentType<{ teen: Teen }>
}

/** Renders `Content` for the route's `teenId`, which defaults to the selected teen. */
export function RouteTeen({ title, Content }: RouteTeenProps) {
    const selectedTeen = useSelectedTeen()
    const params = useLocalSearchParams<{ teenId?: string }>()
    const teenId = params.teenId ?? selectedTeen?.id
    const teen = useTeens().find(({ id }) => id === teenId)
    if (teen) return <Content key={teen.id} teen={teen} />

    return (
        <ScreenLayout header={<AppHeader title={title} />}>
            {teenId === undefined ? (
                <NoTeenState />
            ) : (
                <EmptyState
                    icon="account-off-outline"
                    title="This teen was removed"
                    description="You can restore their log from Recently deleted."
                />
            )}
        </ScreenLayout>
    )
}

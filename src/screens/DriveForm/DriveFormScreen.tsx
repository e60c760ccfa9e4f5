import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { AppHeader } from '../../components/AppHeader'
import { EmptyState } from '../../components/EmptyState'
import { NoTeenState } from '../../components/NoTeenState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useDrive, useSelectedTeen } from '../../store/hooks'
import { AddDriveForm } from './AddDriveForm'
import { StoredDriveForm } from './StoredDriveForm'

/** Add drive without a `driveId`; otherwise Drive review, Edit drive or Set end time. */
export function DriveFormScreen() {
    const { driveId, isReview, earlierMinutes } = useLocalSearchParams<{
        driveId?: string
        isReview?: string
        earlierMinutes?: string
    }>()
    const drive = useDrive(driveId ?? '')
    // Fixed at opening, so that the form stays when another phone removes the teen.
    const [initialTeenId] = useState(useSelectedTeen()?.id)

    if (drive) {
        return (
            <StoredDriveForm
                key={drive.id}
                drive={drive}
                isReview={isReview === 'true'}
                earlierMinutes={Number(earlierMinutes ?? 0)}
            />
        )
    }
    if (driveId !== undefined) {
        return (
            <ScreenLayout header={<AppHeader title="Edit drive" />}>
                <EmptyState
                    icon="magnify"
                    title="Drive not found"
                    description="It isn’t on this phone. Go back and choose a drive from the Log."
                />
            </ScreenLayout>
        )
    }
    if (initialTeenId !== undefined)
        return <AddDriveForm initialTeenId={initialTeenId} />
    return (
        <ScreenLayout header={<AppHeader title="Add drive" />}>
            <NoTeenState />
        </ScreenLayout>
    )
}

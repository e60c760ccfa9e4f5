import { useIsFocused } from 'expo-router'
import { StyleSheet, View } from 'react-native'

import { AppHeader } from '../../components/AppHeader'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useServices } from '../../context/ServicesProvider'
import { useGoBack } from '../../hooks/useGoBack'
import type { Trip } from '../../hooks/useTrips'
import { SECTION_GAP } from '../../theme/metrics'
import { BreakCard } from './BreakCard'
import { ConditionTiles } from './ConditionTiles'
import { DiscardDialog } from './DiscardDialog'
import { RunningDriveCard } from './RunningDriveCard'
import { SupervisorCard } from './SupervisorCard'
import { TripButtons } from './TripButtons'
import { TripHeadline } from './TripHeadline'
import { TripMenu } from './TripMenu'
import { useTripControls } from './useTripControls'

interface TripViewProps {
    trip: Trip
    isClosing: boolean
    onClosing: (trip: Trip) => void
}

export function TripView({ trip, isClosing, onClosing }: TripViewProps) {
    const { KeepAwake } = useServices()
    const isFocused = useIsFocused()
    const goBack = useGoBack()
    const controls = useTripControls(trip, isClosing, onClosing)
    const { runningDrive } = trip

    const header = (
        <AppHeader
            title={runningDrive ? 'Drive in progress' : 'On a break'}
            leadingAction={{
                icon: 'chevron-down',
                label: 'Hide the timer',
                onPress: goBack,
            }}
        >
            {runningDrive && (
                <TripMenu
                    driveId={trip.driveId}
                    onDiscard={() => {
                        controls.setIsDiscardDialogOpen(true)
                    }}
                />
            )}
        </AppHeader>
    )

    return (
        <>
            {isFocused && runningDrive && <KeepAwake />}
            <ScreenLayout
                header={header}
                footer={<TripButtons trip={trip} controls={controls} />}
            >
                <TripHeadline trip={trip} />
                {runningDrive ? (
                    <RunningDriveCard drive={runningDrive} />
                ) : (
                    <BreakCard trip={trip} />
                )}
                <SupervisorCard
                    supervisorId={trip.supervisorId}
                    onChange={(supervisorId) => {
                        controls.updateTrip({ supervisorId })
                    }}
                />
                <ConditionTiles
                    conditions={trip}
                    onChange={controls.updateTrip}
                />
                <View style={styles.spacer} />
            </ScreenLayout>
            {runningDrive && controls.isDiscardDialogOpen && (
                <DiscardDialog
                    drive={runningDrive}
                    onDiscard={controls.discardDrive}
                    onDismiss={() => {
                        controls.setIsDiscardDialogOpen(false)
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    spacer: { flexGrow: 1, marginTop: -SECTION_GAP },
})

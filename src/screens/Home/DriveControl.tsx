import { AppButton } from '../../components/AppButton'
import { useTrips } from '../../hooks/useTrips'
import { TripButton } from './TripButton'

interface DriveControlProps {
    teenId: string
    onStart: (teenId: string) => void
}

/** Start drive, or the way to the teen's running drive or break. */
export function DriveControl({ teenId, onStart }: DriveControlProps) {
    // Two offline phones can each have started one. RunningDriveBar lists them all.
    const trip = useTrips().find((candidate) => candidate.teenId === teenId)

    if (trip) return <TripButton trip={trip} />
    return (
        <AppButton
            size="large"
            icon="play"
            label="Start drive"
            onPress={() => {
                onStart(teenId)
            }}
        />
    )
}

import { Card } from '../../components/Card'
import { InfoNote } from '../../components/InfoNote'
import { formatDuration } from '../../domain/formatDuration'
import type { Trip } from '../../hooks/useTrips'
import { useEarlierTripMinutes } from '../../store/hooks'

interface BreakCardProps {
    trip: Trip
}

export function BreakCard({ trip }: BreakCardProps) {
    const savedMinutes = useEarlierTripMinutes(trip.driveId)
    const saved =
        savedMinutes > 0
            ? `${formatDuration(savedMinutes)} saved so far.`
            : 'Nothing is saved yet: the drive was under a minute.'
    return (
        <Card>
            <InfoNote
                icon="coffee-outline"
                text={`${saved} Time on a break isn’t counted.`}
            />
        </Card>
    )
}

import { useRouter } from 'expo-router'
import { useState } from 'react'

import { useServices } from '../../context/ServicesProvider'
import { useSnackbar } from '../../context/SnackbarProvider'
import { useActions } from '../../context/StoreProvider'
import { getElapsedMinutes, isLongDrive } from '../../domain/drive'
import type { Drive } from '../../domain/records'
import { useGoBack } from '../../hooks/useGoBack'
import { useOpenDrive } from '../../hooks/useOpenDrive'
import type { Trip } from '../../hooks/useTrips'
import type { RunningDriveChanges } from '../../store/actions/timerActions'
import { useEarlierTripDrives } from '../../store/hooks'
import { isDoubleTap } from '../common/isDoubleTap'

/** What Active drive's buttons do. `onClosing` is called just before the screen closes. */
export function useTripControls(
    trip: Trip,
    isClosing: boolean,
    onClosing: (trip: Trip) => void,
) {
    const actions = useActions()
    const router = useRouter()
    const goBack = useGoBack()
    const openDrive = useOpenDrive()
    const showSnackbar = useSnackbar()
    const { haptics } = useServices()
    const earlierDrives = useEarlierTripDrives(trip.driveId)
    const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false)

    // Start, Pause and Resume put another control under the finger. A second tap on it
    // would time a break as driving, or tag weather that there was not.
    const isRepeatedTap = () => isDoubleTap(Date.parse(trip.since))

    const getReviewRoute = (driveId: string) => {
        const earlierMinutes = earlierDrives
            .filter(({ id }) => id !== driveId)
            .reduce((sum, { minutes }) => sum + minutes, 0)
        return {
            pathname: '/drive',
            params: { driveId, isReview: 'true', earlierMinutes },
        } as const
    }

    const replaceWithReview = (driveId: string) => {
        haptics.playImpact()
        onClosing(trip)
        router.replace(getReviewRoute(driveId))
    }

    const closeScreen = (message: string) => {
        setIsDiscardDialogOpen(false)
        onClosing(trip)
        showSnackbar(message)
        goBack()
    }

    const endRunningDrive = () => {
        const result = actions.endDrive(trip.driveId)
        if (!result.isOk) {
            if (result.code === 'too_short') setIsDiscardDialogOpen(true)
            else openDrive(trip.driveId)
            return
        }
        if (result.driveId !== trip.driveId)
            showSnackbar('The last part was under a minute, so it isn’t logged')
        replaceWithReview(result.driveId)
    }

    const finishBreak = () => {
        const { driveId } = actions.finishBreak()
        if (driveId === null)
            closeScreen('Under a minute, so nothing was logged')
        else replaceWithReview(driveId)
    }

    return {
        isDiscardDialogOpen,
        setIsDiscardDialogOpen,

        endTrip: () => {
            // The second tap of a double tap can arrive while the screen is closing.
            if (isClosing) return
            if (trip.runningDrive) endRunningDrive()
            else finishBreak()
        },

        pauseDrive: (drive: Drive) => {
            if (isRepeatedTap()) return
            if (!actions.pauseDrive(drive.id).isOk) {
                openDrive(drive.id)
                return
            }
            haptics.playImpact()
            // Pause saves the drive too, so a forgotten timer gets the same check as on End.
            if (isLongDrive({ minutes: getElapsedMinutes(drive, new Date()) }))
                router.navigate(getReviewRoute(drive.id))
        },

        resumeDrive: () => {
            if (isRepeatedTap()) return
            const result = actions.resumeDrive()
            if (result.isOk) haptics.playImpact()
            else showSnackbar(result.message)
        },

        discardDrive: () => {
            actions.discardDrive(trip.driveId)
            closeScreen('Drive discarded')
        },

        updateTrip: (changes: RunningDriveChanges) => {
            if (isRepeatedTap()) return
            haptics.playSelection()
            if (trip.runningDrive)
                actions.updateRunningDrive(trip.driveId, changes)
            else actions.updateBreak(changes)
        },
    }
}

export type TripControls = ReturnType<typeof useTripControls>

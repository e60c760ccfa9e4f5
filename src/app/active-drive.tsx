import { ActiveDriveScreen } from '../screens/ActiveDrive/ActiveDriveScreen'

export default function ActiveDriveRoute() {
    return <ActiveDriveScreen />
}

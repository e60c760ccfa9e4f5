import { DriveFormScreen } from '../screens/DriveForm/DriveFormScreen'

export default function DriveRoute() {
    return <DriveFormScreen />
}

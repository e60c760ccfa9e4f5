import { CreateFamilyScreen } from '../screens/CreateFamily/CreateFamilyScreen'

export default function CreateFamilyRoute() {
    return <CreateFamilyScreen />
}

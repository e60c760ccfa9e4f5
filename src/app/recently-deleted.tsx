import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen'

export default function RecentlyDeletedRoute() {
    return <RecentlyDeletedScreen />
}

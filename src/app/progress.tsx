import { ProgressScreen } from '../screens/Progress/ProgressScreen'

export default function ProgressRoute() {
    return <ProgressScreen />
}

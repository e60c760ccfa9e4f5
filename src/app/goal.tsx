import { GoalScreen } from '../screens/Goal/GoalScreen'

export default function GoalRoute() {
    return <GoalScreen />
}

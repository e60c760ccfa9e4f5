import { CustomGoalScreen } from '../screens/CustomGoal/CustomGoalScreen'

export default function CustomGoalRoute() {
    return <CustomGoalScreen />
}

import { useRouter } from 'expo-router'

import { AppButton } from '../../components/AppButton'
import { EmptyState } from '../../components/EmptyState'

export function EmptyLog() {
    const router = useRouter()
    return (
        <EmptyState
            icon="book-open-variant"
            title="No drives yet"
            description="Every drive that your family times or adds is listed here, ready to export."
        >
            <AppButton
                mode="text"
                icon="plus"
                label="Add a past drive"
                onPress={() => {
                    router.navigate('/drive')
                }}
            />
        </EmptyState>
    )
}

import { useRouter } from 'expo-router'

import { AppButton } from '../../components/AppButton'
import { EmptyState } from '../../components/EmptyState'

export function EmptyLog() {
    const router = useRouter()
    return (
        <EmptyState
            icon="book-open-variant"
            title="No drives yet"
            description="Start a drive from Home, or add one you’ve already done."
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

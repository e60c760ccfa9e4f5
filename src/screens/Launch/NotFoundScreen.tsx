import { useRouter } from 'expo-router'

import { MessageScreen } from './MessageScreen'

export function NotFoundScreen() {
    const router = useRouter()
    return (
        <MessageScreen
            icon="sign-direction"
            title="That link leads nowhere"
            description="Rightseat has no screen at this address."
            actionLabel="Go to Home"
            onAction={() => {
                router.dismissTo('/')
            }}
        />
    )
}

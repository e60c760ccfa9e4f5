import { useRouter } from 'expo-router'

/** Returns a function that closes the screen. A screen opened by a link has no history, so it goes Home. */
export function useGoBack(): () => void {
    const router = useRouter()
    return () => {
        if (router.canGoBack()) router.back()
        else router.replace('/')
    }
}

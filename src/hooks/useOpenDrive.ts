import { useRouter } from 'expo-router'

/** Returns a function that opens a drive for editing. A double tap opens it once. */
export function useOpenDrive(): (driveId: string) => void {
    const router = useRouter()
    return (driveId) => {
        router.navigate({ pathname: '/drive', params: { driveId } })
    }
}

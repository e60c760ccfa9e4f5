import { Notice } from '../../components/Notice'
import { useTeen } from '../../store/hooks'

interface RemovedTeenNoticeProps {
    teenId: string
}

/** Renders nothing unless another phone has removed the drive's teen. */
export function RemovedTeenNotice({ teenId }: RemovedTeenNoticeProps) {
    const teen = useTeen(teenId)
    if (!teen?.deleted) return null

    return (
        <Notice
            tone="error"
            icon="account-off-outline"
            title={`${teen.name} was removed`}
            description="You can still save this drive. It shows once their log is restored from Recently deleted."
        />
    )
}

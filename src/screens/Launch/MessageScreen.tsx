import { AppButton } from '../../components/AppButton'
import { EmptyState } from '../../components/EmptyState'
import { ScreenLayout } from '../../components/ScreenLayout'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import type { IconName } from '../../theme/icons'

interface MessageScreenProps {
    icon: IconName
    title: string
    description: string
    actionLabel: string
    onAction: () => void
}

/** Stands in for a screen that cannot be shown, and offers one way on. */
export function MessageScreen({
    icon,
    title,
    description,
    actionLabel,
    onAction,
}: MessageScreenProps) {
    useAnnouncement(title)
    return (
        <ScreenLayout
            footer={
                <AppButton
                    size="large"
                    label={actionLabel}
                    onPress={onAction}
                />
            }
        >
            <EmptyState icon={icon} title={title} description={description} />
        </ScreenLayout>
    )
}

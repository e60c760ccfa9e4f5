import { useAnnouncement } from '../hooks/useAnnouncement'
import { InfoNote } from './InfoNote'

interface FieldErrorProps {
    message: string | null | undefined
}

export function FieldError({ message }: FieldErrorProps) {
    useAnnouncement(message)
    if (!message) return null
    return <InfoNote icon="alert-circle-outline" tone="error" text={message} />
}

import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'

import { useServices } from '../../context/ServicesProvider'
import { MessageScreen } from './MessageScreen'

interface CrashBoundaryProps {
    children: ReactNode
}

export function CrashBoundary({ children }: CrashBoundaryProps) {
    const { crashReporter } = useServices()
    return (
        <ErrorBoundary
            onError={(error) => {
                crashReporter.reportError(error)
            }}
            fallbackRender={({ resetErrorBoundary }) => (
                <MessageScreen
                    icon="car-wrench"
                    title="Something went wrong"
                    description="Your saved drives are safe, and a drive in progress is still being timed."
                    actionLabel="Try again"
                    onAction={() => {
                        resetErrorBoundary()
                    }}
                />
            )}
        >
            {children}
        </ErrorBoundary>
    )
}

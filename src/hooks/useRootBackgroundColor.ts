import { useEffect } from 'react'

import { useServices } from '../context/ServicesProvider'
import { useAppTheme } from '../theme/theme'

export function useRootBackgroundColor(): void {
    const { setRootBackgroundColor, crashReporter } = useServices()
    const { background } = useAppTheme().colors

    useEffect(() => {
        setRootBackgroundColor(background).catch(crashReporter.reportError)
    }, [setRootBackgroundColor, crashReporter, background])
}

import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

type SetOpenDialogCount = (update: (count: number) => number) => void

const DialogCountContext = createContext<SetOpenDialogCount | null>(null)

interface DialogProviderProps {
    children: ReactNode
}

/**
 * Draws dialogs above `children`, and hides `children` from screen readers while one is open.
 * Paper's `accessibilityViewIsModal` does not: it is for iOS only, and hides only sibling views.
 */
export function DialogProvider({ children }: DialogProviderProps) {
    const [openDialogCount, setOpenDialogCount] = useState(0)

    return (
        <DialogCountContext value={setOpenDialogCount}>
            <Portal.Host>
                <View
                    aria-hidden={openDialogCount > 0}
                    // Otherwise each change of `aria-hidden` would reparent the native screens.
                    collapsable={false}
                    style={styles.content}
                >
                    {children}
                </View>
            </Portal.Host>
        </DialogCountContext>
    )
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
    const setOpenDialogCount = use(DialogCountContext)
    if (!setOpenDialogCount)
        throw new Error('useDialogRegistration requires a DialogProvider')

    useEffect(() => {
        setOpenDialogCount((count) => count + 1)
        return () => {
            setOpenDialogCount((count) => count - 1)
        }
    }, [setOpenDialogCount])
}

const styles = StyleSheet.create({
    content: { flex: 1 },
})

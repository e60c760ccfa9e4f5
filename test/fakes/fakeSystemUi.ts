import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'

function listNativeViews(type: string) {
    return screen.container.queryAll((view) => view.type === type)
}

export function getTopScreen() {
    return listNativeViews('RNSScreen').findLast(
        ({ props }) => props.stackPresentation === 'push',
    )
}

/** Presses Android's back button, or completes the iOS swipe, as the native code reports it. */
export async function navigateBackWithSystem() {
    if (Platform.OS === 'android') {
        await act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
        return
    }
    const { preventNativeDismiss, onNativeDismissCancelled, onDismissed } =
        getTopScreen().props
    const reportSwipe = preventNativeDismiss
        ? onNativeDismissCancelled
        : onDismissed
    await act(async () => reportSwipe({ nativeEvent: { dismissCount: 1 } }))
}

export async function setSafeAreaInsets({ top, bottom }) {
    const nativeEvent = { insets: { top, bottom, left: 0, right: 0 } }
    await act(async () => {
        for (const { props } of listNativeViews('RNCSafeAreaProvider'))
            props.onInsetsChange({ nativeEvent })
    })
}

/** Takes effect at the next render. Reset it to 0 after the test. */
export function setKeyboardHeight(height: number) {
    jest.mocked(useKeyboardState).mockImplementation((selectValue) =>
        selectValue({ height }),
    )
}

/** Jest performs no layout. Reports one to `element`, or to its nearest ancestor that listens. */
export async function reportLayout(element, layout = {}) {
    let view = element
    while (!view.props.onLayout) view = view.parent
    await fireEvent(view, 'layout', { nativeEvent: { layout } })
}

/** Presses Android's back button, or makes the VoiceOver escape gesture on iOS. */
export async function dismissDialogWithSystem() {
    if (Platform.OS === 'android') await navigateBackWithSystem()
    else await fireEvent(screen.getByTestId('modal'), 'accessibilityEscape')
}

export function getStatusBarStyle() {
    return NativeModules.StatusBarManager.setStyle.mock.lastCall[0]
}

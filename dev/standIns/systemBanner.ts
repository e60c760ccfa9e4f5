const BANNER_DURATION_MS = 8000

interface SystemBannerOptions {
    title: string
    body: string
    onPress?: () => void
}

/** Draws what a phone would show outside the app: a notification or the share sheet. */
export function showSystemBanner({
    title,
    body,
    onPress,
}: SystemBannerOptions): HTMLElement {
    const banner = document.createElement('button')
    banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 1000; padding: 12px 16px;
        border: 0; border-radius: 16px; background: #2e312f; color: #ffffff;
        font: 14px/20px system-ui; text-align: left; white-space: pre-line`
    banner.textContent = `${title}\n${body}`
    banner.addEventListener('click', () => {
        banner.remove()
        onPress?.()
    })
    document.body.append(banner)
    setTimeout(() => {
        banner.remove()
    }, BANNER_DURATION_MS)
    return banner
}

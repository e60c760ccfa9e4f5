interface Fiber {
    memoizedProps: {
        maxFontSizeMultiplier?: number
        allowFontScaling?: boolean
    } | null
    return: Fiber | null
}

/**
 * Runs in the page and imitates the system's text size, which react-native-web ignores.
 * The limits that a phone applies are props, so they are read from React's tree.
 */
export function enlargeText(fontScale: number): void {
    function getScale(element: Element) {
        const entry = Object.entries(element).find(([key]) =>
            key.startsWith('__reactFiber'),
        )
        for (
            let fiber = entry?.[1] as Fiber | null | undefined;
            fiber;
            fiber = fiber.return
        ) {
            const { allowFontScaling, maxFontSizeMultiplier } =
                fiber.memoizedProps ?? {}
            if (allowFontScaling === false) return 1
            if (maxFontSizeMultiplier)
                return Math.min(fontScale, maxFontSizeMultiplier)
        }
        return fontScale
    }

    const enlargements = [
        ...document.querySelectorAll<HTMLElement>(
            '[dir="auto"], span, input, textarea',
        ),
    ].map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element)
        const scale = getScale(element)
        const style = {
            fontSize: `${parseFloat(fontSize) * scale}px`,
            lineHeight:
                lineHeight === 'normal'
                    ? lineHeight
                    : `${parseFloat(lineHeight) * scale}px`,
        }
        return { element, style }
    })
    for (const { element, style } of enlargements)
        Object.assign(element.style, style)
}

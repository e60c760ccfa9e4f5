import { setStringAsync } from 'expo-clipboard'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import type { Exporter } from './types'

const MARGIN_POINTS = 36

// On iPad, both share sheets anchor their popover to the screen when no anchor is given.
export const exporter: Exporter = {
    sharePdf: async (html, title) => {
        const { uri } = await printToFileAsync({
            html,
            // For iOS. Android takes its margins from the document's @page rule.
            margins: {
                top: MARGIN_POINTS,
                right: MARGIN_POINTS,
                bottom: MARGIN_POINTS,
                left: MARGIN_POINTS,
            },
            // Android would otherwise scale the text by the system font size.
            textZoom: 100,
        })
        await shareAsync(uri, {
            mimeType: 'application/pdf',
            UTI: 'com.adobe.pdf',
            dialogTitle: title,
        })
    },
    shareText: async (text) => {
        await Share.share({ message: text })
    },
    copyText: async (text) => {
        await setStringAsync(text)
    },
}

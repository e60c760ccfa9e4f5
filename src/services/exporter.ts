import { setStringAsync } from 'expo-clipboard'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { PAGE_MARGIN_POINTS } from '../pdf/stylesheet'
import type { Exporter } from './types'

// On iPad, both share sheets anchor their popover to the screen when no anchor is given.
export const exporter: Exporter = {
    sharePdf: async (html, title) => {
        const { uri } = await printToFileAsync({
            html,
            margins: {
                top: PAGE_MARGIN_POINTS,
                right: PAGE_MARGIN_POINTS,
                bottom: PAGE_MARGIN_POINTS,
                left: PAGE_MARGIN_POINTS,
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

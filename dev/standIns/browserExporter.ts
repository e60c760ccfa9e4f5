import type { Exporter } from '../../src/services/types'
import type { OutputLog } from './outputLog'
import { showSystemBanner } from './systemBanner'

export type ExportOutcome = 'succeed' | 'fail' | 'hang'

export function createBrowserExporter(
    outputLog: OutputLog,
    outcome: ExportOutcome = 'succeed',
): Exporter {
    const waitForOutcome = () =>
        new Promise<void>((resolve, reject) => {
            if (outcome === 'succeed') resolve()
            if (outcome === 'fail') reject(new Error('exportOutcome is "fail"'))
        })

    return {
        sharePdf: async (html, title) => {
            await waitForOutcome()
            outputLog.sharedPdfs.push({ html, title })
            showSystemBanner({
                title: 'Share sheet: click to open the document',
                body: title,
                onPress: () => {
                    const page = new Blob([html], {
                        type: 'text/html;charset=utf-8',
                    })
                    window.open(URL.createObjectURL(page))
                },
            })
        },
        shareText: async (text) => {
            await waitForOutcome()
            outputLog.sharedTexts.push(text)
            showSystemBanner({ title: 'Share sheet', body: text })
        },
        copyText: async (text) => {
            await waitForOutcome()
            outputLog.copiedTexts.push(text)
            await navigator.clipboard.writeText(text)
        },
    }
}

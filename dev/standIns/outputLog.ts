/** What the stand-ins have put out. Browser tests read it as `window.standInOutput`. */
export interface OutputLog {
    sharedPdfs: { html: string; title: string }[]
    sharedTexts: string[]
    copiedTexts: string[]
    deliveredNotifications: { id: string; title: string; body: string }[]
}

declare global {
    interface Window {
        standInOutput: OutputLog
    }
}

export function createOutputLog(): OutputLog {
    window.standInOutput = {
        sharedPdfs: [],
        sharedTexts: [],
        copiedTexts: [],
        deliveredNotifications: [],
    }
    return window.standInOutput
}

import { useState } from 'react'

import { useServices } from '../context/ServicesProvider'
import { useSnackbar } from '../context/SnackbarProvider'
import type { Teen } from '../domain/records'
import { getCountedLog } from '../domain/totals'
import { toLocalDate } from '../domain/zonedTime'
import { buildLogHtml, EMPTY_LOG_MESSAGE } from '../pdf/logHtml'
import { useDrivesByTeenId, useMembers } from '../store/hooks'
import { useDeviceTask } from './useDeviceTask'

interface PdfExport {
    /** Does nothing while another export runs. */
    exportPdf: (teen: Teen) => void
    isExporting: boolean
}

/** Sends a teen's log to the share sheet as a PDF. An empty log or a failure shows a snackbar. */
export function useExportPdf(): PdfExport {
    const { exporter } = useServices()
    const runDeviceTask = useDeviceTask()
    const showSnackbar = useSnackbar()
    const drivesByTeenId = useDrivesByTeenId()
    const members = useMembers()
    const [isExporting, setIsExporting] = useState(false)

    const sharePdf = async (teen: Teen) => {
        const html = buildLogHtml({
            log: getCountedLog(teen, drivesByTeenId.get(teen.id) ?? []),
            members,
            today: toLocalDate(new Date(), teen.timeZone),
        })
        if (html === null) showSnackbar(EMPTY_LOG_MESSAGE)
        else await exporter.sharePdf(html, `${teen.name}’s driving log`)
    }

    const exportPdf = (teen: Teen) => {
        if (isExporting) return
        setIsExporting(true)
        void runDeviceTask(() => sharePdf(teen), {
            failure: 'Couldn’t export the PDF. Try again.',
        }).then(() => {
            setIsExporting(false)
        })
    }

    return { exportPdf, isExporting }
}

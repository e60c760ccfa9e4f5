import type { ComponentProps } from 'react'

import type { Teen } from '../domain/records'
import { useExportPdf } from '../hooks/useExportPdf'
import { AppButton } from './AppButton'

interface ExportPdfButtonProps extends Pick<
    ComponentProps<typeof AppButton>,
    'icon' | 'size' | 'mode' | 'compact'
> {
    teen: Teen
}

export function ExportPdfButton({
    teen,
    ...buttonProps
}: ExportPdfButtonProps) {
    const { exportPdf, isExporting } = useExportPdf()
    return (
        <AppButton
            label={isExporting ? 'Exporting…' : 'Export PDF'}
            loading={isExporting}
            onPress={() => {
                exportPdf(teen)
            }}
            {...buttonProps}
        />
    )
}

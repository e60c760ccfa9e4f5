import { View } from 'react-native'

import type { Teen } from '../domain/records'
import { useExportPdf } from '../hooks/useExportPdf'
import { useTeens } from '../store/hooks'
import { ActionRow } from './ActionRow'

/** Offers each teen's PDF before the family's log is given up. */
export function ExportPdfRows() {
    const teens = useTeens()
    return (
        <View>
            {teens.map((teen) => (
                <ExportPdfRow key={teen.id} teen={teen} />
            ))}
        </View>
    )
}

interface ExportPdfRowProps {
    teen: Teen
}

function ExportPdfRow({ teen }: ExportPdfRowProps) {
    const { exportPdf, isExporting } = useExportPdf()
    return (
        <ActionRow
            icon="file-pdf-box"
            tone="primary"
            label={`Export ${teen.name}’s PDF`}
            isBusy={isExporting}
            onPress={() => {
                exportPdf(teen)
            }}
        />
    )
}

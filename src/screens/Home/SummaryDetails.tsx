import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'

import { AppText } from '../../components/AppText'
import type { Tone } from '../../theme/theme'
import type { SummaryText } from './summaryText'

interface SummaryDetailsProps {
    text: SummaryText
    detailTone: Tone
    isCompact: boolean
}

/** The text beside the main ring. */
export function SummaryDetails({
    text: { headline, caption, outlook, date },
    detailTone,
    isCompact,
}: SummaryDetailsProps) {
    return (
        <>
            <AppText
                variant="headlineMedium"
                style={isCompact && styles.compactHeadline}
            >
                {headline}
            </AppText>
            <AppText variant="bodySmall" tone={detailTone}>
                {caption}
            </AppText>
            {outlook !== null && (
                <>
                    <Divider bold style={styles.divider} />
                    <AppText variant="bodySmall" tone={detailTone}>
                        {outlook}
                    </AppText>
                </>
            )}
            {date !== null && (
                <AppText
                    variant="titleMedium"
                    style={!isCompact && styles.date}
                >
                    {date}
                </AppText>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    compactHeadline: { fontSize: 22, lineHeight: 28 },
    divider: { marginVertical: 10 },
    date: { fontSize: 18, lineHeight: 24 },
})

import { StyleSheet } from 'react-native'

import { AppButton } from '../../components/AppButton'
import { AppText } from '../../components/AppText'
import { ButtonRow } from '../../components/ButtonRow'
import { Card } from '../../components/Card'
import { useShareCode } from '../../hooks/useShareCode'
import {
    useFamilyCode,
    useFamilyCodeError,
    useIsOffline,
} from '../../store/hooks'
import { useAppTheme } from '../../theme/theme'

const LETTER_SPACING = 10

export function CodeCard() {
    const { colors } = useAppTheme()
    const { shareCode, copyCode } = useShareCode()
    const code = useFamilyCode()
    const codeError = useFamilyCodeError()
    const isOffline = useIsOffline()
    const textStyle = [styles.text, { color: colors.onPrimaryContainer }]
    const pendingText = isOffline
        ? 'Your code will appear when this phone is online. You can log drives in the meantime.'
        : 'Getting your code…'

    return (
        <Card
            style={[styles.card, { backgroundColor: colors.primaryContainer }]}
        >
            <AppText style={textStyle}>Family code</AppText>
            <AppText
                aria-hidden={code === null}
                // Spaces make a screen reader spell the code.
                aria-label={code?.split('').join(' ')}
                variant="displayMedium"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1}
                style={[textStyle, styles.code]}
            >
                {code ?? '••••••'}
            </AppText>
            {code === null ? (
                <AppText style={textStyle}>{codeError ?? pendingText}</AppText>
            ) : (
                <ButtonRow>
                    <AppButton
                        icon="share-variant"
                        label="Share"
                        accessibilityLabel="Share code"
                        style={[
                            styles.shareButton,
                            { borderColor: colors.primary },
                        ]}
                        onPress={() => {
                            shareCode(code)
                        }}
                    />
                    <AppButton
                        mode="outlined"
                        icon="content-copy"
                        label="Copy"
                        accessibilityLabel="Copy code"
                        textColor={colors.onPrimaryContainer}
                        style={{ borderColor: colors.onPrimaryContainer }}
                        onPress={() => {
                            copyCode(code)
                        }}
                    />
                </ButtonRow>
            )}
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: 4, paddingTop: 14 },
    text: { textAlign: 'center' },
    // As high as the outlined button beside it.
    shareButton: { borderWidth: 1 },
    code: {
        fontSize: 38,
        letterSpacing: LETTER_SPACING,
        // Offsets the spacing after the last letter.
        marginRight: -LETTER_SPACING,
        marginBottom: 6,
    },
})

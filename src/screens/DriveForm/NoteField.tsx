import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { TextField } from '../../components/TextField'
import { MAX_NOTE_LENGTH } from '../../domain/limits'
import { countCharacters } from '../../domain/textInput'

/** A low estimate for the narrowest phone, so that the field never clips its text. */
const CHARACTERS_PER_LINE = 26
const MAX_LINE_COUNT = 16

interface NoteFieldProps {
    note: string
    error?: string
    onChange: (note: string) => void
}

/** Has no `maxLength`, which would silently cut pasted text. */
export function NoteField({ note, error, onChange }: NoteFieldProps) {
    const characterCount = countCharacters(note)
    const { fontScale } = useWindowDimensions()
    const lineCount =
        1 + Math.floor((characterCount * fontScale) / CHARACTERS_PER_LINE)

    return (
        <View style={styles.field}>
            <TextField
                multiline
                numberOfLines={Math.min(lineCount, MAX_LINE_COUNT)}
                label="Note"
                value={note}
                error={error}
                returnKeyType="done"
                submitBehavior="blurAndSubmit"
                onChangeText={onChange}
            />
            <AppText
                aria-label={`${characterCount} of ${MAX_NOTE_LENGTH} characters`}
                variant="bodySmall"
                tone={error ? 'error' : 'muted'}
                style={styles.counter}
            >
                {characterCount}/{MAX_NOTE_LENGTH}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    counter: { alignSelf: 'flex-end', paddingHorizontal: 4 },
})

import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { AppText } from '../../components/AppText'
import { TextField } from '../../components/TextField'
import { MAX_NOTE_LENGTH } from '../../domain/limits'
import { countCharacters } from '../../domain/textInput'

/** A high estimate, so that the field never clips its text. */
const CHARACTER_WIDTH = 10
/** The screen's gutters and the field's padding. */
const HORIZONTAL_INSET = 64
const MAX_LINE_COUNT = 16

interface NoteFieldProps {
    note: string
    error?: string
    onChange: (note: string) => void
}

/** Has no `maxLength`, which would silently cut pasted text. */
export function NoteField({ note, error, onChange }: NoteFieldProps) {
    const characterCount = countCharacters(note)
    const { width, fontScale } = useWindowDimensions()
    const textWidth = characterCount * CHARACTER_WIDTH * fontScale
    const lineCount = 1 + Math.floor(textWidth / (width - HORIZONTAL_INSET))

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

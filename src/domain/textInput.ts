import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits'

/** `error` is a sentence for the user, to show beside the field. */
export type ParseResult<Value> =
    { isValid: true; value: Value } | { isValid: false; error: string }

const FAMILY_CODE_LENGTH = 6

export function acceptValue<Value>(value: Value): ParseResult<Value> {
    return { isValid: true, value }
}

export function rejectValue(error: string): { isValid: false; error: string } {
    return { isValid: false, error }
}

/** The length in code points, which is how the server measures a name or a note. */
export function countCharacters(text: string): number {
    return Array.from(text).length
}

/** One line of well-formed text: control characters and runs of white space become one space. */
function cleanText(text: string): string {
    return text
        .replace(/[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu, '')
        .replace(/[\p{Cc}\s]+/gu, ' ')
        .trim()
        .normalize('NFC')
}

/** A member's or teen's name, cleaned, of 1 to 40 characters. */
export function parseName(text: string): ParseResult<string> {
    const name = cleanText(text)
    if (name === '') return rejectValue('Enter a name')
    if (countCharacters(name) > MAX_NAME_LENGTH) {
        return rejectValue(`Use ${String(MAX_NAME_LENGTH)} characters or fewer`)
    }
    return acceptValue(name)
}

/** Whether two names differ only in case or spacing. */
export function isSameName(firstName: string, secondName: string): boolean {
    return (
        cleanText(firstName).toLowerCase() ===
        cleanText(secondName).toLowerCase()
    )
}

/** A drive's note, cleaned, of up to 200 characters. It may be empty. */
export function parseNote(text: string): ParseResult<string> {
    const note = cleanText(text)
    return countCharacters(note) > MAX_NOTE_LENGTH
        ? rejectValue(`Use ${String(MAX_NOTE_LENGTH)} characters or fewer`)
        : acceptValue(note)
}

/** A family code in uppercase, from text in any case with spaces or dashes. */
export function parseFamilyCode(text: string): ParseResult<string> {
    const code = cleanText(text)
        .normalize('NFKC')
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase()
    if (code === '') return rejectValue('Enter the family code')
    if (/[^A-Z]/.test(code))
        return rejectValue('A family code has only the letters A to Z')
    if (code.length !== FAMILY_CODE_LENGTH)
        return rejectValue('A family code has six letters')
    return acceptValue(code)
}

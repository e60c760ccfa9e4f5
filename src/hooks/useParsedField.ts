import { useState } from 'react'

import type { ParseResult } from '../domain/textInput'

interface ParsedField {
    /** Spread these onto a TextField. Typing clears the error. */
    inputProps: {
        value: string
        error: string | null
        onChangeText: (text: string) => void
    }
    isChanged: boolean
    setError: (error: string) => void
    /** Returns the parsed value, or shows the error and returns null. */
    validateText: () => string | null
}

/** The text and error of a field that is checked on submit. */
export function useParsedField(
    parseText: (text: string) => ParseResult<string>,
    initialText = '',
): ParsedField {
    const [text, setText] = useState(initialText)
    const [error, setError] = useState<string | null>(null)

    return {
        inputProps: {
            value: text,
            error,
            onChangeText: (newText) => {
                setText(newText)
                setError(null)
            },
        },
        isChanged: text !== initialText,
        setError,
        validateText: () => {
            const result = parseText(text)
            setError(result.isValid ? null : result.error)
            return result.isValid ? result.value : null
        },
    }
}

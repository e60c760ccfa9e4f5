import type { ComponentProps } from 'react'

import { TextField } from './TextField'

type NameFieldProps = ComponentProps<typeof TextField>

/** A TextField with the keyboard set up for a person's name. */
export function NameField(props: NameFieldProps) {
    return (
        <TextField
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            {...props}
        />
    )
}

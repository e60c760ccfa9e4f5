export interface ActionFailure<Code extends string> {
    isOk: false
    code: Code
    /** A sentence for the user. */
    message: string
}

/** A failed action has changed nothing. */
export type ActionResult<Code extends string, Values = unknown> =
    ({ isOk: true } & Values) | ActionFailure<Code>

export function createFailure<Code extends string>(
    code: Code,
    message: string,
): ActionFailure<Code> {
    return { isOk: false, code, message }
}

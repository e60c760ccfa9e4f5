import type { ApiFailure } from '../api/sendRequest'
import { createFailure, type ActionFailure } from '../store/actionResult'
import { describeError } from '../store/errorMessages'

/** The failures that any action which needs the server can have. */
export type ServerFailureCode =
    'no_connection' | 'access_ended' | 'server_error'

/** Keeps the failure's code if it is among `expectedCodes`. */
export function toActionFailure<Code extends string>(
    failure: Pick<ApiFailure, 'type' | 'code'>,
    expectedCodes: readonly Code[],
): ActionFailure<Code | ServerFailureCode> {
    const message = describeError(failure.code)
    if (failure.type === 'unreachable')
        return createFailure('no_connection', message)
    if (failure.type === 'access_ended')
        return createFailure('access_ended', message)
    const code = expectedCodes.find((expected) => expected === failure.code)
    return code
        ? createFailure(code, message)
        : createFailure('server_error', describeError('internal_error'))
}

export const NO_CONNECTION = toActionFailure(
    { type: 'unreachable', code: 'no_connection' },
    [],
)
export const ACCESS_ENDED = toActionFailure(
    { type: 'access_ended', code: 'member_inactive' },
    [],
)

import { pino, type DestinationStream, type Level } from 'pino'

interface ErrorSummary {
    type: string
    code?: unknown
    constraint?: unknown
    stack?: string
    cause?: ErrorSummary
}

/**
 * Leaves out the message: Drizzle's holds the query parameters, and
 * PostgreSQL's can quote a value.
 */
function summarizeError(error: unknown): ErrorSummary {
    if (!(error instanceof Error)) return { type: typeof error }
    const { stack = '', message } = error
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        constraint: 'constraint' in error ? error.constraint : undefined,
        stack: stack.slice(stack.indexOf(message) + message.length).trim(),
        cause: error.cause ? summarizeError(error.cause) : undefined,
    }
}

/** Writes JSON lines. Log an error under the key `error`. */
export function createLogger(level: Level, destination?: DestinationStream) {
    return pino(
        {
            level,
            timestamp: pino.stdTimeFunctions.isoTime,
            formatters: { level: (label) => ({ level: label }) },
            serializers: { error: summarizeError },
        },
        destination,
    )
}

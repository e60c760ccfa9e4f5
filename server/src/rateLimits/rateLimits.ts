import { getTableName } from 'drizzle-orm'
import ipaddr from 'ipaddr.js'
import type pg from 'pg'
import type { Logger } from 'pino'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import { rateLimits } from '../database/tables.ts'
import type { Env } from '../env.ts'
import { ApiError, type ErrorCode } from '../http/apiError.ts'

export type RateLimits = ReturnType<typeof createRateLimits>

const WINDOW_SECONDS = 60 * 60

/** An IPv6 subscriber holds a whole /64, so that prefix is one address. */
function getAddressKey(address: string) {
    if (!ipaddr.isValid(address)) return 'unknown'
    const parsedAddress = ipaddr.process(address)
    return parsedAddress instanceof ipaddr.IPv6
        ? parsedAddress.parts.slice(0, 4).join(':')
        : parsedAddress.toString()
}

async function countAttempt(
    limiter: RateLimiterPostgres,
    key: string,
    errorCode: ErrorCode,
) {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key)
    if (consumedPoints > limiter.points) {
        throw new ApiError(
            errorCode,
            `The limit for this address is ${limiter.points} an hour.`,
            { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) },
        )
    }
}

/** The counters are in PostgreSQL, so that they hold across processes. */
export function createRateLimits(pool: pg.Pool, env: Env, logger: Logger) {
    function createLimiter(keyPrefix: string, points: number) {
        return new RateLimiterPostgres({
            storeClient: pool,
            tableName: getTableName(rateLimits),
            tableCreated: true,
            duration: WINDOW_SECONDS,
            keyPrefix,
            points,
        })
    }

    const familyLimiter = createLimiter('families', env.FAMILIES_PER_HOUR)
    const joinLimiter = createLimiter('joins', env.JOIN_FAILURES_PER_HOUR)
    const surgeLimiter = createLimiter('join-surge', env.JOIN_SURGE_PER_HOUR)

    async function countUnknownCode() {
        const { consumedPoints } = await surgeLimiter.penalty('all')
        if (consumedPoints % surgeLimiter.points === 0) {
            logger.error({ failureCount: consumedPoints }, 'failed join surge')
        }
    }

    return {
        async countNewFamily(address: string) {
            const key = getAddressKey(address)
            await countAttempt(familyLimiter, key, 'too_many_families')
        },

        /**
         * Counts the attempt first and refunds it unless the code is unknown.
         * Counting afterwards would let concurrent guesses pass the limit.
         */
        async limitJoin<Result>(address: string, join: () => Promise<Result>) {
            const key = getAddressKey(address)
            await countAttempt(joinLimiter, key, 'too_many_joins')
            let isCodeUnknown = false
            try {
                return await join()
            } catch (error) {
                isCodeUnknown =
                    error instanceof ApiError && error.code === 'code_not_found'
                throw error
            } finally {
                await (isCodeUnknown
                    ? countUnknownCode()
                    : joinLimiter.reward(key))
            }
        },
    }
}

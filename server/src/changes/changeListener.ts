import pg from 'pg'
import type { Logger } from 'pino'
import { CHANGE_CHANNEL, CONNECTION_OPTIONS } from '../database/database.ts'
import type { LongPolls } from './longPolls.ts'

const RECONNECT_DELAY_MS = 1000

/** Wakes long polls on NOTIFY, over a connection that it keeps open. */
export async function startChangeListener(
    databaseUrl: string,
    longPolls: LongPolls,
    logger: Logger,
) {
    let client: pg.Client
    let reconnectTimer: NodeJS.Timeout | undefined
    let isStopped = false

    async function connect() {
        const connection = new pg.Client({
            ...CONNECTION_OPTIONS,
            connectionString: databaseUrl,
        })
        client = connection
        const closeAfterError = (error: unknown) => {
            logger.warn({ error }, 'change listener disconnected')
            void connection.end()
        }
        connection.on('error', closeAfterError)
        connection.on('notification', ({ payload = '' }) => {
            longPolls.wakeFamily(payload)
        })
        connection.once('end', () => {
            if (isStopped) return
            reconnectTimer = setTimeout(
                () => void connect(),
                RECONNECT_DELAY_MS,
            )
        })

        try {
            await connection.connect()
            await connection.query(`listen ${CHANGE_CHANNEL}`)
        } catch (error) {
            closeAfterError(error)
            return
        }
        logger.info('change listener connected')
        // Notifications sent while disconnected are lost.
        longPolls.wakeAll()
    }

    await connect()

    return {
        async stop() {
            isStopped = true
            clearTimeout(reconnectTimer)
            await client.end()
        },
    }
}

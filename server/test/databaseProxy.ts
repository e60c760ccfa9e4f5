import { once } from 'node:events'
import { connect, createServer, type AddressInfo, type Socket } from 'node:net'
import pg from 'pg'

/** A loopback TCP proxy, to take PostgreSQL away from one server only. */
export async function startDatabaseProxy(databaseUrl: string) {
    const { host, port } = new pg.Client(databaseUrl)
    const target = host.startsWith('/')
        ? { path: `${host}/.s.PGSQL.${port}` }
        : { host, port }
    const sockets = new Set<Socket>()

    function forward(source: Socket, destination: Socket) {
        sockets.add(source)
        source.on('error', () => destination.destroy()).pipe(destination)
    }

    const server = createServer((downstream) => {
        const upstream = connect(target)
        forward(downstream, upstream)
        forward(upstream, downstream)
    })

    async function start(listenPort: number) {
        await once(server.listen(listenPort, '127.0.0.1'), 'listening')
        return (server.address() as AddressInfo).port
    }

    /** Cuts every connection and refuses new ones. */
    async function stop() {
        for (const socket of sockets) socket.destroy()
        await once(server.close(), 'close')
    }

    const proxyPort = await start(0)
    const location = new URL(databaseUrl)
    location.searchParams.set('host', '127.0.0.1')
    location.searchParams.set('port', String(proxyPort))

    return {
        url: location.href,
        stop,
        resume: () => start(proxyPort),
        [Symbol.asyncDispose]: stop,
    }
}

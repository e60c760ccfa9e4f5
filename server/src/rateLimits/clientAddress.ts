import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'
import proxyAddr from 'proxy-addr'

/** Follows X-Forwarded-For only through the listed proxies. */
export function createAddressResolver(trustedProxies: string[]) {
    const isTrusted = proxyAddr.compile(trustedProxies)
    return (c: Context) =>
        proxyAddr((c.env as HttpBindings).incoming, isTrusted)
}

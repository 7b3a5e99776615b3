import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(address = ''): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Reads where requests come from. `X-Forwarded-For` is believed only from the given proxies. */
export function networkReader(trustedProxies: string[]): (http: Context) => string {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return ({ env }) => {
    // A request that is made within this process has no socket.
    const incoming = (env as HttpBindings | undefined)?.incoming;
    return networkOf(incoming && proxyAddr(incoming, isTrusted));
  };
}

import { isIPv4 } from 'node:net';

import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import proxyAddr from 'proxy-addr';

/** Some proxies, such as Azure's and IIS, write `192.0.2.1:4711` or `[2001:db8::1]:4711`. */
function withoutPort(address = ''): string {
  return address.replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, '$1$2');
}

/** One IPv6 subscriber holds a whole /64, so that counts as one address. */
function networkOf(address: string): string {
  if (isIPv4(address)) return address;
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Reads where requests come from. `X-Forwarded-For` is believed only from the given proxies. */
export function networkReader(trustedProxies: string[]): (http: Context) => string {
  const isListed = proxyAddr.compile(trustedProxies);
  const isTrusted = (address: string, hop: number): boolean => isListed(withoutPort(address), hop);
  return ({ env }) => {
    // A request that is made within this process has no socket.
    const incoming = (env as HttpBindings | undefined)?.incoming;
    return networkOf(withoutPort(incoming && proxyAddr(incoming, isTrusted)));
  };
}

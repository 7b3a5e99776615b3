/** Traffic to such an address never leaves the machine, so it needs no TLS. */
export function isLoopback({ hostname }: URL): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Traffic to such a URL never leaves the machine. */
export function isLoopbackUrl(url: URL): boolean {
  return LOOPBACK_HOSTS.includes(url.hostname.toLowerCase());
}

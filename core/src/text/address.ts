const LOOPBACK_HTTP = /^http:\/\/(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])(?::\d+)?(?:\/|$)/i;

/** Data is encrypted in transit, so plain HTTP will do only where it never leaves the machine. */
export function isSecureAddress(url: string): boolean {
  return /^https:\/\//i.test(url) || LOOPBACK_HTTP.test(url);
}

import ipaddr from 'ipaddr.js';

/** What counts as one address. An IPv6 subscriber can send from anywhere in a /64. */
export function networkOf(address: string): string {
  // A proxy may forward any text, and varying it must not earn a fresh allowance.
  if (!ipaddr.isValid(address)) return 'unknown';

  const parsed = ipaddr.process(address);
  if (parsed.kind() === 'ipv4') return parsed.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}

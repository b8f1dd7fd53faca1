import ipaddr from 'ipaddr.js';

/** Returns the IPv4 address, or the IPv6 /64, since one subscriber can use any address in that. */
export function getClientNetwork({ ip }: { ip: string }): string {
  // Some proxies append the client's port, which differs for each connection.
  const host = /^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/.exec(ip)?.slice(1).join('') ?? ip;
  if (!ipaddr.isValid(host)) return host;
  const address = ipaddr.process(host);
  if (address instanceof ipaddr.IPv4) return address.toString();
  return `${new ipaddr.IPv6(address.parts.fill(0, 4)).toString()}/64`;
}

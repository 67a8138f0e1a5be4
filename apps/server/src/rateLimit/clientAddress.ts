import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

/** Whom to count a request against. One IPv6 subscriber owns a whole /64, so that counts as one address. */
export function clientAddress({ ip }: Pick<FastifyRequest, "ip">): string {
  if (!ip?.includes(":") || !ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(":");
}

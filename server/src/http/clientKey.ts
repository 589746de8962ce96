import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';

import type { AppEnvironment } from './environment';

const IPV6_SUBNET_PART_COUNT = 4;

/** Each trusted proxy appends one entry to X-Forwarded-For; the client wrote any before those. */
function getClientAddress(context: Context<AppEnvironment>): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const proxyCount = context.var.services.config.TRUSTED_PROXY_COUNT;
  return [...forwardedAddresses, socketAddress].at(-1 - proxyCount)?.trim() ?? socketAddress;
}

/** Identifies the client for rate limits. One IPv6 subscriber controls a whole /64. */
export function getClientKey(context: Context<AppEnvironment>): string {
  const clientAddress = getClientAddress(context);
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_SUBNET_PART_COUNT).join(':')
    : address.toString();
}

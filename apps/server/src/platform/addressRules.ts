import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

interface Allowance {
  network: Address;
  prefixLength: number;
  port?: number;
}

// The rest of the IPv6 space is unassigned, or can wrap a private IPv4 address.
const globalUnicast: Allowance = { network: ipaddr.parse('2000::'), prefixLength: 3 };

function parseAllowance(entry: string): Allowance | undefined {
  const parts =
    /^(?<ip>.+)\/(?<bits>\d+)$/.exec(entry) ??
    /^(?<ip>[\d.]+):(?<port>\d+)$/.exec(entry) ??
    /^\[(?<ip>.+)\]:(?<port>\d+)$/.exec(entry);
  const { ip = '', bits, port } = parts?.groups ?? {};
  if (!isIP(ip)) return undefined;
  const network = ipaddr.parse(ip);
  const allBits = network.toByteArray().length * 8;
  if (bits) return Number(bits) <= allBits ? { network, prefixLength: Number(bits) } : undefined;
  return Number(port) >= 1 && Number(port) <= 65535
    ? { network, prefixLength: allBits, port: Number(port) }
    : undefined;
}

export const allowedAddressSchema = z.string().refine(parseAllowance, {
  error: ({ input }) => `"${String(input)}" is neither an IP range such as 10.0.0.0/8 nor an ip:port`,
});

function covers(allowance: Allowance, address: Address, port: number): boolean {
  return (
    allowance.network.kind() === address.kind() &&
    address.match(allowance.network, allowance.prefixLength) &&
    (allowance.port ?? port) === port
  );
}

/** Whether an IP address is on the public web, or is let through by the operator. */
export function mayConnect(ip: string, port: number, allowedAddresses: readonly string[]): boolean {
  if (!isIP(ip)) return false;
  const address = ipaddr.process(ip);
  if (address.range() === 'unicast' && (address.kind() === 'ipv4' || covers(globalUnicast, address, port))) return true;
  return allowedAddresses.map(parseAllowance).some((allowance) => allowance && covers(allowance, address, port));
}

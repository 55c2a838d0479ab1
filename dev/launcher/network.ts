import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';
import { SetupError } from '../../apps/server/src/platform/settings';

/** Fails at once, where the server would fail only after the downloads and the build. */
export async function assertPortFree(host: string, port: number): Promise<void> {
  const probe = createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'is already in use' : `cannot be used (${message})`;
    throw new SetupError(`Port ${port} ${cause}. Choose another with PORT=<number> npm start`);
  }
  await once(probe.close(), 'close');
}

/** This computer's address on the local network. */
export function localNetworkAddress(interfaces = networkInterfaces()): string {
  const found = Object.entries(interfaces)
    .flatMap(([name, addresses = []]) => (/^(docker|br-|bridge|veth|virbr|vmnet|u?tun)/i.test(name) ? [] : addresses))
    .find(({ address }) => ipaddr.parse(address).range() === 'private');
  if (!found) throw new SetupError('This computer is on no local network. Join one, or set PUBLIC_URL.');
  return found.address;
}

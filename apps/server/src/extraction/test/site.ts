import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** Serves on loopback until the test ends. */
export async function startSite(answer) {
  const site = { address: '', url: '', connections: 0 };
  const server = createServer(answer).on('connection', () => (site.connections += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  site.address = `127.0.0.1:${server.address().port}`;
  site.url = `http://${site.address}/`;
  return site;
}

export const replying =
  (body, headers = {}, status = 200) =>
  (_, response) =>
    response.writeHead(status, { 'content-type': 'text/html', ...headers }).end(body);

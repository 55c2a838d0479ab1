import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { serverAddress } from '../src/stored';

/** Points the extension at a loopback server that gives one answer to everything and records what it is asked. */
export async function serverAnswering(status: number, answer?: unknown) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({
      call: `${method} ${url}`,
      bearer: headers.authorization,
      body: JSON.parse((await text(request)) || 'null'),
    });
    response
      .writeHead(status, { connection: 'close' })
      .end(typeof answer === 'string' ? answer : JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await serverAddress.setValue(`http://127.0.0.1:${server.address().port}`);
  const stop = () => void server.close();
  onTestFinished(stop);
  return { requests, stop };
}

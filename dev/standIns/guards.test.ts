import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { onlyFromOwnPages, onlyFromThisComputer } from './guards';

async function passes(onRequest, request) {
  const server = fastify().get('/', { onRequest }, () => 'welcome');
  return (await server.inject({ url: '/', ...request })).body === 'welcome';
}

test.each([
  ['127.0.0.1', true],
  ['::1', true],
  ['::ffff:127.0.0.1', true],
  ['192.168.1.20', false],
])('a caller at %s counts as this computer: %s', async (remoteAddress, expected) => {
  const headers = { 'x-forwarded-for': '127.0.0.1' };
  expect(await passes(onlyFromThisComputer, { remoteAddress, headers })).toBe(expected);
});

test.each([
  [{ host: '127.0.0.1:4700' }, true],
  [{ host: '127.0.0.1:4700', origin: 'http://localhost:4700' }, true],
  [{ host: '192.168.1.2:4700', origin: 'http://192.168.1.2:4700' }, true],
  [{ host: '127.0.0.1:4700', origin: 'https://elsewhere.example' }, false],
  [{ host: '127.0.0.1:4700', origin: 'null' }, false],
  [{ host: 'elsewhere.example:4700' }, false],
])("a request with %j counts as one from Earmark's own pages: %s", async (headers, expected) => {
  expect(await passes(onlyFromOwnPages('http://192.168.1.2:4700'), { headers })).toBe(expected);
});

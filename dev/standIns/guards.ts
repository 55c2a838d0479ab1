import { Refusal } from '@earmark/contract';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';

function onlyIf(isWelcome: (request: FastifyRequest) => boolean): onRequestHookHandler {
  return (request, _, done) => done(isWelcome(request) ? undefined : new Refusal('NOT_FOUND'));
}

export const onlyFromThisComputer = onlyIf(
  ({ socket: { remoteAddress } }) =>
    remoteAddress !== undefined && ipaddr.process(remoteAddress).range() === 'loopback',
);

export function isOwnUrl(url: string, publicUrl: string): boolean {
  return ['127.0.0.1', 'localhost', new URL(publicUrl).hostname].includes(URL.parse(url)?.hostname ?? '');
}

/** Anyone can sign in here, so other web sites open in the same browser are kept out, by a rebound name too. */
export function onlyFromOwnPages(publicUrl: string): onRequestHookHandler {
  return onlyIf(({ host, headers: { origin = publicUrl } }) =>
    [origin, `http://${host}`].every((url) => isOwnUrl(url, publicUrl)),
  );
}

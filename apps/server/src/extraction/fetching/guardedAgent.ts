import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { Refusal } from '@earmark/contract';
import { Agent, Pool } from 'undici';
import { mayConnect } from '../../platform/addressRules';

/** Node's own limits are 16 KB of headers, and 250 ms to connect to each of a host's addresses but the last. */
const likeABrowser: Pool.Options = {
  allowH2: true,
  maxHeaderSize: 256 * 1024,
  autoSelectFamily: true,
  autoSelectFamilyAttemptTimeout: 2000,
};

/** The other ports below 1024 belong to mail, shells and the like. */
function isWebPort(port: number): boolean {
  return port >= 1024 || port === 443 || (port >= 80 && port < 90);
}

/** Hands the socket only addresses that pass, so a name cannot resolve differently between check and use. */
function guardedLookup(passes: (ip: string) => boolean): LookupFunction {
  return (hostname, options, done) => {
    lookup(hostname, { ...options, all: true }, (error, found) => {
      if (error) return done(error, []);
      const passing = found.filter(({ address }) => passes(address));
      done(passing.length > 0 ? null : new Refusal('PAGE_NOT_PUBLIC'), passing);
    });
  };
}

/** An HTTP agent that opens connections only to public or allowed addresses. */
export function createGuardedAgent(allowedAddresses: readonly string[]): Agent {
  return new Agent({
    factory(origin) {
      const { hostname, port, protocol } = new URL(origin);
      const portNumber = Number(port || (protocol === 'https:' ? 443 : 80));
      const passes = (ip: string): boolean => isWebPort(portNumber) && mayConnect(ip, portNumber, allowedAddresses);
      // A socket looks up names only, so a literal address is judged here.
      const literal = hostname.replace(/^\[|\]$/g, '');
      if (isIP(literal) && !passes(literal)) throw new Refusal('PAGE_NOT_PUBLIC');
      return new Pool(origin, { ...likeABrowser, connect: { lookup: guardedLookup(passes) } });
    },
  });
}

import { describe, expect, it } from 'vitest';
import { allowedAddressSchema, mayConnect } from './addressRules';

describe('address rules', () => {
  it.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1', '::ffff:93.184.216.34'])('pass the public %s', (ip) => {
    expect(mayConnect(ip, 443, [])).toBe(true);
  });

  it.each([
    ...['0.0.0.0', '127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '198.18.0.1'],
    ...['224.0.0.1', '255.255.255.255', '::', '::1', 'fe80::1', 'fd00::1', 'fec0::1', 'ff02::1', '2001:db8::1'],
    ...['::ffff:10.0.0.1', '::a00:1', '64:ff9b::a00:1', '2002:a00:1::', 'not an address'],
  ])('stop %s', (ip) => {
    expect(mayConnect(ip, 443, [])).toBe(false);
  });

  it.each([
    ['10.9.8.7', 80, '10.0.0.0/8', true],
    ['::ffff:10.9.8.7', 80, '10.0.0.0/8', true],
    ['192.168.0.1', 80, '10.0.0.0/8', false],
    ['::1', 80, '127.0.0.0/8', false],
    ['127.0.0.1', 8080, '127.0.0.1:8080', true],
    ['127.0.0.1', 8081, '127.0.0.1:8080', false],
    ['127.0.0.2', 8080, '127.0.0.1:8080', false],
    ['::1', 8080, '[::1]:8080', true],
  ])('judge %s port %i with %s allowed: %s', (ip, port, allowed, verdict) => {
    expect(mayConnect(ip, port, [allowedAddressSchema.parse(allowed)])).toBe(verdict);
  });

  it.each(['localhost:80', '10.0.0.1', '10.0.0.0/33', '10.0.0.1:70000', '10/8'])('name the bad entry %s', (entry) => {
    expect(allowedAddressSchema.safeParse(entry).error.issues[0].message).toContain(`"${entry}"`);
  });
});

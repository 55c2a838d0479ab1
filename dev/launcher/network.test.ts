import { expect, test } from 'vitest';
import { localNetworkAddress } from './network';

const lo = [{ address: '127.0.0.1' }];

test("a phone is given the computer's Wi-Fi address, not a container bridge's", () => {
  const interfaces = {
    lo,
    docker0: [{ address: '172.17.0.1' }],
    wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.2' }],
  };
  expect(localNetworkAddress(interfaces)).toBe('192.168.1.2');
});

test('a computer on no network is told so', () => {
  expect(() => localNetworkAddress({ lo })).toThrow('on no local network');
});

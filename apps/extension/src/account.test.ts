import { afterEach, expect, it, vi } from 'vitest';
import { fakeBrowser } from 'wxt/testing/fake-browser';
import { serverAnswering } from '../test/fakeServer';
import { chooseServer, emailAwaitingCode, requestCode, signIn, signOut } from './account';
import { keepEndingFormerSessions } from './formerSessions';
import { formerSessions, serverAddress, session } from './stored';

await vi.hoisted(async () => vi.stubGlobal('chrome', (await import('wxt/testing/fake-browser')).fakeBrowser));

const email = 'listener@example.com';

afterEach(() => vi.useRealTimers());

it.each([
  [' Earmark.Example.com ', 'https://earmark.example.com'],
  ['https://example.com/earmark/', 'https://example.com/earmark'],
  ['localhost:4700', 'http://localhost:4700'],
])('takes "%s" as the server %s', async (typed, address) => {
  await chooseServer(typed);
  expect(await serverAddress.getValue()).toBe(address);
});

it('names a typing mistake without calling the server', async () => {
  const { requests } = await serverAnswering(202);

  await expect(chooseServer('no address')).rejects.toThrow("Enter the server's address");
  await expect(requestCode('listener')).rejects.toThrow('Enter an e-mail address');
  await expect(signIn(email, '1234 567')).rejects.toThrow('Enter the 8 digits');
  expect(requests).toEqual([]);
});

it('waits ten minutes for a code', async () => {
  await serverAnswering(202);
  await requestCode(' Listener@Example.com ');
  expect(await emailAwaitingCode()).toBe(email);

  vi.setSystemTime(Date.now() + 10 * 60_000);
  expect(await emailAwaitingCode()).toBeUndefined();
});

it('signs out here and on the server', async () => {
  const { requests } = await serverAnswering(204);
  await session.setValue({ token: 'the-token', email });

  await signOut();

  expect(await session.getValue()).toBeNull();
  await expect.poll(() => requests).toMatchObject([{ call: 'DELETE /auth/session', bearer: 'Bearer the-token' }]);
  await expect.poll(() => formerSessions.getValue()).toEqual([]);
});

it.each([
  [204, undefined],
  [401, { code: 'ACCOUNT_DELETED', message: 'Your account has been deleted' }],
])('ends a session left offline on its own server alone, which answers %i', async (status, answer) => {
  const own = await serverAnswering(status, answer);
  await session.setValue({ token: 'the-token', email });
  const offline = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Failed to fetch'));
  await signOut();
  await expect.poll(() => offline).toHaveBeenCalled();
  offline.mockRestore();
  const other = await serverAnswering(204);
  await session.setValue({ token: 'the-next-token', email });

  fakeBrowser.alarms.onAlarm.removeAllListeners();
  keepEndingFormerSessions();
  for (const alarm of await fakeBrowser.alarms.getAll()) await fakeBrowser.alarms.onAlarm.trigger(alarm);

  await expect.poll(() => formerSessions.getValue()).toEqual([]);
  expect(own.requests).toMatchObject([{ call: 'DELETE /auth/session', bearer: 'Bearer the-token' }]);
  expect(other.requests).toEqual([]);
  expect(await session.getValue()).toEqual({ token: 'the-next-token', email });
});

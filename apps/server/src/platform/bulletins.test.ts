import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { followBulletins } from './bulletins';

let post;
const bulletins = await followBulletins({ listen: (_, hear) => void (post = hear) });

it('reads again at a bulletin on its subject, and on no other', async () => {
  const read = vi.fn().mockResolvedValueOnce('').mockResolvedValue('spoken');
  const waiting = bulletins.waitUntil('audio', read, Boolean, 5);
  await setImmediate();
  post('preview');
  await setImmediate();
  expect(read).toHaveBeenCalledTimes(1);

  post('audio');
  await setImmediate();
  expect(read).toHaveBeenCalledTimes(2);
  expect(await waiting).toBe('spoken');
});

it('does not miss a bulletin that comes while it reads', async () => {
  const read = vi
    .fn()
    .mockImplementationOnce(async () => void post('audio'))
    .mockResolvedValue('spoken');
  void bulletins.waitUntil('audio', read, Boolean, 5);
  await setImmediate();
  expect(read).toHaveBeenCalledTimes(2);
});

it('learns of a result whose bulletin was lost, and gives the last reading when time runs out', async () => {
  let readings = 0;
  expect(await bulletins.waitUntil('audio', async () => readings++, Boolean, 60)).toBe(1);
  expect(await bulletins.waitUntil('audio', async () => '', Boolean, 0.05)).toBe('');
});

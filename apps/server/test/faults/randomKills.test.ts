import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { it } from 'vitest';
import { expectSpokenOnce, spawnServer } from '../support/interruption';
import { startTestServer } from '../support/testServer';

const KILLS = Number(process.env.KILLS ?? 5);

const setup = await startTestServer();
const listeners = await Promise.all(Array.from({ length: KILLS }, () => setup.listener()));
await setup.close();

const blows = fc.record({
  afterMs: fc.noBias(fc.nat(1500)),
  signal: fc.constantFrom('SIGKILL', 'SIGKILL', 'SIGKILL', 'SIGTERM'),
  speechProcessFirst: fc.boolean(),
});

it(
  `loses, fails and overcharges nothing through ${KILLS} kills at random moments`,
  { timeout: KILLS * 60_000 },
  async () => {
    const start = () => spawnServer(setup.environment).started();
    const saves = [];

    for (const { afterMs, signal, speechProcessFirst } of fc.sample(blows, { seed: 19, numRuns: KILLS })) {
      const server = await start();
      const listener = listeners.pop();
      const { id } = await listener.api.post('/articles', { url: setup.site.publish({ words: 400 }).url });
      for (const earlier of saves.slice(-2)) {
        const { audio } = await earlier.listener.api.get(`/articles/${earlier.id}`);
        // The kill may cut this call short.
        if (audio)
          void Promise.allSettled([
            earlier.listener.api.put(`/audio/${audio.id}/listener`, { sentence: 12, speed: 2 }),
          ]);
      }
      saves.push({ listener, id });
      await pause(afterMs / 2);
      if (speechProcessFirst) for (const pid of server.speechProcesses()) process.kill(pid, 'SIGKILL');
      await pause(afterMs / 2);
      await server.stop(signal);
    }

    await start();
    for (const { listener, id } of saves) await expectSpokenOnce(setup, listener, id);
  },
);

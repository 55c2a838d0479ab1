import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createBrotliDecompress } from 'node:zlib';
import { extract } from 'tar';
import { describe, expect, it } from 'vitest';
import { temporaryFolder } from '../../../../test/support/serverProcess';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { expectSpokenOnce } from '../support/interruption';
import { streamedMp3 } from '../support/streams';
import { fetchBytes, startTestServer } from '../support/testServer';

/** The one field that has left the API since. */
const withoutTake = (answer) =>
  JSON.parse(JSON.stringify(answer), (key, value) => (key === 'take' ? undefined : value));

// Each fixture is a whole data folder as a release wrote it, some beside what the API then answered. Never regenerate
// one: it must keep opening through every later migration, and every upgrade of PGlite and pg-boss.
async function startOnFixture(name: string) {
  const folder = temporaryFolder();
  const archive = createReadStream(new URL(`../fixtures/${name}.tar.br`, import.meta.url));
  await pipeline(archive, createBrotliDecompress(), extract({ cwd: folder }));
  return startTestServer({ DATA_DIR: folder });
}

const onFormat2 = await startOnFixture('format-2');

describe.each([
  [1, format1, await startOnFixture('format-1')],
  [2, format2, onFormat2],
])('a data folder of format %i', async (_, release, server) => {
  const listener = await server.listener({ email: release.email });

  it.each(Object.entries(release.answers))('answers %s as it did', async (path, answer) => {
    server.advanceClock(Date.parse(release.madeAt) - Date.now());
    expect(await listener.api.get(path)).toMatchObject(withoutTake(answer));
  });

  it('serves the same audio, as a file and as a stream', async () => {
    const { fileUrl, streamUrl } = await listener.api.get(`/audio/${release.audio.id}`);
    expect(
      createHash('sha256')
        .update(await fetchBytes(fileUrl))
        .digest('hex'),
    ).toBe(release.audio.sha256);
    expect((await streamedMp3(streamUrl)).equals(await fetchBytes(fileUrl))).toBe(true);
  });

  it('still knows its addresses, and speaks its stored SSML in another voice', async () => {
    const { id, favourite } = await listener.api.post('/articles', { url: 'https://example.com/ready', html: '<p>' });
    expect(favourite).toBe(true);
    await listener.api.post(`/articles/${id}/audio`, { voiceId: 'espeak-en-female' });
    expect(await listener.settled(id)).toMatchObject({ state: 'ready', audio: { voiceId: 'espeak-en-female' } });
  });
});

describe('a data folder of format 1 whose server was killed while speaking an article in two voices', async () => {
  const server = await startOnFixture('format-1-killed');

  it('finishes the chosen voice, charges only that, and clears away the broken-off audio', async () => {
    server.advanceClock(Date.parse('2027-01-09T06:30:00Z') - Date.now());
    const listener = await server.listener({ email: format1.email });
    const [{ id, audio }] = (await listener.api.get('/articles')).articles;
    expect(audio.voiceId).toBe('espeak-en-male');
    await expectSpokenOnce(server, listener, id);
  });
});

it('finishes a format 2 article around the sentences that were kept when its server was killed', async () => {
  const { email, articleId, lengthsSec } = format2.interrupted;
  onFormat2.advanceClock(Date.parse(format2.madeAt) - Date.now());
  const { sentences } = await expectSpokenOnce(onFormat2, await onFormat2.listener({ email }), articleId);
  const kept = lengthsSec.findLastIndex(Boolean);
  expect(sentences[kept + 1].startSec - sentences[kept].startSec).toBeCloseTo(lengthsSec[kept], 2);
});

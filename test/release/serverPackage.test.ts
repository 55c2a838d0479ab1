import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import getPort from 'get-port';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { decodeMp3, loudnessDb } from '../../apps/server/test/support/sound';
import { connect } from '../support/listener';
import { runServer } from '../support/serverProcess';
import { startSite } from '../support/site';
import { copyReleaseTree, expectNothingFromDev, readBuild, run, suiteFolder } from './releaseTree';

describe('the server package, installed outside the checkout', () => {
  const { server: sources } = copyReleaseTree();
  const home = suiteFolder();
  const installed = join(home, 'node_modules/@earmark/server');
  const command = (name) => join(home, 'node_modules/.bin', name);

  beforeAll(async () => {
    await run(sources, ['npm', 'pack', '--pack-destination', home]);
    const [archive] = readdirSync(home);
    writeFileSync(join(home, 'package.json'), '{}');
    await run(home, ['npm', 'install', '--ignore-scripts', '--prefer-offline', '--no-audit', `./${archive}`]);
  });

  test('holds nothing from dev/', () => {
    const build = readBuild(join(installed, 'dist'));
    expect(build.sources).toContain('../src/server.ts');
    expectNothingFromDev(build);
  });

  test('refuses to start without its required settings', async () => {
    await expect(run(home, [command('earmark-server')])).rejects.toThrow('SIGNING_SECRET: is required');
  });

  test('lists its voices', async () => {
    const listing = await run(home, [command('earmark-voices'), 'list', 'de'], {
      MODEL_HUB_URL: 'off',
      MODELS_DIR: home,
    });
    expect(listing).toContain('espeak-de-female');
  });

  test('signs a listener in, reads an article and speaks it, and has no test login', async () => {
    const site = await startSite();
    onTestFinished(site.close);
    const { idToken, keys } = await issueIdToken('web-client');
    const PORT = String(await getPort({ host: '127.0.0.1' }));
    const settings = {
      PORT,
      PUBLIC_URL: `http://127.0.0.1:${PORT}`,
      DATA_DIR: join(home, 'data'),
      SIGNING_SECRET: 'a secret that only this one test uses',
      GOOGLE_CLIENT_IDS: 'web-client',
      GOOGLE_KEYS_URL: site.serve((_, response) => response.end(JSON.stringify({ keys }))),
      FETCH_ALLOW: new URL(site.origin).host,
      MODEL_HUB_URL: 'off',
      SPEECH_PROCESSES: '1',
    };
    const server = await runServer([command('earmark-server')], settings, home);
    onTestFinished(() => server.stop());

    await expect(connect(server.url).post('/dev/session', { email: 'a@example.com' })).rejects.toThrow('404');

    const { token } = await connect(server.url).post('/auth/google', { idToken });
    const api = connect(server.url, token);
    const { id } = await api.post('/articles', { url: site.publish({ words: 60 }).url });
    const article = () => api.get(`/articles/${id}`);
    await expect.poll(article).toMatchObject({ state: 'ready' });

    const file = await fetch((await article()).audio.fileUrl);
    const sound = await decodeMp3(new Uint8Array(await file.arrayBuffer()));
    expect(sound.seconds).toBeGreaterThan(15);
    expect(loudnessDb(sound)).toBeGreaterThan(-30);
    expect(await server.stop()).toBe(0);
  });
});

async function issueIdToken(clientId) {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const claims = { iss: 'accounts.google.com', aud: clientId, sub: '1', email: 'listener@example.com' };
  const idToken = await new SignJWT(claims)
    .setProtectedHeader({ alg: 'RS256' })
    .setExpirationTime('1h')
    .sign(privateKey);
  return { idToken, keys: [await exportJWK(publicKey)] };
}

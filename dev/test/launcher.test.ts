import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { connect, createListener } from '../../test/support/listener';
import { runLauncher } from '../../test/support/serverProcess';
import { startSite } from '../../test/support/site';
import { answerOf, signInUrl, submit } from './browser';
import { offlineSettings } from './offlineSettings';

const settings = await offlineSettings();
const site = await startSite();
let launcher = await runLauncher(['--api-only'], settings);
afterAll(() => Promise.all([launcher.stop(), site.close()]));

const origin = launcher.url;
const listener = await createListener(origin);
const article = await listener.save(site.publish().url);

describe('the launcher', () => {
  test('speaks with eSpeak where no model can be had, and says so', () => {
    expect(article).toMatchObject({ state: 'ready', audio: { voiceId: 'espeak-en-female' } });
    expect(launcher.output()).toContain('eSpeak NG speaks instead');
  });

  test('says in one line that a port is taken', async () => {
    const { port } = new URL(site.origin);
    const { message } = await runLauncher([], { ...settings, PORT: port }).catch((error) => error);
    expect(message).toContain(`Port ${port} is already in use`);
    expect(message).not.toMatch(/^\s+at /m);
  });
});

describe('stopped with Ctrl-C and started again for a phone', () => {
  let exitCode;
  beforeAll(async () => {
    exitCode = await launcher.stop('SIGINT');
    launcher = await runLauncher(['--api-only', '--phone'], { ...settings, HOST: '127.0.0.1', PUBLIC_URL: origin });
  });

  test('it stopped cleanly, and kept sessions and signed addresses', async () => {
    expect(exitCode).toBe(0);
    expect(await listener.api.get('/account')).toEqual(listener.account);
    expect((await (await fetch(article.audio.fileUrl)).arrayBuffer()).byteLength).toBe(article.audio.bytes);
  });

  test("it prints the app's settings", async () => {
    await expect.poll(launcher.output).toContain(`EXPO_PUBLIC_API_URL=${origin}\n`);
  });

  test('sign-in needs the code from the terminal', async () => {
    const signInWith = (accessCode) => submit(signInUrl(origin), { email: listener.email, accessCode });
    expect(await (await signInWith('')).text()).toContain('That is not the code');

    const [, accessCode] = /this code: (.+)/.exec(launcher.output());
    const { id_token: idToken } = answerOf(await signInWith(accessCode.replaceAll(' ', '')));
    expect(await connect(origin).post('/auth/google', { idToken })).toMatchObject({ account: listener.account });
  });

  test("the fetcher reads no private address but the samples'", async () => {
    expect(await listener.save(site.publish().url)).toMatchObject({ errorCode: 'PAGE_NOT_PUBLIC' });
    expect(await listener.save(`${origin}/samples/short`)).toMatchObject({ state: 'ready' });
  });

  test('caught mail is not served', async () => {
    await expect(connect(origin).get(`/dev/mail?to=${listener.email}`)).rejects.toThrow('404');
  });
});

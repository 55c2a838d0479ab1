import { readFileSync } from 'node:fs';
import { errorMessages, tierLimits } from '@earmark/contract';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { useQueuedSavesStore, useSessionStore } from '../../src/stores';
import { answer, newAccount, refusal } from '../fakes/server';
import { shareSheet } from '../fakes/shareIntent';
import { openStudio } from '../fakes/studio';
import { server } from '../support/launch';
import { after, button, openApp, press, signIn } from './openApp';

jest.mock('tsx/cjs', () => ({}));

const link = encodeURI('https://harbour.example/wiki/Прилив_(море),_2026');
const saves = () => server.calls('POST /articles').map(({ body }) => body);
const shows = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

function expectOneSave() {
  expect(saves()).toEqual([{ url: link, source: 'share' }]);
  shows('Saved to playlist');
}

async function shareToOpenApp(...attachments) {
  signIn();
  await openApp();
  await after(() => shareSheet.bringToFrontWith(...attachments));
}

/** Adds to what a call of the server answers. */
function amend(route, fields) {
  const usual = server.routes[route];
  server.routes[route] = async (call) => answer({ ...(await (await usual(call)).json()), ...fields });
}

beforeEach(() => {
  shareSheet.watchAppState();
  // The library logs that a link's empty metadata is no JSON.
  jest.spyOn(console, 'debug').mockReturnValue();
});

describe.each(['ios', 'android'])('a share on %s', (system) => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', system));

  it('that starts the app is saved whole', async () => {
    signIn();
    shareSheet.launchWith({ link });
    await openApp();
    expectOneSave();
  });

  it('of text to the running app is saved once, and not again on the next return', async () => {
    await shareToOpenApp({ text: `Worth hearing: ${decodeURI(link)}` }, { text: 'Tides' });
    expectOneSave();

    await press('Done');
    await after(shareSheet.returnToApp);
    expect(saves()).toHaveLength(1);
  });

  it('of a page with a <base> saves the address of the page', async () => {
    await shareToOpenApp({ page: { URL: link, baseURI: 'https://harbour.example/' } });
    expectOneSave();
  });

  it('without a link says so', async () => {
    await shareToOpenApp({ picture: 'tides.png' });
    shows('No link found');
  });

  it('made while signed out is saved after signing in', async () => {
    shareSheet.launchWith({ link }, { text: 'Tides' }, { picture: 'tides.png' });
    await openApp();
    shows('Sign in to finish saving');
    await press('OK');
    shows('A link from harbour.example is waiting for you to sign in.');

    await after(signIn);
    expectOneSave();
  });
});

it("keeps the patch that finds a link among an iPhone's attachments", () => {
  const template = require.resolve('expo-share-intent/plugin/build/ios/ShareExtensionViewController.swift');
  expect(readFileSync(template, 'utf8')).toContain('handleUrl(content: content, attachment: link, index: last)');
});

it.each([
  ['is saved when its owner signs in again', () => server.account, 1],
  ['never goes to someone else', newAccount, 0],
])('a share after the session has ended %s', async (_, nextAccount, count) => {
  signIn();
  useSessionStore.setState({ token: null });
  shareSheet.launchWith({ link });
  await openApp();
  await press('OK');
  shows('Your session has ended. Sign in again as listener@example.com.');
  shows(/^A link from harbour.example is waiting for that account/);

  server.account = nextAccount();
  await after(signIn);
  expect(saves()).toHaveLength(count);
});

it.each([
  ['the share itself', 'ACCOUNT_DELETED'],
  ['a sync, while the link waits', 'PLAYLIST_FULL'],
])('a share is dropped, and its card says so, when a deleted account is met by %s', async (_, code) => {
  server.routes['POST /articles'] = () => refusal(code);
  await shareToOpenApp({ link });
  server.routes['GET /articles'] = () => refusal('ACCOUNT_DELETED');
  await after(syncPlaylist);

  shows('The account it was meant for is no longer on this device. Sign in, then share it again.');
  expect(useQueuedSavesStore.getState().saves).toEqual([]);
});

describe('the card of a share', () => {
  const fail = (errorCode, fields) =>
    after(() =>
      server.change(server.live()[0].id, { state: 'failed', errorCode, error: errorMessages[errorCode], ...fields }),
    );

  it('gives the reason when the page fails, and offers what helps', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await shareToOpenApp({ link });
    await fail('UNREADABLE_PAGE', { advice: "It's a PDF." });
    expect(screen.queryByText('Listen now')).toBeNull();
    expect(screen.getAllByText("It's a PDF.", { includeHiddenElements: true })).toHaveLength(2);

    await press('Done');
    await press('Open original');
    expect(openURL).toHaveBeenCalledWith(link);
    expect(button('Retry')).toBeOnTheScreen();
  });

  it('plays the article on Listen now, fetching its text once', async () => {
    await shareToOpenApp({ link });
    await after(() => openStudio(server).speak(server.live()[0]));
    await press('Listen now');
    expect(button('Pause')).toBeOnTheScreen();
    expect(server.calls('GET /articles/:id')).toHaveLength(1);
  });

  it('says so when the page proves to be saved already', async () => {
    const original = server.add('Tides');
    await shareToOpenApp({ link });
    await after(() => server.remove(server.live()[1].id, { mergedInto: original.id }));
    shows('Already saved');
  });

  it('leaves a link waiting on a full playlist, which an upgrade saves', async () => {
    server.playlistLimit = 0;
    amend('GET /entitlement', { playlistLimit: 0 });
    await shareToOpenApp({ link });
    await press('Not now');
    shows("It's saved as soon as there is room.");

    server.playlistLimit = Infinity;
    amend('GET /entitlement', tierLimits.premium);
    await after(shareSheet.returnToApp);
    expect(server.live()).toMatchObject([{ url: link }]);
  });

  it('leaves a row that lacks minutes, which offers to listen after an upgrade', async () => {
    await shareToOpenApp({ link });
    amend('GET /usage', { secondsSynthesized: 28 * 60 });
    await fail('QUOTA_EXCEEDED', { estMinutes: 5 });
    await press('Done');
    expect(button('Upgrade')).toBeOnTheScreen();

    amend('GET /entitlement', tierLimits.premium);
    await after(shareSheet.returnToApp);
    expect(screen.queryByText(/Not enough|Failed/)).toBeNull();
    expect(button('Listen')).toBeOnTheScreen();
  });
});

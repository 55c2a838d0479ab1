import { screen } from '@testing-library/react-native';
import { downloadArticle } from '../../src/downloads/downloads';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { formatSize } from '../../src/screens/SettingsScreen/formatSize';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { isSignedIn } from '../../src/stores/sessionStore';
import { server, storedFiles } from '../support/launch';
import { openScreen, press, serveVoices, voice } from './openScreen';

jest.mock('expo-localization', () => {
  const locales = ['nb-NO', 'sw-KE', 'en-GB', 'en-US'].map((languageTag) => ({ languageTag }));
  return { useLocales: () => locales, getLocales: () => locales };
});

describe('Settings', () => {
  it('applies the theme and auto-download at once', async () => {
    await openScreen('Settings');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();

    await press('Dark', 'radio');
    await press(/Auto-download/, 'switch');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(screen.getByRole('switch', { name: /Auto-download/ })).toBeChecked();
    expect(usePreferencesStore.getState()).toMatchObject({ theme: 'dark', autoDownloadWifi: true });
  });

  it('shows the storage used, and clears downloads once confirmed', async () => {
    const { id } = server.add('Tides');
    await syncPlaylist();
    await downloadArticle(id);
    await openScreen('Settings');
    expect(screen.getByText('1 download')).toBeOnTheScreen();

    await press('Clear downloads');
    expect(storedFiles()).not.toEqual([]);
    await press('Clear downloads');
    expect(storedFiles()).toEqual([]);
    expect(screen.getByText('0 MB')).toBeOnTheScreen();
  });

  it.each([
    [0, '0 MB'],
    [50, '0.1 MB'],
    [12_300_000, '12.3 MB'],
    [999_990_000, '1.00 GB'],
  ])('writes %i bytes as %s', (bytes, size) => {
    expect(formatSize(bytes)).toBe(size);
  });

  it.each([
    ['Sign out', 'DELETE /auth/session'],
    ['Delete account', 'DELETE /account'],
  ])('asks before "%s"', async (action, route) => {
    await openScreen('Settings');
    await press(action);
    await press('Cancel');
    expect(server.calls(route)).toHaveLength(0);

    await press(action);
    await press(action);
    expect(server.calls(route)).toHaveLength(1);
    expect(isSignedIn()).toBe(false);
  });

  it('keeps the account, and says why, when deleting it fails', async () => {
    await openScreen('Settings');
    server.reach = 'down';
    await press('Delete account');
    await press('Delete account');
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(isSignedIn()).toBe(true);
  });
});

describe('Default voices', () => {
  it("lists all 28 languages, the device's first, each with its chosen voice", async () => {
    serveVoices(
      voice('Linda'),
      voice('John', { gender: 'male', chosen: true }),
      voice('Eva', { language: 'de', chosen: true }),
      voice('Kari', { language: 'no', chosen: true }),
    );
    await openScreen('DefaultVoices');

    const choices = screen.getAllByText(/, (fe)?male$/).map(({ props }) => props.children);
    expect(choices).toEqual(['Kari, female', 'John, male', 'Eva, female']);
    expect(screen.getAllByText('No voice available right now')).toHaveLength(25);
  });

  it('says that it needs a connection, and loads when tried again', async () => {
    serveVoices(voice('Linda', { chosen: true }));
    server.reach = 'down';
    await openScreen('DefaultVoices');
    expect(screen.getByText('Connect to see the voices.')).toBeOnTheScreen();

    server.reach = 'answers';
    await press('Try again');
    expect(screen.getByText('Linda, female')).toBeOnTheScreen();
  });
});

describe('Licences', () => {
  it('credits each source of voices once', async () => {
    const readers = ['A', 'B', 'C', 'D'].map((name) => voice(name, { credit: 'Many readers', licence: 'CC BY 4.0' }));
    serveVoices(voice('Linda'), ...readers);
    await openScreen('Licences');

    expect(screen.getByText('English: 4 voices')).toBeOnTheScreen();
    expect(screen.getByText('Many readers CC BY 4.0')).toBeOnTheScreen();
    expect(screen.queryByText(/You agree not to use/)).toBeNull();
  });

  it("passes on Supertonic's use restrictions where its voices are listed", async () => {
    serveVoices(voice('Mina', { engine: 'supertonic' }));
    await openScreen('Licences');
    expect(screen.getByText(/You agree not to use/)).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { formatMinutes } from '../../src/playlist/listeningTime';
import { matching } from '../../src/playlist/search';
import { changePreferences } from '../../src/stores';
import { server } from '../support/launch';
import { hear, openPlaylist, press, titles } from './openPlaylist';

describe('a search', () => {
  const finds = (search, title) =>
    matching(search)({ title, siteName: 'Le Café', url: 'https://www.harbour.example/path' });

  it.each([
    ['ECOLE', "L'école d'été"],
    ['l’école', "L'ecole"],
    ['strasse', 'Die Straße'],
    ['lodz', 'Łódź nocą'],
    ['isik istanbul', 'İstanbul’da ışık'],
    ['duong viet', 'Đường Việt'],
    ['ΚΟΣ', 'Ο κόσμος'],
    ['كتب', 'كَتَبَ'],
    ['温度', 'お茶の味と湯の温度'],
    ['c++ (2', 'C++ (20) explained'],
    ['  cafe   tides ', 'Tides'],
    ['harbour.ex', 'Tides'],
  ])('for "%s" finds "%s"', (search, title) => expect(finds(search, title)).toBe(true));

  it.each(['tides gulls', 'www', 'path', '.*'])('for "%s" does not find "Tides"', (search) => {
    expect(finds(search, 'Tides')).toBe(false);
  });

  it('finds any title by any part of it', () => {
    const text = fc.string({ unit: 'grapheme' });
    fc.assert(
      fc.property(text, text, text, (before, part, after) => finds(part, before + part + after)),
      { seed: 1 },
    );
  });
});

it.each([
  [5, '1 min'],
  [61, '2 min'],
  [3590, '1 h'],
  [7500, '2 h 5 min'],
])('%i seconds are %s', (seconds, words) => expect(formatMinutes(seconds)).toBe(words));

describe('the playlist', () => {
  beforeEach(async () => {
    const add = (title, estMinutes, details?) => server.add(title, { estMinutes, audio: null, ...details });
    hear(add('Tides', 30, { favourite: true }), 100);
    hear(add('Gulls', 4), 100);
    hear(add('Ropes', 100), 50);
    add('Wrecks', 9, { state: 'failed', errorCode: 'QUOTA_EXCEEDED', error: 'No minutes' });
    add('Unread', 0, { state: 'queued' });
    add('Écluses', 20);
    await openPlaylist();
  });

  it.each([
    ['Favourites', ['Tides']],
    ['To hear', ['Écluses', 'Unread', 'Ropes']],
    ['Finished', ['Gulls', 'Tides']],
  ])('lists %s', async (tab, listed) => {
    await press(tab, 'tab');
    expect(titles()).toEqual(listed);
  });

  it.each([
    ['Oldest first', ['Tides', 'Gulls', 'Ropes', 'Wrecks', 'Unread', 'Écluses']],
    ['Shortest first', ['Gulls', 'Wrecks', 'Écluses', 'Tides', 'Ropes', 'Unread']],
  ])('sorts %s', async (sort, listed) => {
    await press('Sort, Newest first');
    await press(sort, 'radio');
    expect(titles()).toEqual(listed);
  });

  it('searches within a tab, and says when nothing matches', async () => {
    await press('Search');
    fireEvent.changeText(screen.getByLabelText('Search by title or site'), 'ecl');
    expect(titles()).toEqual(['Écluses']);
    await press('Finished', 'tab');
    expect(screen.getByText('No match for “ecl”')).toBeOnTheScreen();
    await press('Close search');
    expect(titles()).toEqual(['Gulls', 'Tides']);
  });

  it("says how much is left to hear, at the listener's speed", () => {
    expect(screen.getByText('6 of 20 articles · 1 h 10 min to hear')).toBeOnTheScreen();
    act(() => changePreferences({ defaultSpeed: 2 }));
    expect(screen.getByText('6 of 20 articles · 35 min to hear at 2.00x')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Ropes, Harbour Review, 25 min left, Ready' })).toBeOnTheScreen();
  });

  it('clears what is finished but for favourites, and can undo that', async () => {
    await press('Finished', 'tab');
    await press('Clear finished');
    expect(titles()).toEqual(['Tides']);
    await press('Undo');
    expect(titles()).toEqual(['Gulls', 'Tides']);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { headlineScale } from '../../src/theme';
import { openPlayer, player, press, studio } from './openPlayer';

const button = (name) => screen.getByRole('button', { name });

describe('with three articles', () => {
  let ropes;

  beforeEach(async () => {
    ropes = studio.add('Ropes');
    studio.add('Gulls');
    await openPlayer(studio.add('Tides', { author: 'The harbour desk' }));
  });

  it('the cover shows the author, the sentence being spoken and what is next', async () => {
    await act(() => player.elapse(20));
    expect(screen.getByText(/The harbour desk/)).toBeVisible();
    expect(screen.getByTestId('cover-sentence')).toHaveTextContent('This is sentence 2.');
    expect(button('Up next, Gulls')).toBeVisible();
  });

  it('Next and Previous move between them', async () => {
    expect(button('Previous article')).toBeDisabled();
    await press('Next article');
    expect(screen.getByRole('heading', { name: 'Gulls' })).toBeVisible();
    await press('Previous article');
    expect(screen.getByRole('heading', { name: 'Tides' })).toBeVisible();
  });

  it('the menu acts on the article it was opened for, even once that has ended', async () => {
    await press('More');
    await act(() => player.end());
    await press('Delete');
    await press('Back');
    expect(screen.queryByText('Tides')).toBeNull();
    expect(button('Pause Gulls')).toBeOnTheScreen();
  });

  it("a row's button plays and pauses in the playlist", async () => {
    await press('Back');
    await press('Play Ropes');
    expect(player.playing).toBe(true);
    await press('Pause Ropes');
    expect(player.playing).toBe(false);
  });

  it.each([
    ['Ropes', 'Play next'],
    ['Gulls', 'Mark as heard'],
  ])("%s's %s changes what is up next", async (title, choice) => {
    for (const name of ['Back', `More for ${title}`, choice, 'Open player, Tides']) await press(name);
    expect(button('Up next, Ropes')).toBeVisible();
  });

  it("a row's menu opens and shares the page", async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    for (const name of ['Back', 'More for Ropes', 'Open original', 'More for Ropes', 'Share link']) await press(name);
    expect(open).toHaveBeenCalledWith(ropes.url);
    expect(share).toHaveBeenCalledWith({ title: 'Ropes', url: ropes.url });
  });

  it('Read text keeps its size for the next one', async () => {
    await press('Show the whole text');
    fireEvent.press(button('Larger text'));
    await press('Next article');
    expect(screen.getByRole('heading', { name: 'Gulls' })).toHaveStyle({ fontSize: 36 });
  });
});

it('a headline shrinks for a long word or many words, down to a limit', () => {
  expect(headlineScale('Why bread goes stale', 280)).toBe(1);
  expect(headlineScale('お茶の味と湯の温度についての長い長いお話', 280)).toBe(1);
  expect(headlineScale('Das Verfassungsgericht', 280)).toBeCloseTo(0.92);
  expect(headlineScale('word '.repeat(200), 280)).toBe(0.68);
});

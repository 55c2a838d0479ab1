import { act, fireEvent, screen } from '@testing-library/react-native';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { refusal } from '../fakes/server';
import { players } from '../fakes/soundPlayer';
import { server } from '../support/launch';
import { openPlayer, player, playlistRenders, press, settle, studio } from './openPlayer';

const hidden = { includeHiddenElements: true };

describe('the Player', () => {
  it('shows the title, the voice, and the time left at the chosen speed', async () => {
    await openPlayer(studio.add('Tides'));
    expect(screen.getByRole('heading', { name: 'Tides' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Voice, Linda' })).toBeVisible();
    await act(() => player.elapse(60));
    await press('Speed, 1.00x');
    await press('1.50x', 'radio');
    expect(screen.getByText('1:00', hidden)).toBeOnTheScreen();
    expect(screen.getByText('6:00 left', hidden)).toBeOnTheScreen();
  });

  it('pauses, skips and stars', async () => {
    await openPlayer(studio.add('Tides'));
    await press('Pause');
    await press('Forward 15 seconds');
    await press('Add to favourites');
    expect(player).toMatchObject({ playing: false, positionSec: 15 });
    expect(server.live()[0].favourite).toBe(true);
  });

  it('tints the spoken sentence and plays from a tapped one', async () => {
    await openPlayer(studio.add('Tides'));
    await press('Read text', 'switch');
    await act(() => player.elapse(10));
    expect(screen.getByTestId('spoken-sentence')).toHaveTextContent('This is sentence 1.');
    await press('Pause');
    fireEvent.press(screen.getByText('This is sentence 3.'));
    expect(player).toMatchObject({ playing: true, positionSec: 30 });
    expect(screen.getByTestId('spoken-sentence')).toHaveTextContent('This is sentence 3.');
  });

  it('shows how much is prepared, and lets an announced wait be skipped', async () => {
    await openPlayer(studio.add('Tides', { spoken: 4, pace: 0.9 }));
    expect(screen.getByText('ready to 0:40')).toBeVisible();
    expect(screen.getByText(/^Starts in about 2 min/)).toBeVisible();
    await press('Play now');
    expect(player.playing).toBe(true);
  });

  it('moves on with the next article', async () => {
    studio.add('Bees');
    await openPlayer(studio.add('Tides'));
    await act(() => player.end());
    await settle();
    expect(screen.getByRole('heading', { name: 'Bees' })).toBeVisible();
  });

  it('says why an article failed while the listener waited for it', async () => {
    const { id } = server.add('Tides', { state: 'extracting', audio: null });
    await openPlayer({ title: 'Tides' });
    server.change(id, { state: 'failed', estMinutes: 90, errorCode: 'QUOTA_EXCEEDED', error: 'Not enough minutes' });
    await act(syncPlaylist);
    expect(screen.getByText('Not enough minutes')).toBeVisible();
    await press('Upgrade');
    expect(screen.getByText('The paywall')).toBeVisible();
  });
});

describe('back on the playlist', () => {
  it('the floating player goes on, and position ticks render nothing', async () => {
    await openPlayer(studio.add('Tides'));
    await press('Back');
    await act(() => player.elapse(3.5));
    playlistRenders.mockClear();
    await act(() => player.elapse(5));
    expect(playlistRenders).not.toHaveBeenCalled();

    await press('Open player, Tides');
    expect(player).toMatchObject({ playing: true, positionSec: 8.5 });
    await press('Back');
    await press('Stop and close');
    expect(player.playing).toBe(false);
  });
});

describe('the voice sheet', () => {
  const names = () => screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel);

  beforeEach(async () => {
    await openPlayer(studio.add('Tides'));
    await press('Voice, Linda');
  });

  it("lists the article's language, by gender", async () => {
    expect(names()).toEqual([
      'Linda, Female, American, Standard',
      'John, Male, American, Standard',
      'Heart, Female, American, High quality, Needs a subscription',
    ]);
    await press('Male', 'tab');
    expect(names()).toEqual(['John, Male, American, Standard']);
  });

  it('previews a locked voice, whose padlock leads to the paywall', async () => {
    await press('Hear Heart');
    expect(players[1]).toMatchObject({ playing: true, track: { uri: expect.stringContaining('heart') } });
    await press(/^Heart/, 'radio');
    expect(screen.getByText('The paywall')).toBeVisible();
    expect([player.playing, players[1].playing]).toEqual([true, false]);
  });

  it('shows the cost before anything is spent', async () => {
    await press(/^John/, 'radio');
    expect(screen.getByText(/^John uses about 3 min of the 30 you have left/)).toBeOnTheScreen();
    expect(server.calls('POST /articles/:id/audio')).toEqual([]);
    await press('Switch to John');
    expect(server.calls('POST /articles/:id/audio')).toMatchObject([{ body: { voiceId: 'john' } }]);
  });

  it('returns to a voice whose audio exists with one tap', async () => {
    await press(/^John/, 'radio');
    await press('Switch to John');
    await press('Voice, Linda');
    await press(/^Linda.*Uses no minutes/, 'radio');
    expect(server.live()[0].audio.voiceId).toBe('linda');
  });

  it('offers an upgrade when the minutes run out, and keeps playing', async () => {
    server.routes['POST /articles/:id/audio'] = () => refusal('QUOTA_EXCEEDED');
    await press(/^John/, 'radio');
    await press('Switch to John');
    expect(screen.getByText('Not enough listening minutes left this month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
    expect(player.playing).toBe(true);
  });
});

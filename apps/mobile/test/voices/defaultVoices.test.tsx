import { screen } from '@testing-library/react-native';
import { markHeard } from '../../src/playback/listening';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { offerVoices, voice } from '../fakes/voices';
import { openScreen, press } from '../settings/openScreen';
import { server } from '../support/launch';

const choices = () => screen.getAllByText(/^\w+, (fe)?male/).map(({ props }) => props.children);

beforeEach(() => {
  offerVoices(server, [
    voice('Linda'),
    voice('John', { gender: 'male' }),
    voice('Alma', { id: 'accented-de-female', language: 'de' }),
    voice('Thorsten', { language: 'de', gender: 'male' }),
  ]);
});

async function choose(language, name) {
  await press(new RegExp(`^${language}`));
  await press(new RegExp(`^${name},`), 'radio');
  await press('Close');
}

it('changes every language with the female or male preference, except one whose voice was chosen, and says so', async () => {
  await openScreen('DefaultVoices');
  expect(choices()).toEqual(['Linda, female', 'Alma, female, accented']);
  await choose('English', 'Linda');
  await press(/^Male/, 'radio');

  expect(screen.getByRole('radio', { name: /^Male/ })).toBeChecked();
  expect(choices()).toEqual(['Linda, female', 'Thorsten, male']);
  expect(screen.getByText(/English stays with Linda/)).toBeOnTheScreen();
});

describe('after a default has changed', () => {
  let unheard;
  beforeEach(async () => {
    unheard = [server.add('Tides'), server.add('Bees')];
    const heard = server.add('Bread');
    server.add('Brot', { language: 'de' });
    await syncPlaylist();
    markHeard(heard.id, true);
    await openScreen('DefaultVoices');
    await choose('English', 'John');
  });

  it("offers to re-voice that language's unheard articles, at a named cost", async () => {
    expect(screen.getByText('Re-voice 2 unheard articles?')).toBeOnTheScreen();
    expect(screen.getByText('Switching to John uses about 6 min of the 30 you have left.')).toBeOnTheScreen();
    await press('Re-voice');
    const [{ body }] = server.calls('POST /revoicing');
    expect(body.orders).toEqual(unheard.map(({ id }) => ({ articleId: id, voiceId: 'john' })));
  });

  it('spends nothing, and does not ask again, when the offer is turned down', async () => {
    await press('No thanks');
    await choose('English', 'John');
    expect(screen.queryByText(/^Re-voice/)).toBeNull();
    expect(server.calls('POST /revoicing')).toEqual([]);
  });
});

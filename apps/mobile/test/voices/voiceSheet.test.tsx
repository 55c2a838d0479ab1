import { tierLimits } from '@earmark/contract';
import { act, screen } from '@testing-library/react-native';
import { goToNext } from '../../src/playback/listening';
import { answer } from '../fakes/server';
import { offerVoices, voice } from '../fakes/voices';
import { openPlayer, press, settle, studio } from '../playback/openPlayer';
import { server } from '../support/launch';

const orders = () => server.calls('POST /articles/:id/audio');
const names = () => screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel.split(',')[0]);
const pair = [voice('Linda'), voice('John', { gender: 'male' })];

function amend(route, fields) {
  const usual = server.routes[route];
  server.routes[route] = async () => answer({ ...(await usual().json()), ...fields });
}

async function openSheet() {
  const article = studio.add('Tides');
  await openPlayer(article);
  await press('Voice, Linda');
  return article;
}

async function switchToJohn() {
  await press(/^John/, 'radio');
  await press('Switch to John');
}

it('moves the tick only once a switch is confirmed', async () => {
  await openSheet();
  await press(/^John/, 'radio');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Linda/);
});

it('tells a free account that a switch holds for new articles, and offers it to the unheard ones', async () => {
  studio.add('Bees');
  await openSheet();
  expect(screen.getByText(/A switch holds for new English articles too/)).toBeOnTheScreen();
  await switchToJohn();
  expect(orders()).toMatchObject([{ body: { makeDefault: true } }]);
  await settle();
  expect(screen.getByText('Re-voice 1 unheard article?')).toBeOnTheScreen();
});

it.each([false, true])("changes a subscriber's default only if asked to: %s", async (makeDefault) => {
  amend('GET /entitlement', { ...tierLimits.premium, tier: 'premium' });
  await openSheet();
  if (makeDefault) await press('Use for new English articles too', 'switch');
  await switchToJohn();
  expect(orders()).toMatchObject([{ body: { makeDefault } }]);
});

it('says that no minutes are left, and offers an upgrade in place of the switch', async () => {
  amend('GET /usage', { secondsSynthesized: 30 * 60 });
  await openSheet();
  await press(/^John/, 'radio');
  expect(screen.getByText(/John needs about 3 min, and you have no minutes left this month/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByText('Switch to John')).toBeNull();
});

it('asks only for the minutes that a voice has yet to speak', async () => {
  amend('GET /usage', { secondsSynthesized: 29 * 60 });
  const usual = server.routes['GET /articles/:id/audio'];
  server.routes['GET /articles/:id/audio'] = async (call) => {
    const [linda] = (await usual(call).json()).audios;
    return answer({ audios: [linda, { ...linda, voiceId: 'john', complete: false, durationSec: 125 }] });
  };
  await openSheet();
  await press(/^John/, 'radio');
  expect(screen.getByText(/John uses about 1 min of the 1 you have left/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Switch to John' })).toBeOnTheScreen();
  expect(server.calls('GET /articles/:id')).toHaveLength(1);
});

it('acts on the article that it was opened for when the next one starts', async () => {
  studio.add('Bees');
  const { id } = await openSheet();
  await act(async () => goToNext());
  await settle();
  expect(screen.getByText('For “Tides”')).toBeOnTheScreen();
  await switchToJohn();
  expect(orders()).toMatchObject([{ id }]);
});

it('shows the best of two hundred voices, and the others by accent', async () => {
  const readers = Array.from({ length: 198 }, (_, index) =>
    voice(`Reader ${index}`, { premium: true, locked: true, accent: index < 196 ? 'American' : 'Welsh' }),
  );
  offerVoices(server, [...pair, ...readers]);
  await openSheet();
  expect(names()).toEqual(['Linda', 'John', 'Reader 0', 'Reader 1', 'Reader 2', 'Reader 3']);
  expect(screen.getByRole('button', { name: 'American, 192 voices' })).toBeCollapsed();
  await press('Welsh, 2 voices');
  expect(names().slice(6)).toEqual(['Reader 196', 'Reader 197']);
});

describe('an article in a basic voice', () => {
  const basic = voice('Basic female', { id: 'espeak-en-female', engine: 'espeak' });

  it('says so, and the sheet explains it', async () => {
    offerVoices(server, [basic]);
    await openPlayer(studio.add('Tides', { voiceId: basic.id }));
    await press('Read by a basic voice');
    expect(screen.getByText(/^Basic voices sound robotic/)).toBeOnTheScreen();
  });

  it('is offered a better voice for no minutes once there is one', async () => {
    await openPlayer(studio.add('Tides', { voiceId: basic.id }));
    await press('Switch to a better voice for free');
    await press(/^John.*Uses no minutes/, 'radio');
    expect(orders()).toMatchObject([{ body: { voiceId: 'john' } }]);
  });
});

import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { pass, server } from '../support/launch';
import { openPlaylist, press } from './openPlaylist';

let tides;

beforeEach(async () => {
  server.add('Gulls', { favourite: true });
  tides = server.add('Tides', { favourite: true });
  await openPlaylist();
});

it('a touched row is not handed on to the article that takes its place', async () => {
  const gestures = () => screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props.gesture.handlerTag);
  const [held] = gestures();
  act(() => void screen.UNSAFE_getByProps({ itemKey: tides.id }).children[0].props.onStartShouldSetResponderCapture());

  server.change(tides.id, { deletedAt: new Date().toISOString() });
  server.add('Ropes');
  await act(syncPlaylist);

  expect(gestures()).toHaveLength(2);
  expect(gestures()).not.toContain(held);
});

it('a row that leaves shields the one that slides in, for a moment', async () => {
  await press('Favourites', 'tab');
  expect(screen.queryByTestId('tap-shield')).toBeNull();
  await press('Remove from favourites');
  expect(screen.getByTestId('tap-shield')).toBeOnTheScreen();
  await act(() => pass(200));
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

it('a row that reports its size after the list has shrunk is ignored', async () => {
  const { onLayout } = screen.UNSAFE_root.find(({ props }) => props.index === 1 && props.onLayout).props;
  server.change(tides.id, { deletedAt: new Date().toISOString() });
  await act(syncPlaylist);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 104 } } })).not.toThrow();
});

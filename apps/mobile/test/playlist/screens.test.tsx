import { errorMessages } from '@earmark/contract';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Profiler } from 'react';
import { RefreshControl } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { ArticleList } from '../../src/components';
import { downloadArticle } from '../../src/downloads/downloads';
import { resetPlaylist, syncPlaylist } from '../../src/playlist/playlistSync';
import { usePositionsStore } from '../../src/stores/positionsStore';
import { wholeList } from '../../src/types/listView';
import { refusal } from '../fakes/server';
import { server } from '../support/launch';
import { after, button, openApp, press, signIn } from './openApp';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: {} }));

describe('the Playlist screen', () => {
  beforeEach(() => {
    jest.mocked(impactAsync).mockClear();
    signIn();
  });

  function swipe(translationX, state = State.END) {
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
    const path = [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: translationX / 2 },
      { translationX },
    ];
    return after(() => fireGestureHandler(gesture, [...path, { state, translationX }]));
  }

  it("reads out each row's title, site, minutes and state", async () => {
    server.add('Tides');
    server.add('Gulls', { state: 'synthesizing' });
    server.add('Ropes', { state: 'extracting', siteName: null, estMinutes: 0, audio: null });
    await openApp();

    expect(button('Tides, Harbour Review, 3 min, Ready')).toBeOnTheScreen();
    expect(button('Gulls, Harbour Review, 3 min, Processing')).toBeOnTheScreen();
    expect(button('Ropes, harbour.example, Processing')).toBeOnTheScreen();
  });

  it('favourites on a swipe right and deletes on a swipe left, each with one haptic tap', async () => {
    server.add('Tides');
    await openApp();

    await swipe(240);
    expect(server.live()).toMatchObject([{ favourite: true }]);
    await swipe(-240);
    expect(screen.queryByText('Tides')).toBeNull();
    expect(impactAsync).toHaveBeenCalledTimes(2);

    await press('Undo');
    expect(screen.getByText('Tides')).toBeOnTheScreen();
  });

  it('ignores a swipe that the system cancels', async () => {
    server.add('Tides');
    await openApp();
    await swipe(-240, State.CANCELLED);
    expect(screen.getByText('Tides')).toBeOnTheScreen();
  });

  it('offers both swipes to screen readers as actions', async () => {
    server.add('Tides');
    await openApp();
    const choose = (actionName) => fireEvent(button(/^Tides/), 'accessibilityAction', { nativeEvent: { actionName } });

    await after(() => choose('favourite'));
    expect(server.live()).toMatchObject([{ favourite: true }]);
    await after(() => choose('delete'), 10_000);
    expect(server.live()).toEqual([]);
  });

  it('syncs when pulled down', async () => {
    await openApp();
    server.add('Tides');
    await after(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(screen.getByText('Tides')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  it('says why it could not load, and tries again', async () => {
    const list = server.routes['GET /articles'];
    server.routes['GET /articles'] = () => refusal('SERVER_ERROR');
    await openApp();
    expect(screen.getByText("Couldn't load your playlist")).toBeOnTheScreen();

    server.routes['GET /articles'] = list;
    await press('Try again');
    expect(screen.getByText('Share an article from any app or tap + to add one.')).toBeOnTheScreen();
  });

  it.each(['SERVER_ERROR', 'RATE_LIMITED'])('counts the articles that a start with %s leaves out', async (code) => {
    const [tides] = ['Tides', 'Gulls', 'Ropes'].map((title) => server.add(title));
    await syncPlaylist();
    await downloadArticle(tides.id);
    resetPlaylist();
    server.routes['GET /articles'] = () => refusal(code);
    await openApp();

    expect(screen.getByText(/^1 downloaded/)).toBeOnTheScreen();
    expect(screen.getByText(`2 more articles couldn't be loaded. ${errorMessages[code]}`)).toBeOnTheScreen();
  });

  it('marks progress and what is finished, without drawing again for every tick', async () => {
    const { id } = server.add('Tides');
    await openApp();
    const drawn = jest.fn();
    screen.unmount();
    render(
      <GestureHandlerRootView>
        <NavigationContainer>
          <Profiler id="list" onRender={drawn}>
            <ArticleList view={wholeList} bottomRoom={0} />
          </Profiler>
        </NavigationContainer>
      </GestureHandlerRootView>,
    );
    const hear = (positionSec, heardPercent) =>
      after(() => usePositionsStore.setState({ [id]: { positionSec, heardPercent } }));

    await hear(72, 40);
    expect(screen.getByTestId('heard-part')).toHaveStyle({ width: '40%' });
    expect(button('Tides, Harbour Review, 2 min left, Ready')).toBeOnTheScreen();
    drawn.mockClear();
    await hear(73, 40);
    expect(drawn).not.toHaveBeenCalled();
    await hear(180, 100);
    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });
});

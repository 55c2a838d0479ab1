import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RevoicingOffer } from '../../src/components';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { PlayerScreen } from '../../src/screens/PlayerScreen';
import { PlaylistScreen } from '../../src/screens/PlaylistScreen';
import { players } from '../fakes/soundPlayer';
import { openStudio } from '../fakes/studio';
import { press, settle } from '../settings/openScreen';
import { server } from '../support/launch';

jest.mock('../../src/sound/createSoundPlayer', () => require('../fakes/soundPlayer'));

export { press, settle };
export const [player] = players;
export const playlistRenders = jest.fn();
export let studio: ReturnType<typeof openStudio>;

const Stack = createNativeStackNavigator();

beforeEach(() => {
  studio = openStudio(server);
});

/** Taps the article's row on the real playlist. */
export async function openPlayer({ title }) {
  await syncPlaylist();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Playlist">
          {(props) => (
            <Profiler id="playlist" onRender={playlistRenders}>
              <PlaylistScreen {...props} />
            </Profiler>
          )}
        </Stack.Screen>
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Paywall">{() => <Text>The paywall</Text>}</Stack.Screen>
      </Stack.Navigator>
      <RevoicingOffer />
    </NavigationContainer>,
    { wrapper: GestureHandlerRootView },
  );
  await settle();
  await press(new RegExp(`^${title},`));
}

import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { syncPlaylist } from '../../src/playlist/playlistSync';
import { useDisplayStore, usePositionsStore } from '../../src/stores';
import { settle } from '../settings/openScreen';

export { press, settle } from '../settings/openScreen';

beforeEach(() => useDisplayStore.setState({ sort: 'newest' }));

export async function openPlaylist() {
  await syncPlaylist();
  render(<RootNavigator />, { wrapper: GestureHandlerRootView });
  await settle();
}

export const titles = () =>
  screen.UNSAFE_root.find(({ props }) => props.renderItem).props.data.map(({ title }) => title);

export const hear = ({ id }, heardPercent) => act(() => void usePositionsStore.setState({ [id]: { heardPercent } }));

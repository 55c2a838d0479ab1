import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { IconButton, ScreenHeader } from '../../components';
import { usePlaylistStore } from '../../stores';
import type { Navigation } from '../../types/routes';
import { SortButton } from './SortButton';
import { usePlaylistSummary } from './usePlaylistSummary';

export const PlaylistHeader = memo(function PlaylistHeader({ onSearch }: { onSearch: () => void }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const empty = usePlaylistStore(({ all }) => all.length === 0);
  return (
    <ScreenHeader large title="Playlist" subtitle={usePlaylistSummary()}>
      {!empty && <IconButton icon="search" label="Search" onPress={onSearch} />}
      {!empty && <SortButton />}
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </ScreenHeader>
  );
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { IconButton, ScreenHeader, TextField } from '../../components';
import { usePlaylistStore } from '../../stores';
import type { Navigation } from '../../types/routes';
import { useStyles } from './PlaylistScreen.styles';
import { SortButton } from './SortButton';
import { usePlaylistSummary } from './usePlaylistSummary';

interface PlaylistHeaderProps {
  /** Undefined while the search field is closed. */
  search: string | undefined;
  onSearch: (search: string | undefined) => void;
}

/** The masthead. The search field takes its place, which leaves room for results above the keyboard. */
export const PlaylistHeader = memo(function PlaylistHeader({ search, onSearch }: PlaylistHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const summary = usePlaylistSummary();
  const empty = usePlaylistStore(({ all }) => all.length === 0);

  const backClosesSearch = useIsFocused() && search !== undefined && Platform.OS === 'android';
  useEffect(() => {
    if (!backClosesSearch) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onSearch(undefined);
      return true;
    });
    return () => back.remove();
  }, [backClosesSearch, onSearch]);

  if (search !== undefined) {
    return (
      <View style={styles.search}>
        <TextField
          icon="search"
          label="Search by title or site"
          value={search}
          onChangeText={onSearch}
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            <IconButton
              icon="close"
              label="Close search"
              iconSize={20}
              color="inkSoft"
              onPress={() => onSearch(undefined)}
            />
          }
        />
      </View>
    );
  }
  return (
    <ScreenHeader large title="Playlist" subtitle={summary}>
      {!empty && <IconButton icon="search" label="Search" onPress={() => onSearch('')} />}
      {!empty && <SortButton />}
      <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </ScreenHeader>
  );
});

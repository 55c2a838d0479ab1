import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AddUrlSheet,
  AdSlot,
  ArticleList,
  FloatingPlayer,
  IconButton,
  OfflineBanner,
  Screen,
  useFloatingPlayerRoom,
} from '../../components';
import { useToastClearance } from '../../hooks/useToastClearance';
import { addressSaved } from '../../playlist/events';
import { raiseTapShield, useDisplayStore, useOffline } from '../../stores';
import { spacing } from '../../theme';
import type { ListTab } from '../../types/listView';
import type { ScreenProps } from '../../types/routes';
import { ClearFinished } from './ClearFinished';
import { PlaylistHeader } from './PlaylistHeader';
import { useStyles } from './PlaylistScreen.styles';
import { SearchField } from './SearchField';
import { Tabs } from './Tabs';

const ADD_BUTTON_SIZE = 56;

export function PlaylistScreen({ navigation }: ScreenProps<'Playlist'>): ReactNode {
  const styles = useStyles();
  const offline = useOffline();
  const [tab, setTab] = useState<ListTab>('all');
  const [search, setSearch] = useState<string>();
  const sort = useDisplayStore((display) => display.sort);
  const view = useMemo(() => ({ tab, search: search?.trim() ?? '', sort }), [tab, search, sort]);
  const [adding, setAdding] = useState(false);
  const upgrade = (): void => navigation.navigate('Paywall');
  const openSearch = useCallback(() => setSearch(''), []);

  function closeSearch(): void {
    raiseTapShield();
    setSearch(undefined);
  }

  useEffect(
    () =>
      addressSaved.listen(() => {
        setTab('all');
        setSearch(undefined);
      }),
    [],
  );

  // From the bottom edge up: the home bar, the ad, the floating player, the add button, toasts.
  const homeBar = useSafeAreaInsets().bottom;
  const [adHeight, setAdHeight] = useState(0);
  const belowAddButton = adHeight + useFloatingPlayerRoom() + spacing.lg;
  useToastClearance(belowAddButton + ADD_BUTTON_SIZE);

  return (
    <Screen>
      {search === undefined ? (
        <PlaylistHeader onSearch={openSearch} />
      ) : (
        <SearchField search={search} onChange={setSearch} onClose={closeSearch} />
      )}
      {offline && <OfflineBanner />}
      <Tabs chosen={tab} onChoose={setTab} />
      {tab === 'finished' && <ClearFinished view={view} />}
      <ArticleList view={view} bottomRoom={homeBar + belowAddButton + ADD_BUTTON_SIZE} />
      <IconButton
        icon="plus"
        label="Add an article"
        variant="filled"
        size={ADD_BUTTON_SIZE}
        onPress={() => setAdding(true)}
        style={[styles.addButton, { bottom: homeBar + belowAddButton }]}
      />
      <FloatingPlayer bottom={homeBar + adHeight + spacing.md} />
      <View style={[styles.adDock, adHeight > 0 && { paddingBottom: homeBar }]}>
        <View onLayout={({ nativeEvent }) => setAdHeight(nativeEvent.layout.height)}>
          <AdSlot onUpgrade={upgrade} />
        </View>
      </View>
      <AddUrlSheet visible={adding} onClose={() => setAdding(false)} onUpgrade={upgrade} />
    </Screen>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AddUrlSheet,
  AdSlot,
  ArticleList,
  Chip,
  FloatingPlayer,
  IconButton,
  OfflineBanner,
  Screen,
  ScreenHeader,
  useFloatingPlayerRoom,
} from '../../components';
import { useToastClearance } from '../../hooks/useToastClearance';
import { addressSaved } from '../../playlist/events';
import { useOffline } from '../../stores';
import { spacing } from '../../theme';
import type { ListName, ScreenProps } from '../../types/routes';
import { useStyles } from './PlaylistScreen.styles';
import { useArticleCount } from './useArticleCount';

const ADD_BUTTON_SIZE = 56;

export function PlaylistScreen({ navigation }: ScreenProps<'Playlist'>): ReactNode {
  const styles = useStyles();
  const offline = useOffline();
  const [list, setList] = useState<ListName>('all');
  const [adding, setAdding] = useState(false);
  const upgrade = (): void => navigation.navigate('Paywall');

  useEffect(() => addressSaved.listen(() => setList('all')), []);

  // From the bottom edge up: the home bar, the ad, the floating player, the add button, toasts.
  const homeBar = useSafeAreaInsets().bottom;
  const [adHeight, setAdHeight] = useState(0);
  const belowAddButton = adHeight + useFloatingPlayerRoom() + spacing.lg;
  useToastClearance(belowAddButton + ADD_BUTTON_SIZE);

  return (
    <Screen>
      <ScreenHeader large title="Playlist" subtitle={useArticleCount()}>
        <IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </ScreenHeader>
      {offline && <OfflineBanner />}
      <View role="tablist" style={styles.tabs}>
        <Chip role="tab" label="All" selected={list === 'all'} onPress={() => setList('all')} />
        <Chip role="tab" label="Favourites" selected={list === 'favourites'} onPress={() => setList('favourites')} />
      </View>
      <ArticleList list={list} bottomRoom={homeBar + belowAddButton + ADD_BUTTON_SIZE} />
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

import type { Article } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { isPlayable } from '../../playlist/articles';
import { addressSaved } from '../../playlist/events';
import { syncNow } from '../../playlist/polling';
import { isOffline, showToast, usePlaylistStore, useQueuedSavesStore, type QueuedSave } from '../../stores';
import { useTheme } from '../../theme';
import type { ListName, Navigation } from '../../types/routes';
import { ArticleMenu } from '../ArticleMenu';
import { ArticleRow } from '../ArticleRow';
import { EmptyPlaylist } from '../EmptyPlaylist';
import { QueuedSaveRow } from '../QueuedSaveRow';
import { styles } from './ArticleList.styles';

type Row = Article | QueuedSave;

const keyOf = (row: Row): string => ('id' in row ? row.id : row.url);
const kindOf = (row: Row): string => ('id' in row ? 'article' : 'queued');

function useRows(list: ListName): Row[] {
  const articles = usePlaylistStore((playlist) => playlist[list]);
  const saves = useQueuedSavesStore((queue) => queue.saves);
  return useMemo(() => {
    const queued = list === 'all' ? saves.filter(({ standing }) => standing !== 'new').reverse() : [];
    return [...queued, ...articles];
  }, [list, articles, saves]);
}

interface ArticleListProps {
  list: ListName;
  /** The height of whatever floats over the end of the list. */
  bottomRoom: number;
}

export function ArticleList({ list, bottomRoom }: ArticleListProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation<Navigation>();
  const rows = useRows(list);
  const view = useRef<FlashListRef<Row>>(null);
  const [refreshing, setRefreshing] = useState(false);
  const [menu, setMenu] = useState<{ article: Article; visible: boolean }>();

  useEffect(() => addressSaved.listen(() => view.current?.scrollToTop()), []);

  const open = useCallback(
    (article: Article) => {
      if (isOffline() && !isPlayable(article)) showToast("This article isn't downloaded, so it can't play offline");
      else navigation.navigate('Player', { articleId: article.id, list });
    },
    [navigation, list],
  );
  const openMenu = useCallback((article: Article) => setMenu({ article, visible: true }), []);
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) =>
      'id' in item ? (
        <ArticleRow article={item} onPress={open} onLongPress={openMenu} />
      ) : (
        <QueuedSaveRow save={item} />
      ),
    [open, openMenu],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { failure } = usePlaylistStore.getState();
    if (failure) showToast(failure);
  }

  const refreshControl = (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.paperRaised}
    />
  );

  return (
    <>
      {rows.length === 0 ? (
        <ScrollView
          refreshControl={refreshControl}
          contentContainerStyle={[styles.empty, { paddingBottom: bottomRoom }]}
        >
          <EmptyPlaylist list={list} />
        </ScrollView>
      ) : (
        <FlashList
          key={list}
          ref={view}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={kindOf}
          refreshControl={refreshControl}
          // It would keep a new first row out of sight, and chase a duplicate as it moves.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: bottomRoom }}
        />
      )}
      {menu && <ArticleMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </>
  );
}

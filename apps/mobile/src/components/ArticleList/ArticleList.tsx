import type { Article } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, RefreshControl } from 'react-native';
import { useListedArticles } from '../../hooks/useListedArticles';
import { playArticle } from '../../playback/listening';
import { addressSaved } from '../../playlist/events';
import { syncNow } from '../../playlist/polling';
import {
  findDownload,
  isOffline,
  raiseTapShield,
  showToast,
  usePlaylistStore,
  useQueuedSavesStore,
  type QueuedSave,
} from '../../stores';
import { useTheme } from '../../theme';
import type { ListView } from '../../types/listView';
import type { Navigation } from '../../types/routes';
import { useArticleMenu } from '../ArticleMenu';
import { ArticleRow } from '../ArticleRow';
import { EmptyPlaylist } from '../EmptyPlaylist';
import { QueuedSaveRow } from '../QueuedSaveRow';
import { styles } from './ArticleList.styles';
import { ReusedRow } from './ReusedRow';
import { UnlistedNote } from './UnlistedNote';

type Row = Article | QueuedSave;

// The default on phones. Browsers get twice that, all drawn again for each keystroke of a search.
const DRAW_DISTANCE = 250;

const keyOf = (row: Row): string => ('id' in row ? row.id : row.url);
const kindOf = (row: Row): string => ('id' in row ? 'article' : 'queued');

function useRows(view: ListView): Row[] {
  const articles = useListedArticles(view);
  const saves = useQueuedSavesStore((queue) => queue.saves);
  const unfiltered = view.tab === 'all' && !view.search;
  return useMemo(() => {
    const queued = unfiltered ? saves.filter(({ standing }) => standing !== 'new').reverse() : [];
    return [...queued, ...articles];
  }, [unfiltered, articles, saves]);
}

interface ArticleListProps {
  /** A new object sends the list back to its top. */
  view: ListView;
  /** The height of whatever floats over the end of the list. */
  bottomRoom: number;
}

export function ArticleList({ view, bottomRoom }: ArticleListProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation<Navigation>();
  const rows = useRows(view);
  const list = useRef<FlashListRef<Row>>(null);
  // Rows reach the view through this, so that typing a search does not draw them all again.
  const shown = useRef({ view, count: rows.length });
  const [refreshing, setRefreshing] = useState(false);
  const { menu, openMenu } = useArticleMenu();

  useEffect(() => {
    const savesJoinTop = (): boolean => view.sort === 'newest' || isOffline();
    return addressSaved.listen(() => (savesJoinTop() ? list.current?.scrollToTop() : list.current?.scrollToEnd()));
  }, [view.sort]);

  useLayoutEffect(() => {
    if (view !== shown.current.view) list.current?.scrollToTop({ animated: false });
    else if (rows.length < shown.current.count && navigation.isFocused()) raiseTapShield();
    shown.current = { view, count: rows.length };
  }, [view, rows.length, navigation]);

  const start = useCallback(({ id }: Article) => playArticle(id, { view: shown.current.view }), []);
  const open = useCallback(
    (article: Article) => {
      if (isOffline() && !findDownload(article.id))
        return showToast("This article isn't downloaded, so it can't play offline");
      Keyboard.dismiss();
      raiseTapShield();
      start(article);
      navigation.navigate('Player', { articleId: article.id });
    },
    [navigation, start],
  );
  const renderRow = useCallback<ListRenderItem<Row>>(
    ({ item }) => (
      <ReusedRow itemKey={keyOf(item)}>
        {'id' in item ? (
          <ArticleRow article={item} onOpen={open} onPlay={start} onMenu={openMenu} />
        ) : (
          <QueuedSaveRow save={item} />
        )}
      </ReusedRow>
    ),
    [open, start, openMenu],
  );

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await syncNow();
    setRefreshing(false);
    const { failure } = usePlaylistStore.getState();
    if (failure) showToast(failure);
  }

  return (
    <>
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
        drawDistance={DRAW_DISTANCE}
        ListEmptyComponent={<EmptyPlaylist view={view} />}
        ListFooterComponent={<UnlistedNote tab={view.tab} belowRows={rows.length > 0} />}
        refreshControl={
          <RefreshControl
            refreshing={refreshing}
            onRefresh={() => void refresh()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.paperRaised}
          />
        }
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        // It would keep a new first row out of sight, and chase a duplicate as it moves.
        maintainVisibleContentPosition={{ disabled: true }}
        // A search with no match says so at the top, clear of the keyboard.
        contentContainerStyle={[rows.length === 0 && !view.search && styles.empty, { paddingBottom: bottomRoom }]}
      />
      {menu}
    </>
  );
}

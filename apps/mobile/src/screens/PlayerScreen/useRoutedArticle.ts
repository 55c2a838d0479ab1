import type { Article } from '@earmark/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { playArticle } from '../../playback/listening';
import { articleRemoved } from '../../playlist/events';
import { isInPlayer, useArticle, usePlaybackStore } from '../../stores';
import type { ScreenProps } from '../../types/routes';
import { stopAll } from '../../utils/stopAll';

/** Starts the route's article, and moves the route along when the sound goes on from it to another. */
export function useRoutedArticle({ route, navigation }: ScreenProps<'Player'>): Article | undefined {
  const { articleId } = route.params;
  const article = useArticle(articleId);
  const openId = usePlaybackStore((playback) => playback.articleId);
  const focused = useIsFocused();

  useLayoutEffect(() => {
    if (!isInPlayer(articleId)) playArticle(articleId);

    let shownId = articleId;
    function follow(fromId: string | null, toId: string | null): void {
      if (fromId !== shownId || !toId || toId === fromId) return;
      shownId = toId;
      navigation.setParams({ articleId: toId });
    }
    return stopAll(
      usePlaybackStore.subscribe((now, before) => follow(before.articleId, now.articleId)),
      articleRemoved.listen((removed) => follow(removed.articleId, removed.mergedInto)),
    );
  }, [articleId, navigation]);

  useEffect(() => {
    if (focused && !article && !isInPlayer(articleId)) navigation.popTo('Playlist');
  }, [article, articleId, openId, focused, navigation]);

  return article;
}

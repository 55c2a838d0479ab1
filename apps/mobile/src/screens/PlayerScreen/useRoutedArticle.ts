import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { closeArticle, openArticle } from '../../playback/listening';
import { findArticle, usePlaybackStore } from '../../stores';
import type { ScreenProps } from '../../types/routes';

// Left open, it would start to speak by itself after a later Retry.
function closeIfFailed(): void {
  if (findArticle(usePlaybackStore.getState().articleId ?? '')?.state === 'failed') closeArticle();
}

/** Opens the route's article, then keeps the route on whichever article plays. True while the two agree. */
export function useRoutedArticle({ route, navigation }: ScreenProps<'Player'>): boolean {
  const { articleId } = route.params;
  // A web address may name no list.
  const list = route.params.list === 'favourites' ? 'favourites' : 'all';
  const focused = useIsFocused();
  const openId = usePlaybackStore((playback) => playback.articleId);

  useLayoutEffect(() => openArticle(articleId, list), [articleId, list]);
  useEffect(() => closeIfFailed, []);

  useEffect(() => {
    // The rendered id is out of date when the effect above has just run.
    const latestId = usePlaybackStore.getState().articleId;
    if (latestId && latestId !== articleId) navigation.setParams({ articleId: latestId });
    if (!latestId && focused) navigation.popTo('Playlist');
  }, [articleId, openId, focused, navigation]);

  return openId === articleId;
}

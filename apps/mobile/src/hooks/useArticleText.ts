import type { ArticleWithText } from '@earmark/contract';
import { useCallback, useState } from 'react';
import { fetchText } from '../playback/fetchText';
import { play } from '../playback/listening';
import { isInPlayer, usePlaybackStore } from '../stores';
import { useLoading, type Loading } from './useLoading';

/** Any article's text, without touching the sound. */
export function useArticleText(articleId: string): Loading & { text?: ArticleWithText } {
  const isOpen = usePlaybackStore((playback) => playback.articleId === articleId);
  const openText = usePlaybackStore(({ text }) => text ?? undefined);
  const problem = usePlaybackStore((playback) => playback.problem ?? undefined);
  const [fetched, setFetched] = useState<ArticleWithText>();
  const loading = useLoading(
    useCallback(async () => {
      // The screen may have opened the article since it was drawn, and the player fetches the text then.
      if (!isOpen && !isInPlayer(articleId)) setFetched(await fetchText(articleId));
    }, [articleId, isOpen]),
  );
  const text = fetched?.id === articleId ? fetched : undefined;
  return isOpen ? { text: openText ?? text, failure: problem, retry: play } : { ...loading, text };
}

import type { Article } from '@earmark/contract';
import { useShallow } from 'zustand/react/shallow';
import { findNotice, type PlaybackNotice } from '../playback/playbackNotice';
import { useDownload, useOffline, usePlaybackStore, usePreferencesStore } from '../stores';

export function usePlaybackNotice(article: Article): PlaybackNotice | undefined {
  const download = useDownload(article.id);
  const cutOff = useOffline() && !download;
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  return usePlaybackStore(useShallow((playback) => findNotice(playback, { article, cutOff, speed })));
}

import type { Article } from '@earmark/contract';
import { useShallow } from 'zustand/react/shallow';
import { findHoldUp, type HoldUp } from '../playback/holdUp';
import { useOffline } from '../stores/connectionStore';
import { useDownload } from '../stores/downloadsStore';
import { usePlaybackStore } from '../stores/playbackStore';
import { usePreferencesStore } from '../stores/preferencesStore';

export function useHoldUp(article: Article): HoldUp | undefined {
  const download = useDownload(article.id);
  const cutOff = useOffline() && !download;
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  return usePlaybackStore(useShallow((playback) => findHoldUp(playback, { article, cutOff, speed })));
}

import type { Article } from '@earmark/contract';
import { downloadArticle, removeDownloads } from '../../downloads/downloads';
import { markHeard } from '../../playback/listening';
import { toggleFavourite } from '../../playlist/articleActions';
import { openOriginal, shareLink } from '../../playlist/articleLinks';
import { deleteWithUndo } from '../../playlist/deleting';
import { putNext } from '../../queue/queue';
import { findDownload, isFinished, showToast, usePlaybackStore } from '../../stores';
import { quoted } from '../../utils/quoted';
import type { IconName } from '../Icon';

interface Choice {
  icon: IconName;
  title: string;
  kind?: 'destructive';
  act: () => unknown;
}

function playNext({ id, title }: Article): void {
  putNext(id);
  showToast(`${quoted(title)} plays next`);
}

/** What can be done with an article at this moment. */
export function choicesFor(article: Article): Choice[] {
  const { id, url, state, favourite } = article;
  const audible = state !== 'failed';
  const isOpen = usePlaybackStore.getState().articleId === id;
  const heard = isFinished(id);
  const choices: (Choice | false)[] = [
    audible && !isOpen && { icon: 'playNext', title: 'Play next', act: () => playNext(article) },
    audible && {
      icon: heard ? 'unheard' : 'heard',
      title: heard ? 'Mark as unheard' : 'Mark as heard',
      act: () => markHeard(id, !heard),
    },
    { icon: 'star', title: favourite ? 'Remove from favourites' : 'Add to favourites', act: () => toggleFavourite(id) },
    findDownload(id)
      ? { icon: 'downloaded', title: 'Remove download', act: () => removeDownloads(id) }
      : state === 'ready' && { icon: 'download', title: 'Download', act: () => downloadArticle(id) },
    { icon: 'external', title: 'Open original', act: () => openOriginal(url) },
    { icon: 'share', title: 'Share link', act: () => shareLink(article) },
    { icon: 'trash', title: 'Delete', kind: 'destructive', act: () => deleteWithUndo(article) },
  ];
  return choices.filter((choice) => choice !== false);
}

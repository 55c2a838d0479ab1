import type { Article } from '@earmark/contract';
import type { ComponentProps } from 'react';
import { NEEDS_CONNECTION } from '../../api';
import type { Badge } from '../Badge';

type BadgeProps = ComponentProps<typeof Badge>;

interface OnDevice {
  /** What the download badge says, once there is a download. */
  downloaded: string | undefined;
  downloadProgress: number | undefined;
  outOfReach: boolean;
  finished: boolean;
  minutesReturned: boolean;
}

function stateBadge({ state }: Article, { outOfReach, finished, minutesReturned }: OnDevice): BadgeProps {
  if (minutesReturned) return { label: 'Saved', quiet: true };
  if (state === 'failed') return { label: 'Failed', tone: 'critical' };
  if (outOfReach) return { label: NEEDS_CONNECTION, icon: 'offline' };
  if (state !== 'ready') return { label: 'Processing', tone: 'caution', busy: true };
  return finished ? { label: 'Finished', icon: 'heard', quiet: true } : { label: 'Ready', quiet: true };
}

function downloadBadge({ downloaded, downloadProgress }: OnDevice): BadgeProps | undefined {
  if (downloadProgress !== undefined) {
    return { label: `Downloading ${Math.round(downloadProgress * 100)}%`, busy: true, quiet: true };
  }
  return downloaded ? { label: downloaded, icon: 'downloaded', quiet: true } : undefined;
}

/** Only what needs a wait or a decision stands out. */
export function badgesOf(article: Article, device: OnDevice): BadgeProps[] {
  return [stateBadge(article, device), downloadBadge(device)].filter((badge) => badge !== undefined);
}

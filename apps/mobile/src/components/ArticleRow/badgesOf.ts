import type { Article } from '@earmark/contract';
import type { ComponentProps } from 'react';
import { NEEDS_CONNECTION } from '../../api';
import { FINISHED_PERCENT } from '../../stores';
import type { Badge } from '../Badge';

type BadgeProps = ComponentProps<typeof Badge>;

interface OnDevice {
  downloaded: boolean;
  downloadProgress: number | undefined;
  outOfReach: boolean;
  heardPercent: number;
}

function stateBadge({ state }: Article, { outOfReach }: OnDevice): BadgeProps {
  if (state === 'failed') return { label: 'Failed', tone: 'critical' };
  if (outOfReach) return { label: NEEDS_CONNECTION, icon: 'offline' };
  return state === 'ready'
    ? { label: 'Ready', tone: 'positive' }
    : { label: 'Processing', tone: 'caution', busy: true };
}

function downloadBadge({ downloaded, downloadProgress }: OnDevice): BadgeProps | undefined {
  if (downloadProgress !== undefined)
    return { label: `Downloading ${Math.round(downloadProgress * 100)}%`, busy: true };
  return downloaded ? { label: 'Downloaded', tone: 'positive', icon: 'downloaded' } : undefined;
}

function listeningBadge({ state, audio }: Article, { heardPercent, outOfReach }: OnDevice): BadgeProps | undefined {
  if (heardPercent === FINISHED_PERCENT) return { label: 'Finished', icon: 'tick' };
  if (heardPercent > 0) return { label: `${heardPercent}% heard`, tone: 'accent' };
  const openingIsSpoken = state === 'synthesizing' && audio?.streamUrl && !outOfReach;
  return openingIsSpoken ? { label: 'Listen now', tone: 'accent', icon: 'play' } : undefined;
}

export function badgesOf(article: Article, device: OnDevice): BadgeProps[] {
  const badges = [stateBadge(article, device), downloadBadge(device), listeningBadge(article, device)];
  return badges.filter((badge) => badge !== undefined);
}

import type { Article } from '@earmark/contract';
import { listArticles } from '../playlist/listView';
import { findArticle, findDownload, isFinished, offlineForMs, useQueueStore } from '../stores';
import type { ListView } from '../types/listView';

const { getState, setState } = useQueueStore;

const MOST_EARLIER = 20;
// A shorter loss of signal is waited for. After that, downloads go first.
const TUNNEL_MS = 30_000;

const canBeHeard = ({ state }: Article): boolean => state !== 'failed';
const toArticles = (ids: string[]): Article[] => ids.flatMap((id) => findArticle(id) ?? []);

export function isOutOfReach({ id }: Article): boolean {
  return offlineForMs() > TUNNEL_MS && !findDownload(id);
}

/** The articles put next, then the unfinished ones further down the list, then those from its top. */
export function findNext(openId: string): Article | undefined {
  const { view, chosenIds, listedId } = getState();
  const list = listArticles(view, listedId ?? openId);
  const at = list.findIndex(({ id }) => id === (listedId ?? openId));
  const unfinished = [...list.slice(at + 1), ...list.slice(0, at + 1)].filter(({ id }) => !isFinished(id));
  const waiting = [...toArticles(chosenIds), ...unfinished].filter((next) => next.id !== openId && canBeHeard(next));
  return waiting.find((next) => !isOutOfReach(next)) ?? waiting[0];
}

/** The article that was open before, or else the one above in the list. */
export function findPrevious(openId: string): Article | undefined {
  const { view, earlierIds } = getState();
  const list = listArticles(view, openId);
  const at = list.findIndex(({ id }) => id === openId);
  return [...list.slice(0, Math.max(0, at)), ...toArticles(earlierIds)]
    .filter((previous) => previous.id !== openId && canBeHeard(previous) && !isOutOfReach(previous))
    .at(-1);
}

export function putNext(articleId: string): void {
  setState(({ chosenIds }) => ({ chosenIds: [...new Set([articleId, ...chosenIds])] }));
}

export function withdrawChoice(articleId: string): void {
  const { chosenIds } = getState();
  if (chosenIds.includes(articleId)) setState({ chosenIds: chosenIds.filter((id) => id !== articleId) });
}

/** Notes that an article is now open, in place of `leftId` if Previous should lead back there. */
export function moveQueueTo(articleId: string, { leftId, view }: { leftId?: string | null; view?: ListView }): void {
  const queue = getState();
  const others = (ids: string[]): string[] => ids.filter((id) => id !== articleId);
  setState({
    view: view ?? queue.view,
    chosenIds: others(queue.chosenIds),
    listedId: queue.chosenIds.includes(articleId) && !view ? queue.listedId : articleId,
    earlierIds: others(queue.earlierIds.concat(leftId ?? [])).slice(-MOST_EARLIER),
  });
}

import { obstructedBy, Refusal } from '@earmark/contract';
import type { ReadPage } from '../readPage';
import { findDetour } from './detours';
import { isEmptyShell } from './emptyShell';
import type { appendPage } from './joinPages';
import { MAX_JOINED_PAGES } from './limits';
import type { ArticleSoFar, readPosted, surveyPage } from './surveyPage';
import type { FetchedPage, Visit } from './visit';

type Awaitable<Step extends (input: never) => unknown> = (input: Parameters<Step>[0]) => Promise<ReturnType<Step>>;

/** The steps that parse a page, which the caller runs off the main thread. */
export interface PageSteps {
  readPosted: Awaitable<typeof readPosted>;
  surveyPage: Awaitable<typeof surveyPage>;
  appendPage: Awaitable<typeof appendPage>;
}

export interface Followed<Article = ReadPage> {
  outcome: Article | Refusal;
  /** The link and the addresses that it redirected through, short of any wall. */
  route: string[];
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function withPagesLeftOut(article: ReadPage): ReadPage {
  const blocks = article.blocks.map((block, place, { length }) =>
    place === length - 1 ? { ...block, omittedAfter: [...(block.omittedAfter ?? []), 'pages' as const] } : block,
  );
  return { ...article, blocks };
}

/** Goes wherever a browser would to find a link's whole article. Posted HTML takes the place of the first page. */
export async function followLink(
  { url, html }: { url: string; html?: string },
  visit: Visit,
  steps: PageSteps,
): Promise<Followed> {
  /** The route as it stood at the first shell, since a frame or an AMP copy leaves the browser's address as it is. */
  let routeToShell: string[] | undefined;

  async function readFrom(fetched: FetchedPage, isReload = false): Promise<ArticleSoFar> {
    const survey = await steps.surveyPage({ fetched, isReload });
    if ('article' in survey) {
      const { first } = survey;
      return first && !visit.route.includes(first) ? readFrom(await visit.redirect(first)) : survey;
    }
    if ('forward' in survey) return readFrom(await visit.redirect(survey.forward), survey.forward === fetched.url);

    routeToShell ??= [...visit.route];
    for (const copy of survey.copies.filter((address) => !visit.route.includes(address))) {
      const found = await visit.redirect(copy).then(readFrom).catch(asRefusal);
      if (!(found instanceof Refusal)) return { ...found, article: { ...found.article, finalUrl: fetched.url } };
      if (!isEmptyShell(found) && found.code !== 'PAGE_NOT_FOUND') throw found;
    }
    throw obstructedBy(survey.obstacle.kind);
  }

  async function withFurtherPages({ article, next }: ArticleSoFar, pages: number): Promise<ReadPage> {
    if (!next) return article;
    if (pages === MAX_JOINED_PAGES) return withPagesLeftOut(article);
    try {
      const fetched = await visit.open(next.url);
      if (findDetour([next.url, fetched.url], 0)) return withPagesLeftOut(article);
      return await withFurtherPages(await steps.appendPage({ article, next, fetched }), pages + 1);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return withPagesLeftOut(article);
    }
  }

  const reading = html === undefined ? visit.open(url).then(readFrom) : steps.readPosted({ url, html });
  const first = await reading.catch(asRefusal);
  const route = html === undefined ? (routeToShell ?? [...visit.route]) : [url];
  const detour = findDetour(route, first instanceof Refusal ? 0 : first.article.wordCount);
  if (detour) return { outcome: detour.refusal, route: detour.route };
  return { outcome: first instanceof Refusal ? first : await withFurtherPages(first, 1), route };
}

import { attribute, textOf, type Element } from './dom';

/** What a page's schema.org data says of its article. Sites put values of any type in any field. */
export interface LinkedData {
  describesArticle: boolean;
  describesNews: boolean;
  authors: unknown[];
  headline: unknown;
  publisher: unknown;
  notFree: boolean;
  /** The selector of the part that is for subscribers. */
  paidSelector: unknown;
  wordCount: number | undefined;
  articleBody: string;
}

const MAX_AUTHORS = 4;

type Thing = Record<string, unknown>;

function thingsIn(value: unknown, depth = 0): Thing[] {
  if (typeof value !== 'object' || value === null || depth > 6) return [];
  if (Array.isArray(value)) return value.flatMap((item) => thingsIn(item, depth + 1));
  const thing = value as Thing;
  return [thing, ...thingsIn([thing['@graph'], thing.mainEntity, thing.hasPart], depth + 1)];
}

/** Many sites wrap their JSON for XML parsers or leave raw line breaks in its strings, neither of which JSON allows. */
function repaired(json: string): string {
  return json
    .replace(/^[\s/*]*<!\[CDATA\[(?:\s*\*\/)?|(?:\/[/*]\s*)?\]\]>[\s/*]*$/g, '')
    .replace(/"[^"\\]*(?:\\.[^"\\]*)*"?/g, (text) => text.replaceAll('\n', '\\n').replace(/\p{Cc}/gu, ' '));
}

function thingsInScript(script: Element): Thing[] {
  try {
    return thingsIn(JSON.parse(repaired(textOf(script))));
  } catch {
    return [];
  }
}

export function readLinkedData(scripts: Element[]): LinkedData {
  const things = scripts
    .filter((script) => attribute(script, 'type')?.toLowerCase().includes('ld+json'))
    .flatMap(thingsInScript);
  const articles = things.filter((thing) => /Article|Posting|Report|Review/.test(JSON.stringify(thing['@type'] ?? '')));
  const article = articles.find(({ articleBody }) => articleBody) ?? articles[0] ?? {};
  const bodyParts = [article.articleBody ?? article.text].flat();
  const nameOf = (author: unknown): unknown => {
    const [{ name, '@id': id } = { name: author }] = thingsIn(author);
    return name ?? things.find((thing) => id && thing['@id'] === id && thing.name)?.name;
  };
  return {
    describesArticle: articles.length > 0,
    describesNews: articles.some((thing) => JSON.stringify(thing['@type']).includes('News')),
    authors: [articles.find(({ author }) => author)?.author].flat().slice(0, MAX_AUTHORS).map(nameOf),
    headline: article.headline,
    publisher: thingsIn(article.publisher)[0]?.name,
    notFree: things.some((thing) => /false/i.test(JSON.stringify(thing.isAccessibleForFree ?? ''))),
    paidSelector: things.find(({ cssSelector }) => cssSelector)?.cssSelector,
    wordCount: Number(JSON.stringify(article.wordCount ?? 0).replace(/[",]/g, '')) || undefined,
    articleBody: bodyParts.filter((part) => typeof part === 'string').join('\n'),
  };
}

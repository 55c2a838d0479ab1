import type { Passage } from '../page/passage';
import { endsSentence, essence, sizeOf } from '../page/text';
import { bylineOpening, date } from '../phrases/clutterPhrases';
import type { Survey } from './survey';

/** Measures of one passage, by name. */
export type Evidence = Record<string, number | boolean>;

const socialNetwork =
  /\b(?:Facebook|Twitter|Instagram|YouTube|LinkedIn|WhatsApp|Telegram|TikTok|Pinterest|Google News)\b/;
const SAMPLE_LENGTH = 300;
const MAX_PLAIN_PAGE_LINES = 50;
const PROBE_LENGTH = 50;
const MAX_DECLARED_LENGTH = 30_000;
const MIN_DECLARED_SHARE = 0.75;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

function typesetting({
  size,
  kind,
  region,
  shares,
  setting,
  links,
  opensWithLink,
  endsWithLink,
  follows,
  bold,
}: Passage): Evidence {
  return {
    size,
    headingLevel: kind === 'heading' ? Number(region.tag[1]) || 7 : 0,
    isQuote: kind === 'quote',
    isItem: kind === 'item',
    isRow: setting.inRow,
    inParagraphTag: region.tag === 'p',
    inDivTag: region.tag === 'div',
    linesInElement: region.to - region.from,
    linked: shares.linked,
    linkedInward: shares.inward,
    linkedOnPage: shares.onPage,
    unlinkedSize: size * (1 - shares.linked),
    links,
    opensWithLink,
    endsWithLink,
    bold: shares.bold,
    opensBold: bold[0]?.from === 0,
    italic: shares.italic,
    small: shares.small,
    centred: setting.centred,
    followsMedia: follows === 'media',
    followsRule: follows === 'rule',
    setLikeCaption: follows === 'media' && (shares.italic > 0.9 || shares.small > 0.9 || setting.centred),
    besideMedia: region.hasMedia,
  };
}

function spelling({ text }: Passage): Evidence {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const ending = text.slice(-4);
  const figures = count(sample, /\d/g);
  return {
    endsSentence: endsSentence(text),
    endsWithColon: /[:：]$/.test(ending),
    trailsOff: /(?:…|\.{3})[\])]?$/.test(ending),
    exclaims: /[!?！？]$/.test(ending),
    endsInBracket: /[)\]）]$/.test(ending),
    opensWithQuote: /^["“‘„«»「–—]/.test(sample),
    opensWithSign: /^[^\p{L}\p{N}"“‘„«»「–—¿¡]/u.test(sample),
    opensWithNumber: /^\d+[.):] /.test(sample),
    opensInLowerCase: /^\p{Ll}/u.test(sample),
    quotes: /["“”„«»「]/.test(sample),
    stops: count(sample, /[.!?।] |[。！？]/g),
    commas: count(sample, /, |[，、،]/g),
    separators: count(sample, /[|•·/»›]/g),
    figures: figures / sample.length,
    capitals: count(sample, /\p{Lu}/gu) / sample.length,
    isByline: bylineOpening.test(sample),
    hasDate: figures > 4 && date.test(sample),
    hasHandle: text.includes('@'),
    hasAddress: /https?:|www\.|\.com\b/.test(sample),
    namesNetwork: socialNetwork.test(sample),
  };
}

/** Makes the gatherer of what a passage shows by itself, and beside what the page declares. */
export function lineEvidence({
  passages,
  candidates,
  metadata,
  headline,
  roughLayout,
}: Survey): (passage: Passage) => Evidence[] {
  const copies = new Map<string, number[]>();
  for (const { text, index } of candidates) if (!copies.get(text)?.push(index)) copies.set(text, [index]);
  const [title, description] = [essence(metadata.titles.join()), essence(metadata.description)];
  // Some sites declare only the opening as the body, which says nothing of the rest.
  const declaredSize = sizeOf(metadata.articleBody);
  const isComparable = declaredSize <= MAX_DECLARED_LENGTH && declaredSize >= roughLayout.mass * MIN_DECLARED_SHARE;
  const declared = !isComparable ? '' : essence(metadata.articleBody.replace(/<[^<>]*>|&#?\w+;/g, ''));
  const [author, site] = [metadata.authors[0], metadata.siteName];

  return (passage) => {
    const { text, index } = passage;
    const probe = essence(text.slice(0, PROBE_LENGTH));
    const isTelling = probe.length > 12;
    const onPage: Evidence = {
      copies: copies.get(text)?.length ?? 1,
      isLaterCopy: copies.get(text)?.[0] !== index,
      isHeadline: passage === headline,
      inTitle: isTelling && title.includes(probe),
      inDescription: isTelling && description.includes(probe),
      inDeclaredBody: isComparable && isTelling ? Number(declared.includes(probe)) : 0.5,
      namesAuthor: author !== undefined && text.includes(author),
      namesSite: site !== null && text.includes(site),
      onPlainPage: passages.length <= MAX_PLAIN_PAGE_LINES,
      isNews: metadata.markedAsNews,
    };
    return [typesetting(passage), spelling(passage), onPage];
  };
}

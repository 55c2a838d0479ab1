import { attribute, hasDescendant, isElement, namedAny, tags, textOf, type Element } from './dom';

const wordlessTags = tags(`
  head title script style template noscript noframes noembed svg canvas video audio iframe object map
  select datalist textarea progress meter rt rp rtc annotation annotation-xml del
`);
const ornamentNames = namedAny('material-icons material-symbols editsection headerlink furigana ruby-text rt rp');
const codeNames = namedAny(String.raw`
  code-block code-snippet code-mirror codehilite syntax-highlighter source-code hljs prettyprint shiki chroma gist
  crayon-syntax line-numbers
`);
const noteMarkerNames = namedAny('note-ref footnote fn fn-ref ftn cite-ref reference citation');
const noteMarker = /^[[(]?(?:\d{1,3}(?:\s?[,–-]\s?\d{1,3})*|[a-z]|[ivx]{2,4}|[*†‡§¶#↩↑^]+\ufe0e?)[\])]?,?$/;

function looksLikeCode(text: string): boolean {
  const symbols = text.match(/[{}[\]<>=$_|\\/#@%&*+`]|\w\(|;$|\w\.\w|\s--?\w|^\s*[\w-]+: /gm)?.length ?? 0;
  return text.length < 60 || symbols > text.length / 60;
}

function isCodeListing(element: Element, names: string): boolean {
  if (element.tagName === 'code') return textOf(element).trim().split('\n').length > 2;
  if (element.tagName !== 'pre')
    return (
      /^(div|table|figure)$/.test(element.tagName) &&
      codeNames.test(names) &&
      !hasDescendant(element, ({ tagName }) => tagName === 'p')
    );
  // Poems, letters and whole plain-text stories are set in <pre> too.
  return (
    codeNames.test(names) ||
    hasDescendant(element, ({ tagName }) => tagName === 'code') ||
    looksLikeCode(textOf(element))
  );
}

function pointsToNote(element: Element): boolean {
  return element.tagName === 'a' && /#./.test(attribute(element, 'href') ?? '');
}

function isNoteMarker(element: Element, names: string, textBefore: string): boolean {
  const isRaised = element.tagName === 'sup';
  const isNamed = noteMarkerNames.test(names);
  if (!isRaised && !isNamed && !pointsToNote(element)) return false;
  const text = textOf(element).trim();
  if (/^\[.{1,30}\]$/.test(text)) return true;
  if (!noteMarker.test(text)) return false;
  if (isNamed || hasDescendant(element, ({ tagName }) => tagName === 'a' || tagName === 'sup')) return true;
  // A linked number that stands apart, as in "see table 2", is part of its sentence.
  if (!isRaised) return !/^\w+$/.test(text) || !/\p{L} $/u.test(textBefore);
  // A raised figure after a number, unit or variable is a power, and a raised letter ends an ordinal.
  return /^[a-z]+$/.test(text)
    ? /\p{L}{3}[.,]$/u.test(textBefore)
    : !/(?:(?<!\d)\d{1,3}|\)|(?<!\p{L})\p{L}|[kcmd]m|ft|mc)$/u.test(textBefore);
}

/** A drop cap is often hidden from screen readers, which get the whole word from an unseen twin. */
function isDecoration(element: Element, isHidden: (element: Element) => boolean): boolean {
  if (attribute(element, 'aria-hidden') !== 'true' || !/^(span|i|a)$/.test(element.tagName)) return false;
  const hasTwin = element.parentNode?.childNodes.slice(0, 4).some((sibling) => isElement(sibling) && isHidden(sibling));
  return !hasTwin && !/^\p{Lu}$/u.test(textOf(element));
}

/** Whether an element holds nothing that a person reading the page aloud would say. */
export function isUnspoken(
  element: Element,
  names: string,
  textBefore: string,
  isHidden: (element: Element) => boolean,
): boolean {
  return (
    wordlessTags.has(element.tagName) ||
    (/^(span|i|a)$/.test(element.tagName) && ornamentNames.test(names)) ||
    isDecoration(element, isHidden) ||
    isCodeListing(element, names) ||
    isNoteMarker(element, names, textBefore)
  );
}

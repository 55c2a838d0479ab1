import { ancestorsOf, attribute, hasDescendant, isElement, tags, textOf, type Element } from './dom';
import { namedAny } from './names';
import { isNoteMarker } from './noteMarkers';
import type { Setting } from './passage';

const wordlessTags = tags(`
  head title script style template noframes noembed svg canvas map
  select datalist textarea progress meter rt rp rtc del
`);
const inlineTags = tags('span i a small time button');
const annotationNames = namedAny(`
  material-icons material-symbols editsection headerlink furigana ruby-text rt rp
  side-note margin-note (?:tooltip|popover|footnote|glossary)-(?:text|content|body|tooltip|bubble|popup|definition)
`);
const codeNames = namedAny(`
  code-block code-snippet code-mirror codehilite syntax-highlighter source-code hljs prettyprint shiki chroma gist
  crayon-syntax line-numbers
`);
const codeSigns = /[{}[\]<>=$_|\\/#@%&*+`]|\w\(|\w\.\w|\s--?\w|^ *[\w-]+:(?: |$)|^[A-Z]{3,} [a-z]/gm;

const clockReading = /^[[(]?\d{1,2}(?::\d\d){1,2}[\])]?$/;
const typedTimeMarks =
  / ?(?:\[\d{1,2}(?::\d\d){1,2}\]|\((?:00|0\d:\d\d):\d\d\)|\(\d{1,2}(?::\d\d){1,2}\)(?=:)|^00(?::\d\d){2}\b)/g;
const cueNames = namedAny('time-stamp time-code ts cue seek');
const linkNotice = /^[\s,(]*(?:link )?opens (?:in )?(?:a )?new (?:tab|window)[\s.)]*$/i;
const shortLink = /^(?:https?:\/\/)?(?:[\w-]+\.)+[a-z]{2,}\/(?=\w*[\dA-Z])\w{5,15}$/;

const holdsTag = (element: Element, tag: string): boolean => hasDescendant(element, ({ tagName }) => tagName === tag);

function looksLikeCode(text: string): boolean {
  return (text.match(codeSigns)?.length ?? 0) > text.length / 60 || /^[$>#] /.test(text);
}

function standsAlone(element: Element): boolean {
  const siblings = element.parentNode?.childNodes ?? [];
  return siblings.length <= 3 && siblings.every((node) => node === element || !textOf(node).trim());
}

export function isCodeListing(element: Element, names: string): boolean {
  switch (element.tagName) {
    case 'pre':
      // Poems, letters and whole plain-text stories are set in <pre> too.
      return (
        / (code|lang\w*|highlight|brush) /.test(names) ||
        codeNames.test(names) ||
        holdsTag(element, 'code') ||
        looksLikeCode(textOf(element))
      );
    case 'code':
    case 'samp': {
      const text = textOf(element).trim();
      return holdsTag(element, 'br') || text.split('\n').length > 2 || (text.length > 30 && standsAlone(element));
    }
    case 'div':
    case 'table':
    case 'figure':
      if (codeNames.test(names)) return !holdsTag(element, 'p');
      return (
        / (code|highlight|terminal) /.test(names) &&
        !holdsTag(element, 'p') &&
        (holdsTag(element, 'pre') || looksLikeCode(textOf(element)))
      );
    default:
      return false;
  }
}

/** A card of links that opens in mid-sentence when the pointer rests on a name. */
function isHoverCard(element: Element, textBefore: string): boolean {
  if (textBefore === '' || element.childNodes.length < 3) return false;
  const children = element.childNodes.filter((node) => isElement(node) || textOf(node).trim());
  return (
    children.every(isElement) &&
    children.some(({ tagName }) => tagName === 'img') &&
    children.filter(({ tagName }) => tagName === 'a').length > 1
  );
}

/** Icons are hidden from screen readers. So are drop caps, whose word those get from an unseen twin. */
function isIcon(element: Element, isHidden: (element: Element) => boolean): boolean {
  if (attribute(element, 'aria-hidden') !== 'true') return false;
  const hasTwin = element.parentNode?.childNodes.slice(0, 4).some((sibling) => isElement(sibling) && isHidden(sibling));
  return !hasTwin && !/^\p{Lu}$/u.test(textOf(element));
}

function liesInTranscript(element: Element): boolean {
  return ancestorsOf(element).some((around) =>
    /transcript|interview|speaker|utterance/i.test(attribute(around, 'class') ?? ''),
  );
}

/** A transcript's time mark, a link's note that it opens a new tab, or a shortened address. */
function isSignpost(element: Element, names: string): boolean {
  const [only, other] = element.childNodes;
  if (!only || other || !('value' in only) || only.value.length > 100) return false;
  const text = only.value.trim();
  const isControl = element.tagName === 'a' || element.tagName === 'button';
  if (clockReading.test(text))
    return isControl || cueNames.test(names) || liesInTranscript(element) || /^\W?00:/.test(text);
  return linkNotice.test(text) || (isControl && shortLink.test(text));
}

/** Drops a transcript's typed time marks, and the addresses and the writer's handle in a quoted post. */
export function withoutAsides(text: string, { kind }: Setting): string {
  const said = text.includes(':') ? text.replace(typedTimeMarks, '') : text;
  return kind === 'quote'
    ? said.replace(/ ?\(@[\w.@-]{1,60}\)/g, ',').replace(/ (?:https?:\/\/|pic\.\w+\.)\S+/g, '')
    : said;
}

/** Whether an element holds nothing that a person reading the page aloud would say. */
export function isUnspoken(
  element: Element,
  names: string,
  textBefore: string,
  isHidden: (element: Element) => boolean,
): boolean {
  if (wordlessTags.has(element.tagName) || isNoteMarker(element, names, textBefore)) return true;
  if (!inlineTags.has(element.tagName)) return false;
  return (
    annotationNames.test(names) ||
    attribute(element, 'role') === 'tooltip' ||
    // The term that has a tooltip may bear that name too, but it is never glued to the word before.
    (names.includes(' tooltip ') && /[a-z]$/.test(textBefore)) ||
    isIcon(element, isHidden) ||
    isHoverCard(element, textBefore) ||
    isSignpost(element, names)
  );
}

import { attribute, hasDescendant, isElement, namedAny, tags, textOf, type Element } from './dom';
import { isNoteMarker } from './noteMarkers';

const wordlessTags = tags(`
  head title script style template noframes noembed svg canvas video audio iframe object map
  select datalist textarea progress meter rt rp rtc annotation annotation-xml del
`);
const inlineTags = tags('span i a small');
const annotationNames = namedAny(`
  material-icons material-symbols editsection headerlink furigana ruby-text rt rp
  side-note margin-note (?:tooltip|popover|footnote)-(?:text|content|body|tooltip)
`);
const codeNames = namedAny(`
  code-block code-snippet code-mirror codehilite syntax-highlighter source-code hljs prettyprint shiki chroma gist
  crayon-syntax line-numbers
`);
const codeSigns = /[{}[\]<>=$_|\\/#@%&*+`]|\w\(|\w\.\w|\s--?\w|^ *[\w-]+:(?: |$)|^[A-Z]{3,} [a-z]/gm;

const holdsTag = (element: Element, tag: string): boolean => hasDescendant(element, ({ tagName }) => tagName === tag);

function looksLikeCode(text: string): boolean {
  return (text.match(codeSigns)?.length ?? 0) > text.length / 60 || /^[$>#] /.test(text);
}

function standsAlone(element: Element): boolean {
  const siblings = element.parentNode?.childNodes ?? [];
  return siblings.length <= 3 && siblings.every((node) => node === element || !textOf(node).trim());
}

function isCodeListing(element: Element, names: string): boolean {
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

/** Whether an element holds nothing that a person reading the page aloud would say. */
export function isUnspoken(
  element: Element,
  names: string,
  textBefore: string,
  isHidden: (element: Element) => boolean,
): boolean {
  if (wordlessTags.has(element.tagName) || isCodeListing(element, names)) return true;
  if (isNoteMarker(element, names, textBefore)) return true;
  if (!inlineTags.has(element.tagName)) return false;
  return (
    annotationNames.test(names) ||
    attribute(element, 'role') === 'tooltip' ||
    isIcon(element, isHidden) ||
    isHoverCard(element, textBefore)
  );
}

import { attribute, tags, textOf, type Element, type Page } from './dom';
import { namedAny, remembering } from './names';

/** How a page shows its elements, as far as its markup and its own style sheets tell. */
export interface Display {
  /** Unseen by a sighted reader, even one who opens every folded section. */
  isHidden: (element: Element, names?: string) => boolean;
  isBlock: (element: Element) => boolean;
}

const blockTags = tags(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol p pre section summary table tbody td tfoot th
  thead tr ul
`);
const blockStyle = /display\s*:\s*(?:block|flex|grid|list-item)/i;
const blockClass = /^(?:d-)?block$/;

const hidingStyle =
  /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*(?:hidden|collapse)|(?:left|top|text-indent)\s*:\s*-(?:\d{4,}|999)|clip\s*:\s*rect\(\s*[01])/i;
// Layouts and fade-ins use these on wrappers too, so they hide only an element's own text.
const vanishingStyle = /(?:^|[;\s])(?:font-size|opacity|(?:max-)?height)\s*:\s*0(?:px|r?em|pt|%)?\s*(?:[;!]|$)/i;
const hidingClass = /^(?:(?:is-|u-)?hidden|hide|invisible|d-none|vh|sr)$/i;
const screenReaderClass =
  /(?:sr[-_]?(?:only|text)|visually[-_]?hidden|hidden[-_]?visually|screen[-_]?readers?(?:[-_]?(?:text|only))?|show-for-sr|off-?screen|element-invisible|(?:a11y|assistive|accessible|accessibility|reader)[-_]?(?:text|hidden|hide|only|label))$/i;
const shownWhenWide = /(?:^|\s)(?:\w+:|d-\w\w-)(?:block|flex|grid|inline)/;
const foldNames = namedAny('accordion collapse collapsible faqs? tab-pane tab-panel spoiler expandable');

/** The simple selectors that the page's style sheets hide, or make blocks, at every screen size. */
function readStyleSheets({ elements }: Page): { hidden: Set<string>; blocks: Set<string> } {
  const [hidden, blocks, shown] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const sheet of elements.filter((element) => element.tagName === 'style' && !attribute(element, 'media'))) {
    let depth = 0;
    for (const rule of textOf(sheet)
      .replace(/\/\*.*?(?:\*\/|$)/gs, '')
      .split('}')) {
      const parts = rule.split('{');
      depth += parts.length - 2;
      const [selectors, declarations] = [parts.at(-2) ?? '', parts.at(-1) ?? ''];
      if (hidingStyle.test(declarations)) {
        if (depth === 0) for (const selector of selectors.split(',')) hidden.add(selector.trim());
      } else if (/display|visibility/.test(declarations)) {
        // What appears only under the pointer is a tooltip or a skip link.
        if (!/:(?:hover|focus)/.test(selectors))
          for (const name of selectors.match(/[.#][\w-]+/g) ?? []) shown.add(name);
        if (depth === 0 && blockStyle.test(declarations)) {
          for (const name of selectors.trim().match(/\.[\w-]{1,100}(?=\s?(?:,|$))/g) ?? []) blocks.add(name);
        }
      }
    }
  }
  return { hidden: new Set([...hidden].filter((selector) => !shown.has(selector))), blocks };
}

/** The ids of the sections that a tab or a button unfolds. */
function foldIds({ elements }: Page): Set<string> {
  const isOpener = (element: Element): boolean =>
    attribute(element, 'role') === 'tab' ||
    (attribute(element, 'aria-expanded') !== undefined && attribute(element, 'aria-haspopup') === undefined);
  const controls = elements.filter((element) => attribute(element, 'aria-controls') && isOpener(element));
  return new Set(controls.flatMap((element) => attribute(element, 'aria-controls') ?? []));
}

function hasOwnText(element: Element): boolean {
  return element.childNodes.some((child) => 'value' in child && child.value.trim() !== '');
}

export function displayOf(page: Page): Display {
  const { hidden, blocks } = readStyleSheets(page);
  const folds = foldIds(page);
  const hides = remembering((name) => hidingClass.test(name) || screenReaderClass.test(name) || hidden.has(`.${name}`));
  const anyHides = remembering((classes) => !shownWhenWide.test(classes) && classes.split(/\s+/).some(hides));
  const anyMakesBlock = remembering((classes) =>
    classes.split(/\s+/).some((name) => blockClass.test(name) || blocks.has(`.${name}`)),
  );

  function isUnseen(element: Element): boolean {
    return element.attrs.some(({ name, value }) => {
      if (name === 'hidden') return value !== 'until-found';
      if (name === 'aria-hidden') return value === 'true' && blockTags.has(element.tagName);
      if (name === 'style') return hidingStyle.test(value) || (vanishingStyle.test(value) && hasOwnText(element));
      if (name === 'id') return hidden.has(`#${value}`);
      return name === 'class' && anyHides(value);
    });
  }

  return {
    isHidden(element, names = '') {
      if (element.tagName === 'noscript') return true;
      // Scripts reveal a page that hides itself while it loads.
      if (element.tagName === 'body' || element.tagName === 'html' || !isUnseen(element)) return false;
      return !blockTags.has(element.tagName) || !(foldNames.test(names) || folds.has(attribute(element, 'id') ?? ''));
    },
    isBlock(element) {
      if (blockTags.has(element.tagName) || blockStyle.test(attribute(element, 'style') ?? '')) return true;
      // A selector's ancestors are not checked, so a class makes no block in the middle of a sentence.
      const standsApart = (element.parentNode?.childNodes.length ?? 0) < 100;
      return (
        standsApart && anyMakesBlock(attribute(element, 'class') ?? '') && !hasOwnText(element.parentNode as Element)
      );
    },
  };
}

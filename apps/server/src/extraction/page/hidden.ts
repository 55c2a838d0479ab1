import { attribute, textOf, type Element, type Page } from './dom';

const hidingStyle =
  /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*(?:hidden|collapse)|(?:left|top|text-indent)\s*:\s*-(?:\d{4,}|999)|clip\s*:\s*rect\(\s*[01])/i;
// Layouts and fade-ins use these on wrappers too, so they hide only an element's own text.
const vanishingStyle = /(?:^|[;\s])(?:font-size|opacity|(?:max-)?height)\s*:\s*0(?:px|r?em|pt|%)?\s*(?:[;!]|$)/i;
const hidingClass =
  /^(?:(?:is-|u-)?hidden|hide|invisible|d-none|.*(?:sr-only|visually-?hidden|screen-?reader(?:-?text|-?only)?|show-for-sr|offscreen|element-invisible))$/i;
const shownWhenWide = /(?:^|\s)(?:\w+:|d-\w\w-)(?:block|flex|grid|inline)/;

/** Classes and ids that the page's own style sheets hide at every screen size. */
function hiddenSelectors({ elements }: Page): Set<string> {
  const hidden = new Set<string>();
  const shown = new Set<string>();
  for (const sheet of elements.filter((element) => element.tagName === 'style' && !attribute(element, 'media'))) {
    let depth = 0;
    for (const rule of textOf(sheet)
      .replace(/\/\*.*?(?:\*\/|$)/gs, '')
      .split('}')) {
      const [declarations = '', selectors = '', ...enclosing] = rule.split('{').reverse();
      depth += selectors ? enclosing.length : -1;
      if (hidingStyle.test(declarations)) {
        if (depth === 0) for (const selector of selectors.split(',')) hidden.add(selector.trim());
      } else if (/display|visibility/.test(declarations)) {
        for (const name of selectors.match(/[.#][\w-]+/g) ?? []) shown.add(name);
      }
    }
  }
  return new Set([...hidden].filter((selector) => !shown.has(selector)));
}

function hasOwnText(element: Element): boolean {
  return element.childNodes.some((child) => 'value' in child && child.value.trim() !== '');
}

/** Makes the test for elements that a sighted reader of this page would not see. */
export function hiddenTestFor(page: Page): (element: Element) => boolean {
  const selectors = hiddenSelectors(page);
  return (element) =>
    element.tagName === 'noscript' ||
    element.attrs.some(({ name, value }) => {
      if (name === 'hidden') return value !== 'until-found';
      if (name === 'style') return hidingStyle.test(value) || (vanishingStyle.test(value) && hasOwnText(element));
      if (name === 'id') return selectors.has(`#${value}`);
      if (name !== 'class' || shownWhenWide.test(value)) return false;
      return value.split(/\s+/).some((className) => hidingClass.test(className) || selectors.has(`.${className}`));
    });
}

import { attribute, isElement, textOf, type Element, type Node } from './dom';

const texSigns: Record<string, string | undefined> = {
  times: '×',
  cdot: '×',
  div: '÷',
  pm: '±',
  approx: '≈',
  le: '≤',
  leq: '≤',
  ge: '≥',
  geq: '≥',
  ne: '≠',
  neq: '≠',
  sqrt: '√',
  infty: '∞',
  pi: 'π',
};

export function raised(figures: string): string {
  return figures.replace(/./g, (character) => '⁰¹²³⁴⁵⁶⁷⁸⁹'[Number(character)] ?? '⁻');
}

function spaced(formula: string): string {
  return formula
    .replace(/\s+/g, ' ')
    .replace(/ ?([=≈≠≤≥<>+×÷±]) ?/g, ' $1 ')
    .trim();
}

const grouped = (term = ''): string => (/[-+−=]/.test(term) ? `(${term})` : term);

function inOneLine(node: Node): string {
  if (!isElement(node)) return textOf(node).trim();
  const terms = node.childNodes.map(inOneLine).filter(Boolean);
  const [base = '', script = ''] = terms;
  switch (node.tagName) {
    case 'annotation':
    case 'annotation-xml':
    case 'mphantom':
      return '';
    case 'mfrac':
      return `${grouped(base)}/${grouped(script)}`;
    case 'msqrt':
      return `√${grouped(terms.join(''))}`;
    case 'msup':
      return base + (/^[-−]?\d+$/.test(script) ? raised(script) : `^${grouped(script)}`);
    case 'mtext':
    case 'mtd':
      return ` ${terms.join('')} `;
    default:
      return terms.join('');
  }
}

/** Plain arithmetic from TeX. Anything richer would be spelled out as markup, so it gives nothing. */
function fromTex(tex: string): string {
  const plain = tex
    .replace(/\\(?:displaystyle|textstyle|left|right|mathrm|text)\b|\\[,;! ]/g, ' ')
    .replace(
      /\\[dt]?frac\s*\{([^{}]*)\}\s*\{([^{}]*)\}/g,
      (_, over: string, under: string) => `${grouped(over)}/${grouped(under)}`,
    )
    .replace(/\^(?:\{(-?\d+)\}|(\d))/g, (_, braced?: string, bare?: string) => raised(braced ?? bare ?? ''))
    .replace(/\\([a-z]{2,6})\b/g, (command, name: string) => texSigns[name] ?? command);
  return /[\\^_]/.test(plain) ? '' : plain.replace(/[{}]/g, '');
}

/** A formula as one line of text, whether it is MathML or a picture that TeX describes. */
export function formulaOf(element: Element): string | undefined {
  if (element.tagName === 'math') return spaced(inOneLine(element));
  if (element.tagName !== 'img' || !/\b(?:(?:la)?tex|math|equation)\b/.test(attribute(element, 'class') ?? ''))
    return undefined;
  return spaced(fromTex(attribute(element, 'alt') ?? ''));
}

/** The MathML in a wrapper that holds a formula twice: drawn for the eye, and hidden for screen readers. */
export function wrappedMath({ childNodes }: Element): Element | undefined {
  if (childNodes.length > 5 || childNodes.some((node) => !isElement(node) && textOf(node).trim())) return undefined;
  const copies = childNodes.filter(isElement);
  const drawn = copies.filter((copy) => /^(img|svg)$/.test(copy.tagName) || attribute(copy, 'aria-hidden') === 'true');
  if (drawn.length === 0 || drawn.length !== copies.length - 1) return undefined;
  return copies
    .flatMap((copy) => [copy, ...copy.childNodes.filter(isElement)])
    .find(({ tagName }) => tagName === 'math');
}

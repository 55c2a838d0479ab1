const PAGE = '(?:page[ds]?|pag|pg|pn|p|pagina|seite|side|sida|sivu|strona|strana|oldal|sayfa|halaman|trang)';
const PARAMETER = `(?:(?:[a-z]+[_-]?)?page|${PAGE})(?:[_-]?(?:no|nr|num|number|index))?`;
const ENDING = String.raw`(?=(?:\.\w{3,5})?(?:\?|$))`;
const pageParameter = new RegExp(`^${PARAMETER}$`, 'i');

/** Where addresses keep a page's number. A bare one, as in -2.html, may number an article instead. */
const numberings = [
  {
    style: 'explicit' as const,
    source: String.raw`[?&]${PARAMETER}=(\d\d?)(?=&|$)`,
  },
  { style: 'explicit' as const, source: String.raw`(?:[/_,.-]${PAGE}[/_,.-]?|/)(\d\d?)${ENDING}` },
  { style: 'bare' as const, source: String.raw`(?:[/?&_-]part[/=_-]?|[_,.-]|(?<=[a-z]))(\d\d?)${ENDING}` },
].map(({ style, source }) => ({ style, pattern: new RegExp(source, 'i') }));

interface Numbered {
  /** The parts of the address that all pages of its article share. */
  stem: string;
  number: number;
  style: 'unnumbered' | 'explicit' | 'bare';
}

function stemOf(address: string): string {
  return address.replace(/(\/index)?\.(s?html?|php|aspx?)\b/i, '').replace(/[/?&]+/g, '/');
}

/** Each way to take an address as the page of some number. */
function readingsOf(path: string, query: [string, string][]): Numbered[] {
  const address =
    path.replace(/\/$/, '') + (query.length > 0 ? `?${new URLSearchParams(query.sort()).toString()}` : '');
  const numbered = numberings.flatMap(({ pattern, style }) => {
    const digits = pattern.exec(address)?.[1];
    return digits ? { stem: stemOf(address.replace(pattern, '')), number: Number(digits), style } : [];
  });
  // The pages of a home page are lists.
  return [{ stem: stemOf(address), number: 1, style: 'unnumbered' as const }, ...numbered].filter(({ stem }) => stem);
}

/** Each way to take two addresses as pages of one article. */
export function asPagesOfOne(current: URL, linked: URL): { from: Numbered; to: Numbered }[] {
  if (linked.host !== current.host) return [];
  // Any other parameter that only the shared address has is a tracker.
  const kept = [...current.searchParams].filter(([name]) => pageParameter.test(name) || linked.searchParams.has(name));
  const targets = readingsOf(linked.pathname, [...linked.searchParams]);
  return readingsOf(current.pathname, kept).flatMap((from) =>
    targets.filter(({ stem }) => stem === from.stem).map((to) => ({ from, to })),
  );
}

import { attribute, textOf, type Element, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';
import { baseOf, elementsNamed, hasRel, isWithin } from './markup';

export interface NextPage {
  url: string;
  /** True when the number in the address could as well be that of the next article. */
  isDoubtful: boolean;
}

const PAGE = '(?:page[ds]?|pag|pg|pn|p|pagina|seite|side|sida|sivu|strona|strana|oldal|sayfa|halaman|trang)';
const ENDING = String.raw`(?=(?:\.\w{3,5})?(?:\?|$))`;
/** Where addresses keep a page's number, as in ?page=2, /page/2, -seite-2.html, /2, _2.html and story2.html. */
const numberings = [
  String.raw`[?&](?:(?:[a-z]+[_-]?)?page|${PAGE})(?:[_-]?(?:no|nr|num|number|index))?=(\d\d?)(?=&|$)`,
  String.raw`[/_,.-]${PAGE}[/_,.-]?(\d\d?)${ENDING}`,
  String.raw`(?:[/_,.-]|(?<=[a-z]))(\d\d?)${ENDING}`,
].map((pattern) => new RegExp(pattern, 'i'));

const saysNext =
  /\b(next|continue|weiter|nächste|suivante?|siguiente|próxima|seguinte|successiva|volgende|nästa|næste|neste|seuraava|następna|další|sonraki|selanjutnya)|следующ|далее|наступн|次|下一|다음|التالي|^[>›»→]+$/i;
const saysPage =
  /\b(page|seite|p[áa]gina|sida|side|sivu|strona|stra?ánk?a|strana|oldal|sayfa|halaman)\b|страниц|сторінк|ページ|[页頁]|페이지|صفحة/i;
const saysAnotherArticle = /\bnext[ _-](post|article|story|entry)\b|post-navigation/i;

/** The parts of an address that all pages of its article share. */
function stemOf(address: string): string {
  return address.replace(/(\/index)?\.(s?html?|php|aspx?)\b/i, '').replace(/[/?&]+/g, '/');
}

/** Each way to take an address as the page of some number. */
function numberedReadings(address: string): { stem: string; number: number }[] {
  return numberings.flatMap((numbering) => {
    const digits = numbering.exec(address)?.[1];
    return digits ? { stem: stemOf(address.replace(numbering, '')), number: Number(digits) } : [];
  });
}

/** How surely an address is that of the page after another: one more in a number, or a number where there was none. */
function stepBetween(current: URL, linked: URL): 'counts on' | 'starts counting' | undefined {
  if (linked.host !== current.host) return undefined;
  const written = ({ pathname }: URL, pairs: [string, string][]): string =>
    pathname.replace(/\/$/, '') + (pairs.length > 0 ? `?${new URLSearchParams(pairs.sort()).toString()}` : '');
  // A parameter that only the shared address has is a tracker.
  const kept = [...current.searchParams].filter(([name]) => linked.searchParams.has(name));
  const from = written(current, kept);
  const readings = numberedReadings(written(linked, [...linked.searchParams]));
  const isPage = (stem: string, number: number): boolean =>
    stem !== '' && readings.some((reading) => reading.stem === stem && reading.number === number);
  if (isPage(stemOf(from), 2)) return 'starts counting';
  return numberedReadings(from).some(({ stem, number }) => isPage(stem, number + 1)) ? 'counts on' : undefined;
}

function labelOf(link: Element): string {
  return (attribute(link, 'aria-label') || textOf(link).trim() || attribute(link, 'class') || '').slice(0, 200);
}

function isInPager(link: Element): boolean {
  const label = labelOf(link);
  return /^\W*\d\d?\W*$/.test(label) || (saysPage.test(label) && (saysNext.test(label) || /\d/.test(label)));
}

function leadsToAnotherArticle(link: Element): boolean {
  const isNamedSo = (element: Element): boolean => saysAnotherArticle.test(attribute(element, 'class') ?? '');
  return saysAnotherArticle.test(labelOf(link)) || (!isInPager(link) && isWithin(link, isNamedSo));
}

/** The article's next page. Sites mark the next article with the same words, so the addresses must agree too. */
export function findNextPage(page: Page, url: string): NextPage | undefined {
  const [current, base] = [new URL(url), baseOf(page, url)];
  const leads = elementsNamed(page, 'a', 'link').flatMap((link) => {
    const href = attribute(link, 'href') ?? '';
    const address = /(?<!\d)\d\d?(?:\.\w{3,5})?\/?(?:[?&#]|$)/.test(href) && resolveAddress(href, base);
    const step = address && stepBetween(current, new URL(address));
    return address && step ? { link, address, step } : [];
  });
  if (leads.some(({ link }) => leadsToAnotherArticle(link))) return undefined;

  const inPager = leads.find(({ link }) => isInPager(link));
  const lead = inPager ?? leads.find(({ link }) => hasRel(link, 'next') || saysNext.test(labelOf(link)));
  return lead && { url: lead.address, isDoubtful: inPager?.step !== 'starts counting' };
}

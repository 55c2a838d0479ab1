import { attribute, textOf, type Element, type Page } from '../../page/dom';
import { resolveAddress } from '../resolveAddress';
import { baseOf, elementsNamed, hasRel, isWithin } from './markup';
import { asPagesOfOne } from './pageNumbers';

export interface NextPage {
  url: string;
  /** True when the number in the address could as well be that of the next article. */
  isDoubtful: boolean;
}

type PageLink = ReturnType<typeof asPagesOfOne>[number] & { link: Element; address: string };

const endsInNumber = /(?<!\d)\d\d?(?:\.\w{3,5})?\/?(?:[?&#]|$)/;
const saysNext =
  /\b(next|continue|weiter|nächste|suivante?|siguiente|próxima|seguinte|successiva|volgende|nästa|næste|neste|seuraava|następna|další|sonraki|selanjutnya)|следующ|далее|наступн|次|下一|다음|التالي|^[>›»→]+$/i;
const saysPage =
  /\b(page|seite|p[áa]gina|sida|side|sivu|strona|stra?ánk?a|strana|oldal|sayfa|halaman)\b|страниц|сторінк|ページ|[页頁]|페이지|صفحة/i;
const saysAnotherArticle = /\bnext[ _-](post|article|story|entry)\b|post-navigation/i;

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

/** Sites mark the next article with the same words as the next page, so the addresses must agree first. */
function linksToOwnPages(page: Page, url: string): PageLink[] {
  const [current, base] = [new URL(url), baseOf(page, url)];
  return elementsNamed(page, 'a', 'link').flatMap((link) => {
    const href = attribute(link, 'href') ?? '';
    const address = (endsInNumber.test(href) || textOf(link).trim() === '1') && resolveAddress(href, base);
    return address ? asPagesOfOne(current, new URL(address)).map((pages) => ({ link, address, ...pages })) : [];
  });
}

export function findOtherPages(page: Page, url: string): { first?: string; next?: NextPage } {
  const links = linksToOwnPages(page, url);
  const first = links.find(({ link, from, to }) => from.number > 1 && to.style === 'unnumbered' && isInPager(link));
  const onward = links.filter(({ from, to }) => to.number === from.number + 1);
  if (onward.some(({ link }) => leadsToAnotherArticle(link))) return {};

  const inPager = onward.find(({ link }) => isInPager(link));
  const next = inPager ?? onward.find(({ link }) => hasRel(link, 'next') || saysNext.test(labelOf(link)));
  const isSure = next?.from.style === 'unnumbered' && (inPager ?? next?.to.style === 'explicit');
  return { first: first?.address, next: next && { url: next.address, isDoubtful: !isSure } };
}

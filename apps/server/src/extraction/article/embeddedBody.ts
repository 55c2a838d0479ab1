import { parsePage } from '../page/dom';
import { outlinePage } from '../page/outline';
import type { Passage } from '../page/passage';
import { isClutterLine } from './clutterLines';

/** Reads a schema.org `articleBody`, which sites fill with plain text, HTML or escaped HTML. */
export function readEmbeddedBody(articleBody: string, url: string): Passage[] {
  const source = articleBody.includes('&lt;/p&gt;')
    ? articleBody.replaceAll('&lt;', '<').replaceAll('&gt;', '>')
    : articleBody;
  const isMarkup = /<\/(p|div|a|b|i|em|strong)>|<br\b/i.test(source);
  const html = isMarkup ? source : source.replaceAll('<', '&lt;').replace(/[\r\n]+/g, '<p>');
  return outlinePage(parsePage(html), url).passages.filter(
    (passage) => passage.region.tag !== 'figcaption' && !isClutterLine(passage),
  );
}

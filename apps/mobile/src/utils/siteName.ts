import { siteOf, type Article } from '@earmark/contract';

export function siteNameOf({ siteName, url }: Article): string {
  return siteName ?? siteOf(url);
}

/** The web address that a link leads to, if it leads to one. */
export function resolveAddress(link: string | undefined, base: string): string | undefined {
  const url = link === undefined ? null : URL.parse(link, base);
  return url && /^https?:$/.test(url.protocol) ? url.href : undefined;
}

/** In decimal units, as phones show their own storage. */
export function formatSize(bytes: number): string {
  const megabytes = Math.ceil(bytes / 100_000) / 10;
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(2)} GB`;
}

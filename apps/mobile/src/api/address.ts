/** A web build that its own server hosts needs no setting. */
export function apiAddress(path: string): string {
  const base = process.env.EXPO_PUBLIC_API_URL || location.origin;
  return `${base.replace(/\/+$/, '')}${path}`;
}

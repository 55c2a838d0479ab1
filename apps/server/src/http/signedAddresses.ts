import { Refusal } from '@earmark/contract';
import { equalInConstantTime, keyedDigest } from '../platform/digests';
import type { Platform } from '../platform/platform';
import { HOUR_MS } from '../platform/time';

const LIFETIME_HOURS = 12;

function signUntil({ settings }: Platform, path: string, hour: number): string {
  return `${hour}-${keyedDigest(settings.SIGNING_SECRET, `address ${path} ${hour}`)}`;
}

/** Lets a player, which cannot send headers, read a path. It expires on the hour, so addresses stay cacheable. */
export function signPath(platform: Platform, path: string): string {
  return signUntil(platform, path, Math.ceil(platform.clock().getTime() / HOUR_MS) + LIFETIME_HOURS);
}

export function signedAddress(platform: Platform, path: string): string {
  return `${platform.settings.PUBLIC_URL}${path}?signature=${signPath(platform, path)}`;
}

export function checkSignature(platform: Platform, path: string, signature: string): void {
  const hour = Number.parseInt(signature, 10);
  const current = hour * HOUR_MS > platform.clock().getTime();
  if (!current || !equalInConstantTime(signature, signUntil(platform, path, hour)))
    throw new Refusal('INVALID_SIGNATURE');
}

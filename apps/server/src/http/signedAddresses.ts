import { Refusal } from '@earmark/contract';
import { equalInConstantTime, keyedDigest } from '../platform/digests';
import type { Services } from '../platform/services';
import { HOUR_MS } from '../platform/time';

const LIFETIME_HOURS = 12;

function signUntil({ settings }: Services, path: string, hour: number): string {
  return `${hour}-${keyedDigest(settings.SIGNING_SECRET, `address ${path} ${hour}`)}`;
}

/** Lets a player, which cannot send headers, read a path. It expires on the hour, so addresses stay cacheable. */
export function signPath(services: Services, path: string): string {
  return signUntil(services, path, Math.ceil(services.clock().getTime() / HOUR_MS) + LIFETIME_HOURS);
}

export function signedAddress(services: Services, path: string): string {
  return `${services.settings.PUBLIC_URL}${path}?signature=${signPath(services, path)}`;
}

export function checkSignature(services: Services, path: string, signature: string): void {
  const hour = Number.parseInt(signature, 10);
  const current = hour * HOUR_MS > services.clock().getTime();
  if (!current || !equalInConstantTime(signature, signUntil(services, path, hour)))
    throw new Refusal('INVALID_SIGNATURE');
}

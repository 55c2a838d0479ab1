import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function keyedDigest(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

export function equalInConstantTime(first: string, second: string): boolean {
  return timingSafeEqual(Buffer.from(digest(first)), Buffer.from(digest(second)));
}

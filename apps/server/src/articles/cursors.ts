import { z } from 'zod';
import type { UserRow } from '../platform/schema';

const CURSOR = /^(?:(\d{1,9})(?:\.(\d{1,9}))?(?:-(\d{1,9}))?)?$/;

export const cursorSchema = z.string().regex(CURSOR, 'must be the cursor of an earlier answer');

export interface Cursor {
  /** The device has every change up to this one. */
  revision: number;
  /** Set while a listing is under way, which goes on with the saves before this one. */
  savedBefore?: number;
}

/** Undefined for a revision of long ago. */
function markOf(user: UserRow, revision: number): string | undefined {
  return user.revisionMarks[user.revision - revision]?.toString();
}

export function writeCursor(user: UserRow, { revision, savedBefore }: Cursor): string {
  const mark = markOf(user, revision);
  return `${revision}${mark ? `.${mark}` : ''}${savedBefore === undefined ? '' : `-${savedBefore}`}`;
}

/** Undefined when its revision may have been lost, as when a backup was restored. */
export function readCursor(user: UserRow, text: string): Cursor | undefined {
  const [, digits, mark, savedBefore] = CURSOR.exec(text) ?? [];
  const revision = Number(digits);
  if (revision > user.revision || (mark && mark !== markOf(user, revision))) return undefined;
  return { revision, savedBefore: savedBefore ? Number(savedBefore) : undefined };
}

import { clampSpeed, type AccountPatch } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import type { AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import { users, type UserRow } from '../platform/schema';

export async function savePreferences({ tx, user }: AccountChange, changed: AccountPatch): Promise<UserRow> {
  const defaultSpeed = clampSpeed(changed.defaultSpeed ?? user.defaultSpeed);
  return firstOrNotFound(
    await tx
      .update(users)
      .set({ ...changed, defaultSpeed })
      .where(eq(users.id, user.id))
      .returning(),
  );
}

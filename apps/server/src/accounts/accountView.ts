import type { Account } from '@earmark/contract';
import type { UserRow } from '../platform/schema';

export function toAccount({
  id,
  email,
  createdAt,
  theme,
  defaultSpeed,
  autoDownloadWifi,
  voiceGender,
}: UserRow): Account {
  return { id, email, createdAt: createdAt.toISOString(), theme, defaultSpeed, autoDownloadWifi, voiceGender };
}

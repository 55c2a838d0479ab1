import { Refusal, type VoiceDetails } from '@earmark/contract';
import { eq, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../platform/database/database';
import { voices } from '../platform/schema';

export async function publishVoices(db: Database, offered: VoiceDetails[]): Promise<void> {
  const rows = offered.map((details, rank) => ({ id: details.id, language: details.language, rank, details }));
  const ids = rows.map(({ id }) => id);
  await db.delete(voices).where(notInArray(voices.id, ids));
  await db
    .insert(voices)
    .values(rows)
    .onConflictDoUpdate({ target: voices.id, set: { rank: sql`excluded.rank`, details: sql`excluded.details` } });
}

export async function offeredVoices(db: Database, language?: string): Promise<VoiceDetails[]> {
  const rows = await db
    .select({ details: voices.details })
    .from(voices)
    .where(language === undefined ? undefined : eq(voices.language, language))
    .orderBy(voices.rank);
  return rows.map(({ details }) => details);
}

export async function offeredVoice(db: Database, voiceId: string): Promise<VoiceDetails> {
  const [row] = await db.select({ details: voices.details }).from(voices).where(eq(voices.id, voiceId));
  if (!row) throw new Refusal('VOICE_UNAVAILABLE');
  return row.details;
}

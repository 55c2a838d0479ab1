import { Refusal, type TierLimits, type VoiceDetails } from '@earmark/contract';
import { eq } from 'drizzle-orm';
import { loadPlan } from '../billing/plan';
import type { AccountChange } from '../platform/accountChange';
import { firstOrNotFound } from '../platform/database/database';
import { users, type UserRow } from '../platform/schema';
import { offeredVoice, offeredVoices } from './offeredVoices';

export function isLocked(voice: VoiceDetails, limits: TierLimits): boolean {
  return voice.premium && !limits.premiumVoices;
}

/** The account's choice for a language; when that is locked, withdrawn or unmade, the standard voice of its gender. */
export function defaultVoice(
  offered: VoiceDetails[],
  language: string,
  user: UserRow,
  limits: TierLimits,
): VoiceDetails | undefined {
  const open = offered.filter((voice) => voice.language === language && !isLocked(voice, limits));
  const choice = user.voiceChoices[language];
  const gender = choice?.gender ?? user.voiceGender;
  return open.find(({ id }) => id === choice?.id) ?? open.find((voice) => !voice.premium && voice.gender === gender);
}

export async function defaultVoiceId({ tx, user, now }: AccountChange, language: string): Promise<string> {
  const { limits } = await loadPlan(tx, user.id, now);
  const voice = defaultVoice(await offeredVoices(tx, language), language, user, limits);
  if (!voice) throw new Refusal('VOICE_UNAVAILABLE');
  return voice.id;
}

export async function unlockedVoice({ tx, user, now }: AccountChange, voiceId: string): Promise<VoiceDetails> {
  const voice = await offeredVoice(tx, voiceId);
  const { limits } = await loadPlan(tx, user.id, now);
  if (isLocked(voice, limits)) throw new Refusal('VOICE_LOCKED');
  return voice;
}

/** Makes the voice its language's default. No other language changes. */
export async function chooseVoice(change: AccountChange, voiceId: string): Promise<UserRow> {
  const { tx, user } = change;
  const { id, gender, language } = await unlockedVoice(change, voiceId);
  const voiceChoices = { ...user.voiceChoices, [language]: { id, gender } };
  return firstOrNotFound(await tx.update(users).set({ voiceChoices }).where(eq(users.id, user.id)).returning());
}

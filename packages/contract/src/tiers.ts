import { z } from 'zod';

export const paidTiers = ['premium', 'plus', 'unlimited'] as const;
export const paidTierSchema = z.enum(paidTiers);
export const tierSchema = z.enum(['free', ...paidTiers]);

export type PaidTier = z.infer<typeof paidTierSchema>;
export type Tier = z.infer<typeof tierSchema>;

/** A null limit means unlimited. */
export const tierLimitsSchema = z.object({
  monthlyMinutes: z.int().nullable(),
  playlistLimit: z.int().nullable(),
  premiumVoices: z.boolean(),
  ads: z.boolean(),
});
export type TierLimits = z.infer<typeof tierLimitsSchema>;

export const tierLimits: Record<Tier, TierLimits> = {
  free: { monthlyMinutes: 30, playlistLimit: 20, premiumVoices: false, ads: true },
  premium: { monthlyMinutes: 300, playlistLimit: null, premiumVoices: true, ads: false },
  plus: { monthlyMinutes: 900, playlistLimit: null, premiumVoices: true, ads: false },
  unlimited: { monthlyMinutes: null, playlistLimit: null, premiumVoices: true, ads: false },
};

export const tierNames: Record<Tier, string> = {
  free: 'Free',
  premium: 'Premium',
  plus: 'Plus',
  unlimited: 'Unlimited',
};

export const TRIAL_DAYS = 3;
export const WORDS_PER_MINUTE = 160;

export function estimateMinutes(wordCount: number): number {
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

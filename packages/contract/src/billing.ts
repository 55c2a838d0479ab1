import { z } from 'zod';
import { paidTierSchema, tierLimitsSchema, tierSchema } from './tiers';

export const entitlementStatusSchema = z.enum(['none', 'trialing', 'active', 'past_due', 'cancelled']);
export type EntitlementStatus = z.infer<typeof entitlementStatusSchema>;

export const entitlementSchema = tierLimitsSchema.extend({
  userId: z.uuid(),
  tier: tierSchema,
  status: entitlementStatusSchema,
  trialEndsAt: z.iso.datetime().nullable(),
  periodEnd: z.iso.datetime().nullable(),
  trialAvailable: z.boolean().describe('False once the account has had its one trial'),
  checkoutAvailable: z.boolean().describe('False when the server has no checkout provider'),
  payment: z
    .enum(['pending', 'failed'])
    .nullable()
    .describe('Set while a subscription awaits a payment that is due, even once the tier has turned free'),
  prices: z
    .partialRecord(paidTierSchema, z.string().optional())
    .describe("Each tier's monthly price, as it is to be shown"),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Such an account changes its plan on the manage page, since checkout would start a second subscription. */
export function hasSubscription({ tier, payment }: Pick<Entitlement, 'tier' | 'payment'>): boolean {
  return tier !== 'free' || payment !== null;
}

export const usageSchema = z.object({
  userId: z.uuid(),
  periodStart: z.iso.date(),
  secondsSynthesized: z.int().describe('Includes the estimate of audio still being made'),
  resetsAt: z.iso.datetime(),
});
export type Usage = z.infer<typeof usageSchema>;

export const manageRequestSchema = z.object({
  returnUrl: z.string().max(2048).describe("Where the provider sends the browser afterwards: the app's own address"),
});
export const checkoutRequestSchema = manageRequestSchema.extend({ tier: paidTierSchema });
export const providerPageSchema = z.object({ url: z.string() });

const providerTimeSchema = z.iso.datetime({ offset: true });

/** The whole state of a subscription at one moment, so that events may arrive in any order. */
export const subscriptionEventSchema = z.object({
  id: z.string().min(1).max(200),
  occurredAt: providerTimeSchema,
  userId: z.uuid(),
  tier: paidTierSchema,
  status: entitlementStatusSchema.exclude(['none']),
  periodStart: providerTimeSchema,
  periodEnd: providerTimeSchema.describe('The end of the trial, or of the last period that was paid for'),
  trialEndsAt: providerTimeSchema.nullable(),
});
export type SubscriptionEvent = z.infer<typeof subscriptionEventSchema>;

/** What the server tells the provider's pages, inside a signed `token` parameter. */
export const providerTicketSchema = z.object({
  userId: z.uuid(),
  returnUrl: z.string(),
  tier: paidTierSchema.optional(),
  trialDays: z.int().optional(),
});
export type ProviderTicket = z.infer<typeof providerTicketSchema>;

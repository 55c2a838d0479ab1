import {
  providerTicketSchema,
  Refusal,
  subscriptionEventSchema,
  type ProviderTicket,
  type SubscriptionEvent,
} from '@earmark/contract';
import { jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

/** Keyed by audience: listeners see their own tickets, and must not be able to hand one back as an event. */
interface Messages {
  'earmark-provider': ProviderTicket;
  'earmark-cancellation': Pick<ProviderTicket, 'userId'>;
  'earmark-server': SubscriptionEvent;
}

const schemas: { [Audience in keyof Messages]: z.ZodType<Messages[Audience]> } = {
  'earmark-provider': providerTicketSchema,
  'earmark-cancellation': providerTicketSchema.pick({ userId: true }),
  'earmark-server': subscriptionEventSchema,
};

export function signProviderMessage<Audience extends keyof Messages>(
  secret: string,
  audience: Audience,
  message: Messages[Audience],
): Promise<string> {
  return new SignJWT(message)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(audience)
    .setExpirationTime('1h')
    .sign(Buffer.from(secret));
}

export async function readProviderMessage<Audience extends keyof Messages>(
  secret: string,
  audience: Audience,
  token: string,
): Promise<Messages[Audience]> {
  const { payload } = await jwtVerify(token, Buffer.from(secret), { audience, algorithms: ['HS256'] }).catch(
    (cause: unknown) => {
      throw new Refusal('INVALID_SIGNATURE', { cause });
    },
  );
  const parsed = schemas[audience].safeParse(payload);
  if (!parsed.success) throw new Refusal('INVALID_REQUEST', { message: z.prettifyError(parsed.error) });
  return parsed.data;
}

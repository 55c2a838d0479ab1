import type { Settings } from '../platform/settings';
import { signProviderMessage } from './providerMessages';

const ANSWER_WITHIN_MS = 30_000;

/** Rejects until the provider confirms. A 200 does not count, since that may be just its manage page. */
export async function cancelSubscription(settings: Settings, userId: string, signal: AbortSignal): Promise<void> {
  if (!settings.MANAGE_URL || !settings.BILLING_SECRET) return;
  const url = new URL(settings.MANAGE_URL);
  url.searchParams.set('token', await signProviderMessage(settings.BILLING_SECRET, 'earmark-cancellation', { userId }));
  const { status, body } = await fetch(url, {
    method: 'DELETE',
    signal: AbortSignal.any([signal, AbortSignal.timeout(ANSWER_WITHIN_MS)]),
  });
  await body?.cancel();
  if (status !== 204) throw new Error(`The checkout provider answered a cancellation with ${status}, not 204`);
}

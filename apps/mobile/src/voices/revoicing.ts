import { MOST_REVOICED, type Language, type Revoicing } from '@earmark/contract';
import { api } from '../api';
import { isFinished, noRevoicingOffer, showToast, usePlaylistStore, useRevoicingStore } from '../stores';
import { counted } from '../utils/counted';

/** Asks what it would cost for the default voices of these languages to read the unheard articles, and offers that. */
export async function offerRevoicing(languages: Language[]): Promise<void> {
  useRevoicingStore.setState(noRevoicingOffer);
  const unheard = usePlaylistStore
    .getState()
    .all.filter(({ id, language, audio }) => audio && languages.some((one) => one === language) && !isFinished(id));
  if (unheard.length === 0) return;

  const quote = await api.quoteRevoicing(unheard.slice(0, MOST_REVOICED).map(({ id }) => id));
  if (quote.orders.length > 0) useRevoicingStore.setState({ quote, open: true });
  else if (quote.unaffordable > 0)
    showToast(`Too few minutes are left to re-voice ${counted(quote.unaffordable, 'unheard article')}`);
}

export function closeRevoicingOffer(): void {
  useRevoicingStore.setState({ open: false });
}

export async function revoice({ orders }: Revoicing): Promise<void> {
  await api.revoice({ orders });
  closeRevoicingOffer();
  showToast(`Re-voicing ${counted(orders.length, 'article')}`);
}

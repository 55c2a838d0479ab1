import type { RevoicingQuote } from '@earmark/contract';
import { useEffect, type ReactNode } from 'react';
import { refreshSubscription } from '../../billing/subscription';
import { useMinutesLeft } from '../../hooks/useMinutesLeft';
import { useSaving } from '../../hooks/useSaving';
import { syncPlaylist } from '../../playlist/playlistSync';
import { noRevoicingOffer, useRevoicingStore, useVoicesStore } from '../../stores';
import { counted } from '../../utils/counted';
import { closeRevoicingOffer, revoice } from '../../voices/revoicing';
import { describeCost } from '../../voices/voiceWords';
import { Dialog } from '../Dialog';

async function accept(quote: RevoicingQuote): Promise<void> {
  await revoice(quote);
  await Promise.all([syncPlaylist(), refreshSubscription()]);
}

function OfferDialog({ quote, open }: { quote: RevoicingQuote; open: boolean }): ReactNode {
  const { orders, minutes, unaffordable } = quote;
  const [accepting, onAccept] = useSaving(accept);
  const minutesLeft = useMinutesLeft();
  const name = useVoicesStore(
    ({ voices }) => voices.find(({ id }) => orders.every(({ voiceId }) => voiceId === id))?.name,
  );
  const sentences = [
    describeCost(`Switching to ${name ?? 'your new voices'}`, minutes, Math.max(minutes, minutesLeft)),
    unaffordable > 0 && `Your minutes don't cover ${unaffordable} more.`,
  ];
  return (
    <Dialog
      visible={open}
      onClose={closeRevoicingOffer}
      icon="waveform"
      title={`Re-voice ${counted(orders.length, 'unheard article')}?`}
      message={sentences.filter(Boolean).join(' ')}
      actions={[
        { label: 'Re-voice', busy: Boolean(accepting), onPress: () => onAccept(quote) },
        { label: 'No thanks', variant: 'plain', onPress: closeRevoicingOffer },
      ]}
    />
  );
}

/** Comes once after a default voice has changed, when the sheet that changed it has closed. */
export function RevoicingOffer(): ReactNode {
  const { quote, open } = useRevoicingStore();
  useEffect(() => () => useRevoicingStore.setState(noRevoicingOffer), []);
  return quote && <OfferDialog quote={quote} open={open} />;
}

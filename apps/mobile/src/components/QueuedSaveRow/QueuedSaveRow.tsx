import { siteOf } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTransition, type ReactNode } from 'react';
import { View } from 'react-native';
import { openOriginal } from '../../playlist/articleLinks';
import { unqueueSave } from '../../playlist/saveQueue';
import { retryQueuedSave } from '../../playlist/saving';
import { useOffline, type QueuedSave, type SaveRefusal } from '../../stores';
import type { Navigation } from '../../types/routes';
import { waitingCanHelp } from '../../utils/remedies';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { RowFailure } from '../RowFailure';
import { RowFrame } from '../RowFrame';
import { RowSummary } from '../RowSummary';

function outlookAfter({ code }: SaveRefusal): string | undefined {
  if (code === 'PLAYLIST_FULL') return "It's saved as soon as there is room.";
  return waitingCanHelp(code) ? 'Earmark keeps trying.' : undefined;
}

function WhyNotSaved({ url, refusal }: { url: string; refusal: SaveRefusal }): ReactNode {
  const navigation = useNavigation<Navigation>();
  const [busy, startRetry] = useTransition();
  const remedies = [
    refusal.code === 'PLAYLIST_FULL'
      ? { label: 'Upgrade', onPress: () => navigation.navigate('Paywall') }
      : { label: 'Retry', busy, onPress: () => startRetry(() => retryQueuedSave(url)) },
    { label: 'Open original', onPress: () => void openOriginal(url) },
  ];
  return <RowFailure message={refusal.message} advice={outlookAfter(refusal)} remedies={remedies} />;
}

export function QueuedSaveRow({ save: { url, refusal } }: { save: QueuedSave }): ReactNode {
  const offline = useOffline();
  const discard = (): void => unqueueSave(url);

  return (
    <RowFrame
      corner={<IconButton icon="close" iconSize={22} color="inkFaint" label="Don't save" onPress={discard} />}
      failure={refusal && <WhyNotSaved url={url} refusal={refusal} />}
    >
      <View accessible>
        <RowSummary site={siteOf(url)} title={url} muted>
          {refusal ? (
            <Badge label={outlookAfter(refusal) ? 'Waiting' : 'Not saved'} tone="caution" />
          ) : (
            <Badge label={offline ? 'Saves when online' : 'Saving'} tone="caution" icon="timer" busy={!offline} />
          )}
        </RowSummary>
      </View>
    </RowFrame>
  );
}

import { siteOf } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { unqueueSave } from '../../playlist/saveQueue';
import { retryQueuedSave } from '../../playlist/saving';
import { useOffline, type QueuedSave } from '../../stores';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { RowFailure } from '../RowFailure';
import { RowFrame } from '../RowFrame';
import { RowSummary } from '../RowSummary';

export function QueuedSaveRow({ save: { url, refusal } }: { save: QueuedSave }): ReactNode {
  const offline = useOffline();
  const site = siteOf(url);
  const discard = (): void => unqueueSave(url);

  return (
    <RowFrame
      corner={<IconButton icon="close" iconSize={22} color="inkFaint" label="Don't save" onPress={discard} />}
      failure={refusal && <RowFailure {...refusal} onRetry={() => retryQueuedSave(url)} onDelete={discard} />}
    >
      <View accessible>
        <RowSummary site={site} title={url} muted>
          {refusal ? (
            <Badge label="Not saved" tone="critical" />
          ) : (
            <Badge label={offline ? 'Saves when online' : 'Saving'} tone="caution" icon="timer" busy={!offline} />
          )}
        </RowSummary>
      </View>
    </RowFrame>
  );
}

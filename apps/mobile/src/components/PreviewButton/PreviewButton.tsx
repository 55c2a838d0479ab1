import type { Voice } from '@earmark/contract';
import type { ReactNode } from 'react';
import { startPreview, stopPreview } from '../../playback/previews';
import { usePreviewStore } from '../../stores';
import { IconButton } from '../IconButton';

export function PreviewButton({ voice }: { voice: Voice }): ReactNode {
  const active = usePreviewStore(({ voiceId }) => voiceId === voice.id);
  const loading = usePreviewStore(({ started }) => active && !started);
  return (
    <IconButton
      icon={active ? 'stop' : 'play'}
      iconSize={20}
      color="accent"
      label={active ? `Stop the sample of ${voice.name}` : `Hear ${voice.name}`}
      busy={loading}
      onPress={active ? stopPreview : () => startPreview(voice)}
    />
  );
}

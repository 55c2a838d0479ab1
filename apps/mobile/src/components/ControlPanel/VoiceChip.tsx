import { toLanguage, type Article } from '@earmark/contract';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportUnexpected } from '../../api';
import { openVoiceSheet, useOffline, usePlaybackStore, useVoicesStore } from '../../stores';
import { loadVoices } from '../../voices/voiceChoice';
import { Chip } from '../Chip';
import { useStyles } from './ControlPanel.styles';

export function VoiceChip({ article, withIcon }: { article: Article; withIcon: boolean }): ReactNode {
  const styles = useStyles();
  const offline = useOffline();
  const voiceId = usePlaybackStore((playback) => playback.voiceId ?? article.audio?.voiceId);
  const name = useVoicesStore(({ voices }) => voices.find(({ id }) => id === voiceId)?.name);

  useEffect(() => {
    if (voiceId && !name && !offline) loadVoices().catch(reportUnexpected);
  }, [voiceId, name, offline]);

  return (
    <View style={styles.shrinking}>
      <Chip
        icon={withIcon ? 'waveform' : undefined}
        label={name ?? 'Voice'}
        accessibilityLabel={name ? `Voice, ${name}` : 'Voice'}
        disabled={!toLanguage(article.language)}
        onPress={() => openVoiceSheet(article.id)}
      />
    </View>
  );
}

import { toLanguage, type Article } from '@earmark/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { reportUnexpected } from '../../api';
import { useOffline, usePlaybackStore, useVoicesStore } from '../../stores';
import { loadVoices } from '../../voices/voiceChoice';
import { ArticleVoiceSheet } from '../ArticleVoiceSheet';
import { Chip } from '../Chip';
import { useStyles } from './ControlPanel.styles';

export function VoiceChip({ article, withIcon }: { article: Article; withIcon: boolean }): ReactNode {
  const styles = useStyles();
  const language = toLanguage(article.language);
  const offline = useOffline();
  const voiceId = usePlaybackStore((playback) => playback.voiceId ?? article.audio?.voiceId);
  const name = useVoicesStore(({ voices }) => voices.find(({ id }) => id === voiceId)?.name);
  const [choosing, setChoosing] = useState(false);

  useEffect(() => {
    if (voiceId && !name && !offline) loadVoices().catch(reportUnexpected);
  }, [voiceId, name, offline]);

  return (
    <View style={styles.shrinking}>
      <Chip
        icon={withIcon ? 'waveform' : undefined}
        label={name ?? 'Voice'}
        accessibilityLabel={name ? `Voice, ${name}` : 'Voice'}
        disabled={!language}
        onPress={() => setChoosing(true)}
      />
      {language && (
        <ArticleVoiceSheet
          visible={choosing}
          article={article}
          language={language}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlaybackNotice } from '../../hooks/usePlaybackNotice';
import { play, playWithoutWaiting } from '../../playback/listening';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useStyles } from './PlaybackBanner.styles';

const remedies = {
  retry: { label: 'Retry', onPress: play },
  playNow: { label: 'Play now', onPress: playWithoutWaiting },
};

export function PlaybackBanner({ article }: { article: Article }): ReactNode {
  const styles = useStyles();
  const notice = usePlaybackNotice(article);
  if (!notice) return null;
  const failed = notice.remedy === 'retry';
  return (
    <View style={[styles.note, failed && styles.failed]}>
      <AppText variant="supporting" color={failed ? 'critical' : 'caution'} aria-live="polite" style={styles.message}>
        {notice.message}
      </AppText>
      {notice.remedy && <Button variant="outlined" size="small" {...remedies[notice.remedy]} />}
    </View>
  );
}

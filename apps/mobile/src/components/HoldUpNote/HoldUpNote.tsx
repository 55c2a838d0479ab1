import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHoldUp } from '../../hooks/useHoldUp';
import { play, playWithoutWaiting } from '../../playback/listening';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useStyles } from './HoldUpNote.styles';

const remedies = {
  retry: { label: 'Retry', onPress: play },
  playNow: { label: 'Play now', onPress: playWithoutWaiting },
};

export function HoldUpNote({ article }: { article: Article }): ReactNode {
  const styles = useStyles();
  const holdUp = useHoldUp(article);
  if (!holdUp) return null;
  const failed = holdUp.remedy === 'retry';
  return (
    <View style={[styles.note, failed && styles.failed]}>
      <AppText variant="supporting" color={failed ? 'critical' : 'caution'} aria-live="polite" style={styles.message}>
        {holdUp.message}
      </AppText>
      {holdUp.remedy && <Button variant="outlined" size="small" {...remedies[holdUp.remedy]} />}
    </View>
  );
}

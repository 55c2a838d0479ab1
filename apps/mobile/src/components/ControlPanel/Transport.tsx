import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNeighbours } from '../../hooks/useNeighbours';
import { goToNext, goToPrevious, skipBy } from '../../playback/listening';
import { SKIP_SEC } from '../../sound/soundPlayer';
import { usePlaybackStore } from '../../stores';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { useStyles } from './ControlPanel.styles';

export function Transport(): ReactNode {
  const styles = useStyles();
  const { next, previous } = useNeighbours();
  const silent = usePlaybackStore(({ lengthSec }) => lengthSec === 0);
  const skip = { size: 56, iconSize: 32, disabled: silent };
  return (
    <View style={styles.transport}>
      <IconButton icon="previous" label="Previous article" disabled={!previous} onPress={goToPrevious} />
      <IconButton {...skip} icon="back15" label={`Back ${SKIP_SEC} seconds`} onPress={() => skipBy(-SKIP_SEC)} />
      <PlayButton size={64} />
      <IconButton {...skip} icon="forward15" label={`Forward ${SKIP_SEC} seconds`} onPress={() => skipBy(SKIP_SEC)} />
      <IconButton icon="next" label="Next article" disabled={!next} onPress={goToNext} />
    </View>
  );
}

import { formatSpeed, type Article } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../../hooks/useToastClearance';
import { skipBy } from '../../playback/listening';
import { SKIP_SEC } from '../../playback/soundPlayer';
import { usePlaybackStore, usePreferencesStore } from '../../stores';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { Scrubber } from '../Scrubber';
import { SpeedSheet } from '../SpeedSheet';
import { useStyles } from './ControlPanel.styles';
import { SleepChip } from './SleepChip';
import { VoiceChip } from './VoiceChip';

interface ControlPanelProps {
  article: Article;
  textShown: boolean;
  onToggleText: () => void;
}

const NARROWEST_WITH_ICONS = 370;
const NARROWEST_IN_ONE_ROW = 320;

export function ControlPanel({ article, textShown, onToggleText }: ControlPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  const silent = usePlaybackStore(({ audio }) => audio === null);
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  const [height, setHeight] = useState(0);
  useToastClearance(height - insets.bottom);
  const room = width / fontScale;
  const roomy = room >= NARROWEST_WITH_ICONS;
  const skip = { size: 56, iconSize: 32, disabled: silent };

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <Scrubber />
      <View style={styles.playButtons}>
        <IconButton {...skip} icon="back15" label={`Back ${SKIP_SEC} seconds`} onPress={() => skipBy(-SKIP_SEC)} />
        <PlayButton size={56} />
        <IconButton {...skip} icon="forward15" label={`Forward ${SKIP_SEC} seconds`} onPress={() => skipBy(SKIP_SEC)} />
      </View>
      <View style={[styles.chips, room < NARROWEST_IN_ONE_ROW && styles.wrapping]}>
        <VoiceChip article={article} withIcon={roomy} />
        <Chip
          label={formatSpeed(speed)}
          accessibilityLabel={`Speed, ${formatSpeed(speed)}`}
          onPress={() => setChoosingSpeed(true)}
        />
        <Chip role="switch" label="Read text" selected={textShown} onPress={onToggleText} />
        <SleepChip withIcon={roomy} />
      </View>
      <SpeedSheet visible={choosingSpeed} onClose={() => setChoosingSpeed(false)} />
    </View>
  );
}

import { formatSpeed, type Article } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRoom } from '../../hooks/useRoom';
import { useToastClearance } from '../../hooks/useToastClearance';
import { usePreferencesStore } from '../../stores';
import { spacing } from '../../theme';
import { Chip } from '../Chip';
import { Scrubber } from '../Scrubber';
import { SpeedSheet } from '../SpeedSheet';
import { useStyles } from './ControlPanel.styles';
import { SleepChip } from './SleepChip';
import { Transport } from './Transport';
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
  const room = useRoom().width;
  const speed = usePreferencesStore(({ defaultSpeed }) => defaultSpeed);
  const [choosingSpeed, setChoosingSpeed] = useState(false);
  const [height, setHeight] = useState(0);
  useToastClearance(height - insets.bottom);
  const roomy = room >= NARROWEST_WITH_ICONS;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <Scrubber key={article.id} />
      <Transport />
      <View style={[styles.chips, room < NARROWEST_IN_ONE_ROW && styles.wrapping]}>
        <VoiceChip article={article} withIcon={roomy} />
        <Chip
          label={formatSpeed(speed)}
          dense={!roomy}
          accessibilityLabel={`Speed, ${formatSpeed(speed)}`}
          onPress={() => setChoosingSpeed(true)}
        />
        <Chip role="switch" label="Read text" dense={!roomy} selected={textShown} onPress={onToggleText} />
        <SleepChip withIcon={roomy} />
      </View>
      <SpeedSheet visible={choosingSpeed} onClose={() => setChoosingSpeed(false)} />
    </View>
  );
}

import type { Voice } from '@earmark/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { voiceTraits } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PreviewButton } from '../PreviewButton';
import { Spinner } from '../Spinner';
import { useStyles } from './VoiceList.styles';

interface VoiceRowProps {
  voice: Voice;
  selected: boolean;
  busy: boolean;
  /** Its audio exists, so choosing it costs nothing. */
  free: boolean;
  onPress: () => void;
}

export function VoiceRow({ voice, selected, busy, free, onPress }: VoiceRowProps): ReactNode {
  const styles = useStyles();
  const traits = voiceTraits(voice);
  const remark = free && !selected ? 'Uses no minutes' : undefined;
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Pressable
        role="radio"
        aria-checked={selected}
        aria-busy={busy}
        aria-label={[voice.name, ...traits, remark, voice.locked && 'Needs a subscription'].filter(Boolean).join(', ')}
        onPress={onPress}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        <View style={[styles.tile, selected && styles.selectedTile]}>
          <Icon name="waveform" color={selected ? 'inkInverse' : 'inkSoft'} />
        </View>
        <View style={styles.words}>
          <AppText variant="rowTitle">{voice.name}</AppText>
          <AppText variant="supporting" color="inkSoft">
            {traits.join(' · ')}
          </AppText>
          {remark && (
            <AppText variant="caption" color="positive">
              {remark}
            </AppText>
          )}
        </View>
        {busy ? <Spinner /> : selected && <Icon name="tick" size={20} color="accent" />}
        {voice.locked && <Icon name="padlock" size={20} color="inkFaint" />}
      </Pressable>
      <PreviewButton voice={voice} />
    </View>
  );
}

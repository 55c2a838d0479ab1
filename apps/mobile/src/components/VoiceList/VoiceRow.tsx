import type { Voice } from '@earmark/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { voiceTraits } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PreviewButton } from '../PreviewButton';
import { Spinner } from '../Spinner';
import { useStyles } from './VoiceList.styles';
import { VoiceTile } from './VoiceTile';

interface VoiceRowProps {
  voice: Voice;
  /** A voice is proposed, then applied, and only then current. */
  standing?: 'proposed' | 'applying' | 'current';
  costless: boolean;
  underAccent: boolean;
  withTile: boolean;
  onPress: () => void;
}

export function VoiceRow({ voice, standing, costless, underAccent, withTile, onPress }: VoiceRowProps): ReactNode {
  const styles = useStyles();
  const current = standing === 'current';
  const remark = costless && !current && !voice.locked ? 'Uses no minutes' : undefined;
  const label = [voice.name, ...voiceTraits(voice), remark, voice.locked && 'Needs a subscription'];
  return (
    <View style={[styles.row, standing && (current ? styles.current : styles.proposed)]}>
      <Pressable
        role="radio"
        aria-checked={current}
        aria-busy={standing === 'applying'}
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
      >
        {withTile && <VoiceTile name={voice.name} />}
        <View style={styles.words}>
          <AppText variant="rowTitle">{voice.name}</AppText>
          <AppText variant="supporting" color="inkSoft">
            {voiceTraits(voice, underAccent).join(' · ')}
          </AppText>
          {remark && (
            <AppText variant="caption" color="positive">
              {remark}
            </AppText>
          )}
        </View>
        {standing === 'applying' && <Spinner />}
        {current && <Icon name="tick" size={20} color="accent" />}
        {voice.locked && <Icon name="padlock" size={20} color="inkFaint" />}
      </Pressable>
      <PreviewButton voice={voice} />
    </View>
  );
}

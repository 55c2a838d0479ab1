import { genderSchema, type Gender, type Language, type Voice } from '@earmark/contract';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useVoices } from '../../hooks/useVoices';
import { stopPreview } from '../../playback/previews';
import { genderNames } from '../../voices/voiceWords';
import { Awaiting } from '../Awaiting';
import { Chip } from '../Chip';
import { useStyles } from './VoiceList.styles';
import { VoiceRow } from './VoiceRow';

interface VoiceListProps {
  language: Language;
  /** The language's default voice, unless given. */
  selectedId?: string;
  /** Whether the selected voice is being applied. */
  busy: boolean;
  /** Voices whose audio exists. They cost nothing, and stay open after a subscription ends. */
  freeIds?: string[];
  onChoose: (voice: Voice) => void;
  onLocked: () => void;
}

export function VoiceList({ language, selectedId, busy, freeIds = [], onChoose, onLocked }: VoiceListProps): ReactNode {
  const styles = useStyles();
  const { voices, loading } = useVoices(language);
  const [gender, setGender] = useState<Gender>();
  useEffect(() => stopPreview, []);

  function renderItem({ item }: { item: Voice }): ReactElement {
    const selected = selectedId ? item.id === selectedId : item.chosen;
    const free = freeIds.includes(item.id);
    const voice = { ...item, locked: item.locked && !free && !selected };
    const onPress = voice.locked ? onLocked : () => busy || onChoose(voice);
    return <VoiceRow voice={voice} selected={selected} busy={busy && selected} free={free} onPress={onPress} />;
  }

  if (voices.length === 0) return <Awaiting subject="the voices" {...loading} />;

  return (
    <>
      <View role="tablist" style={styles.filters}>
        {[undefined, ...genderSchema.options].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="tab"
            label={option ? genderNames[option] : 'All'}
            selected={option === gender}
            onPress={() => setGender(option)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Voices" style={styles.list}>
        <FlashList
          key={gender}
          data={voices.filter((voice) => !gender || voice.gender === gender)}
          renderItem={renderItem}
          keyExtractor={({ id }) => id}
        />
      </View>
    </>
  );
}

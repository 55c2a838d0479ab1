import { fluencyOf, genderSchema, type Gender, type Voice } from '@earmark/contract';
import { FlashList } from '@shopify/flash-list';
import { Fragment, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { stopPreview } from '../../playback/previews';
import { explainFluency, genderNames } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { AccentHeading } from './AccentHeading';
import { useVoiceLines, type VoiceLine } from './useVoiceLines';
import { useStyles } from './VoiceList.styles';
import { VoiceRow } from './VoiceRow';

interface VoiceListProps {
  /** Of one language. */
  voices: Voice[];
  currentId?: string;
  proposedId?: string;
  /** Whether the proposed voice is being applied. */
  busy: boolean;
  isCostless?: (voice: Voice) => boolean;
  onChoose: (voice: Voice) => void;
  onLocked: () => void;
}

const NARROWEST_WITH_TILES = 300;
/** A list this short is drawn whole, so that its frame can end where it does. */
const MOST_DRAWN_WHOLE = 8;

const keyOf = (line: VoiceLine): string => ('accent' in line ? line.accent : line.voice.id);

export function VoiceList({
  voices,
  currentId,
  proposedId,
  busy,
  isCostless,
  onChoose,
  onLocked,
}: VoiceListProps): ReactNode {
  const styles = useStyles();
  const narrow = useRoom().width < NARROWEST_WITH_TILES;
  const short = voices.length <= MOST_DRAWN_WHOLE;
  const [gender, setGender] = useState<Gender>();
  const lines = useVoiceLines(voices, currentId, gender);
  const explanations = new Set(voices.flatMap(({ id, language }) => explainFluency(fluencyOf(id), language) ?? []));
  useEffect(() => stopPreview, []);

  function renderItem({ item }: { item: VoiceLine }): ReactElement {
    if ('accent' in item) return <AccentHeading {...item} />;
    const { voice } = item;
    const proposal = busy ? 'applying' : 'proposed';
    return (
      <VoiceRow
        {...item}
        standing={voice.id === currentId ? 'current' : voice.id === proposedId ? proposal : undefined}
        withTile={!narrow}
        costless={isCostless?.(voice) ?? false}
        onPress={voice.locked ? onLocked : () => busy || onChoose(voice)}
      />
    );
  }

  const explanation =
    explanations.size > 0 ? (
      <AppText variant="supporting" color="inkSoft" style={styles.explanation}>
        {[...explanations].join('\n\n')}
      </AppText>
    ) : null;

  return (
    <>
      <View role="tablist" style={[styles.filters, narrow && styles.narrow]}>
        {[undefined, ...genderSchema.options].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="tab"
            dense={narrow}
            label={option ? genderNames[option] : 'All'}
            selected={option === gender}
            onPress={() => setGender(option)}
          />
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label="Voices"
        style={[styles.list, narrow && styles.narrow, !short && styles.frame]}
      >
        {short ? (
          <ScrollView style={[styles.frame, styles.hugging]}>
            {lines.map((item) => (
              <Fragment key={keyOf(item)}>{renderItem({ item })}</Fragment>
            ))}
            {explanation}
          </ScrollView>
        ) : (
          <FlashList
            key={gender}
            data={lines}
            renderItem={renderItem}
            keyExtractor={keyOf}
            getItemType={(line) => ('accent' in line ? 'heading' : 'voice')}
            ListFooterComponent={explanation}
          />
        )}
      </View>
    </>
  );
}

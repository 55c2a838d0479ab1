import { genderSchema, toLanguage } from '@earmark/contract';
import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useDefaultVoiceChoice } from '../../hooks/useDefaultVoiceChoice';
import { useVoices } from '../../hooks/useVoices';
import { stopPreview } from '../../playback/previews';
import { genderNames } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PreviewButton } from '../PreviewButton';
import { useStyles } from './GenderChoice.styles';

/** The standard female and male voice of the device's language. It shows nothing until they have loaded. */
export function GenderChoice(): ReactNode {
  const styles = useStyles();
  const [language = 'en'] = useLocales().flatMap(({ languageTag }) => toLanguage(languageTag) ?? []);
  const { voices } = useVoices(language);
  const { savingId, choose } = useDefaultVoiceChoice();
  useEffect(() => stopPreview, []);

  const current = voices.find(({ id, chosen }) => (savingId ? id === savingId : chosen));
  const pair = genderSchema.options.flatMap((gender) =>
    current?.gender === gender ? current : (voices.find((voice) => voice.gender === gender && !voice.premium) ?? []),
  );
  if (pair.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText variant="capitals" color="inkFaint" centred>
        Who should read to you?
      </AppText>
      <View role="radiogroup" aria-label="Voice" style={styles.pair}>
        {pair.map((voice) => (
          <View key={voice.gender} style={[styles.card, voice === current && styles.chosen]}>
            <Pressable
              role="radio"
              aria-checked={voice === current}
              aria-label={`${genderNames[voice.gender]}, ${voice.name}`}
              onPress={() => choose(voice)}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
            >
              <View style={styles.gender}>
                <AppText variant="bodyStrong">{genderNames[voice.gender]}</AppText>
                {voice === current && <Icon name="tick" size={16} color="accent" />}
              </View>
              <AppText variant="supporting" color="inkSoft">
                {voice.name}
              </AppText>
            </Pressable>
            <PreviewButton voice={voice} />
          </View>
        ))}
      </View>
    </View>
  );
}

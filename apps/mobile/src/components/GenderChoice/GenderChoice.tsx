import { genderSchema, languageNames, toLanguage } from '@earmark/contract';
import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSaving } from '../../hooks/useSaving';
import { useVoices } from '../../hooks/useVoices';
import { stopPreview } from '../../playback/previews';
import { useAccountStore } from '../../stores';
import { preferGender } from '../../voices/voiceChoice';
import { genderNames } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PreviewButton } from '../PreviewButton';
import { Spinner } from '../Spinner';
import { useStyles } from './GenderChoice.styles';

/** The female or male preference, with samples in the device's language. It shows nothing until they have loaded. */
export function GenderChoice({ centred = false }: { centred?: boolean }): ReactNode {
  const styles = useStyles();
  const [language = 'en'] = useLocales().flatMap(({ languageTag }) => toLanguage(languageTag) ?? []);
  const { voices } = useVoices(language);
  const preferred = useAccountStore(({ account }) => account?.voiceGender);
  const [saving, prefer] = useSaving(preferGender);
  useEffect(() => stopPreview, []);

  const current = voices.find(({ chosen }) => chosen);
  if (!current) return null;
  const pair = genderSchema.options.flatMap((gender) =>
    current.gender === gender ? current : (voices.find((voice) => voice.gender === gender && !voice.premium) ?? []),
  );

  return (
    <View style={[styles.section, centred && styles.centred]}>
      <AppText variant="capitals" color="inkFaint" centred={centred} style={styles.aside}>
        Who should read to you?
      </AppText>
      <View role="radiogroup" aria-label="Voice" style={styles.pair}>
        {pair.map((voice) => (
          <View key={voice.gender} style={[styles.card, voice.gender === preferred && styles.chosen]}>
            <Pressable
              role="radio"
              aria-checked={voice.gender === preferred}
              aria-label={`${genderNames[voice.gender]}, ${voice.name}`}
              onPress={() => prefer(voice.gender)}
              style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
            >
              <View style={styles.gender}>
                <AppText variant="bodyStrong">{genderNames[voice.gender]}</AppText>
                {voice.gender === preferred ? (
                  <Icon name="tick" size={16} color="accent" />
                ) : (
                  voice.gender === saving && <Spinner size={16} />
                )}
              </View>
              <AppText variant="supporting" color="inkSoft">
                {voice.name}
              </AppText>
            </Pressable>
            <PreviewButton voice={voice} />
          </View>
        ))}
      </View>
      <AppText variant="supporting" color="inkFaint" centred={centred} aria-live="polite" style={styles.aside}>
        For every language whose voice you haven't chosen.
        {!saving && current.gender !== preferred && ` ${languageNames[language]} stays with ${current.name}.`}
      </AppText>
    </View>
  );
}

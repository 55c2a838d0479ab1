import { type Language, languageNames, languages, toLanguage } from '@earmark/contract';
import { useLocales } from 'expo-localization';
import { type ReactNode, useState } from 'react';
import { Awaiting, DefaultVoiceSheet, GenderChoice, OptionRow, RowGroup, ScrollingScreen } from '../../components';
import { useLoading } from '../../hooks/useLoading';
import { useVoicesStore } from '../../stores';
import { loadVoices } from '../../voices/voiceChoice';
import { summariseVoice } from '../../voices/voiceWords';

export function DefaultVoicesScreen(): ReactNode {
  const voices = useVoicesStore((state) => state.voices);
  const loading = useLoading(loadVoices);
  // The language outlasts the closing, so that the sheet keeps its content while it slides away.
  const [sheet, setSheet] = useState<{ language: Language; visible: boolean }>();
  const own = new Set(useLocales().flatMap(({ languageTag }) => toLanguage(languageTag) ?? []));
  const others = languages.filter((language) => !own.has(language));

  function rowOf(language: Language): ReactNode {
    const title = languageNames[language];
    const voice = voices.find((candidate) => candidate.language === language && candidate.chosen);
    if (!voice) return <OptionRow key={language} title={title} detail="No voice available right now" />;
    return (
      <OptionRow
        key={language}
        title={title}
        detail={summariseVoice(voice)}
        onPress={() => setSheet({ language, visible: true })}
      />
    );
  }

  return (
    <>
      <ScrollingScreen title="Default voices">
        {voices.length > 0 ? (
          <>
            <GenderChoice />
            {own.size > 0 && <RowGroup title="Your languages">{[...own].map(rowOf)}</RowGroup>}
            <RowGroup title={own.size > 0 ? 'Other languages' : 'Languages'}>{others.map(rowOf)}</RowGroup>
          </>
        ) : (
          <Awaiting subject="the voices" {...loading} />
        )}
      </ScrollingScreen>
      {sheet && (
        <DefaultVoiceSheet
          key={sheet.language}
          {...sheet}
          voices={voices.filter(({ language }) => language === sheet.language)}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </>
  );
}

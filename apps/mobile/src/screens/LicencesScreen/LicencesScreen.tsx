import type { ReactNode } from 'react';
import { Awaiting, OptionRow, RowGroup, ScrollingScreen } from '../../components';
import { useLoading } from '../../hooks/useLoading';
import { useVoicesStore } from '../../stores';
import { loadVoices } from '../../voices/voiceChoice';
import { fontCredits, libraryCredits, speechCredits, voiceCredits, type Credit } from './credits';
import { SupertonicTerms } from './SupertonicTerms';

function rowOf({ work, by, licence }: Credit): ReactNode {
  return <OptionRow key={work + by} title={work} detail={`${by}\n${licence}`} />;
}

export function LicencesScreen(): ReactNode {
  const voices = useVoicesStore((state) => state.voices);
  const loading = useLoading(loadVoices);
  return (
    <ScrollingScreen title="Licences">
      {voices.length > 0 ? (
        <RowGroup title="Voices" note="All speech in Earmark is machine generated.">
          {voiceCredits(voices).map(rowOf)}
        </RowGroup>
      ) : (
        <Awaiting subject="the voices" {...loading} />
      )}
      {voices.some(({ engine }) => engine === 'supertonic') && <SupertonicTerms />}
      <RowGroup title="Language and sound">{speechCredits.map(rowOf)}</RowGroup>
      <RowGroup title="Fonts">{fontCredits.map(rowOf)}</RowGroup>
      <RowGroup title="Libraries">{libraryCredits.map(rowOf)}</RowGroup>
    </ScrollingScreen>
  );
}

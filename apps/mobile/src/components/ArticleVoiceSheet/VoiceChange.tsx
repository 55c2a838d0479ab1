import { languageNames, Refusal, type Article, type Language, type Voice } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { explainFailure, reportUnexpected } from '../../api';
import { useVoices } from '../../hooks/useVoices';
import { changeVoice } from '../../playback/changeVoice';
import { closeVoiceSheet, useSubscriptionStore } from '../../stores';
import { upgradeCanHelp } from '../../utils/remedies';
import { followDefaults } from '../../voices/voiceChoice';
import { describeCost } from '../../voices/voiceWords';
import { AppText } from '../AppText';
import { Awaiting } from '../Awaiting';
import { Button } from '../Button';
import { OptionRow } from '../OptionRow';
import { VoiceList } from '../VoiceList';
import { styles } from './ArticleVoiceSheet.styles';
import { useVoiceCosts } from './useVoiceCosts';

interface VoiceChangeProps {
  article: Article;
  language: Language;
  onUpgrade: () => void;
}

interface Proposal {
  voice: Voice;
  busy?: boolean;
  failure?: string;
  upgradeHelps?: boolean;
}

/** A voice that costs minutes is proposed first, and one that costs nothing applies at once. */
export function VoiceChange({ article, language, onUpgrade }: VoiceChangeProps): ReactNode {
  const { voices, loading } = useVoices(language);
  const { minutesLeft, isPaidFor, isCostless, minutesFor } = useVoiceCosts(article);
  // A free account holds one voice for each language, so for it a switch always changes the default.
  const subscribed = useSubscriptionStore(({ entitlement }) => entitlement?.premiumVoices ?? false);
  const [asDefault, setAsDefault] = useState(false);
  const [proposal, setProposal] = useState<Proposal>();

  async function apply(voice: Voice): Promise<void> {
    const makeDefault = asDefault || !subscribed;
    setProposal({ voice, busy: true });
    try {
      await changeVoice(article.id, voice.id, { makeDefault });
      closeVoiceSheet();
      if (makeDefault) followDefaults().catch(reportUnexpected);
    } catch (error) {
      setProposal({
        voice,
        failure: explainFailure(error),
        upgradeHelps: error instanceof Refusal && upgradeCanHelp(error.code),
      });
    }
  }

  function choose(voice: Voice): void {
    if (voice.id === article.audio?.voiceId && !asDefault) setProposal(undefined);
    else if (isCostless(voice)) void apply(voice);
    else setProposal({ voice });
  }

  if (voices.length === 0) return <Awaiting subject="the voices" {...loading} />;

  const costly = proposal && !isCostless(proposal.voice) ? proposal.voice : undefined;
  const minutes = costly ? minutesFor(costly) : article.estMinutes;
  const needsUpgrade = proposal?.upgradeHelps ?? (costly && minutesLeft < minutes);
  const newArticles = `new ${languageNames[language]} articles`;
  const cost = describeCost(costly?.name ?? 'A new voice', voices.every(isCostless) ? 0 : minutes, minutesLeft);
  return (
    <>
      <VoiceList
        voices={voices.map((voice) => (isPaidFor(voice) ? { ...voice, locked: false } : voice))}
        currentId={article.audio?.voiceId}
        proposedId={proposal?.voice.id}
        busy={proposal?.busy ?? false}
        isCostless={isCostless}
        onChoose={choose}
        onLocked={onUpgrade}
      />
      <ScrollView style={styles.terms} tabIndex={0}>
        <AppText
          variant="supporting"
          color={proposal?.failure ? 'critical' : 'inkSoft'}
          aria-live="polite"
          style={[styles.cost, !subscribed && styles.closing]}
        >
          {proposal?.failure ?? (subscribed ? cost : `${cost} A switch holds for ${newArticles} too.`)}
        </AppText>
        {subscribed && (
          <View style={styles.defaultSwitch}>
            <OptionRow
              title={`Use for ${newArticles} too`}
              checked={asDefault}
              onPress={() => setAsDefault(!asDefault)}
            />
          </View>
        )}
      </ScrollView>
      {needsUpgrade ? (
        <Button label="Upgrade" onPress={onUpgrade} style={styles.action} />
      ) : (
        costly && (
          <Button
            label={`Switch to ${costly.name}`}
            busy={proposal?.busy}
            onPress={() => void apply(costly)}
            style={styles.action}
          />
        )
      )}
    </>
  );
}

import { Refusal, type Article, type Language, type Voice } from '@earmark/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { api, explainFailure, reportUnexpected } from '../../api';
import { refreshSubscription } from '../../billing/subscription';
import { changeVoice } from '../../playback/changeVoice';
import { useSubscriptionStore } from '../../stores';
import { upgradeCanHelp } from '../../utils/remedies';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { VoiceList } from '../VoiceList';
import { styles } from './ArticleVoiceSheet.styles';

interface VoiceChangeProps {
  article: Article;
  language: Language;
  onDone: () => void;
  onUpgrade: () => void;
}

interface Proposal {
  voice: Voice;
  busy?: boolean;
  failure?: string;
  upgradeHelps?: boolean;
}

function useCost({ estMinutes }: Article): string {
  const { entitlement, usage } = useSubscriptionStore();
  useEffect(() => void refreshSubscription(), []);
  if (!entitlement?.monthlyMinutes || !usage) return `about ${estMinutes} min`;
  const left = Math.max(0, Math.floor(entitlement.monthlyMinutes - usage.secondsSynthesized / 60));
  return `about ${estMinutes} min of the ${left} you have left`;
}

/** A voice that costs minutes is proposed first, and one that costs nothing applies at once. */
export function VoiceChange({ article, language, onDone, onUpgrade }: VoiceChangeProps): ReactNode {
  const [freeIds, setFreeIds] = useState<string[]>([]);
  const cost = useCost(article);
  const [proposal, setProposal] = useState<Proposal>();
  const costly = proposal && !freeIds.includes(proposal.voice.id) ? proposal : undefined;

  useEffect(() => {
    api.getArticle(article.id).then(({ spokenVoiceIds }) => setFreeIds(spokenVoiceIds), reportUnexpected);
  }, [article.id]);

  function apply(voice: Voice): void {
    setProposal({ voice, busy: true });
    changeVoice(article.id, voice.id).then(onDone, (error: unknown) =>
      setProposal({
        voice,
        failure: explainFailure(error),
        upgradeHelps: error instanceof Refusal && upgradeCanHelp(error.code),
      }),
    );
  }

  function choose(voice: Voice): void {
    if (voice.id === article.audio?.voiceId) setProposal(undefined);
    else if (freeIds.includes(voice.id)) apply(voice);
    else setProposal({ voice });
  }

  return (
    <>
      <VoiceList
        language={language}
        selectedId={proposal?.voice.id ?? article.audio?.voiceId}
        busy={proposal?.busy ?? false}
        freeIds={freeIds}
        onChoose={choose}
        onLocked={onUpgrade}
      />
      <View style={styles.footer}>
        <AppText variant="supporting" color={proposal?.failure ? 'critical' : 'inkSoft'} aria-live="polite" centred>
          {proposal?.failure ?? `${costly ? costly.voice.name : 'A new voice'} uses ${cost}.`}
        </AppText>
        {proposal?.upgradeHelps ? (
          <Button label="Upgrade" onPress={onUpgrade} />
        ) : (
          costly && (
            <Button label={`Switch to ${costly.voice.name}`} busy={costly.busy} onPress={() => apply(costly.voice)} />
          )
        )}
      </View>
    </>
  );
}

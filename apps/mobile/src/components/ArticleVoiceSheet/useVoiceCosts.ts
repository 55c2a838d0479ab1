import { improvesOn, type Article, type ArticleWithText, type Voice } from '@earmark/contract';
import { useEffect, useState } from 'react';
import { api, reportUnexpected } from '../../api';
import { useMinutesLeft } from '../../hooks/useMinutesLeft';

interface VoiceCosts {
  minutesLeft: number;
  /** Its audio exists, so it stays open after a subscription ends. */
  isPaidFor: (voice: Voice) => boolean;
  isCostless: (voice: Voice) => boolean;
}

/** Until the server has said which audio an article has, every other voice counts as costing minutes. */
export function useVoiceCosts({ id, audio, estMinutes }: Article): VoiceCosts {
  const [fresh, setFresh] = useState<ArticleWithText>();
  useEffect(() => void api.getArticle(id).then(setFresh, reportUnexpected), [id, audio?.id, audio?.complete]);

  // A switch gives back what is reserved for the unspoken part of the present voice.
  const minutesLeft = useMinutesLeft(audio && !audio.complete ? Math.max(0, estMinutes * 60 - audio.durationSec) : 0);
  const completeIds = fresh?.audios.filter(({ complete }) => complete).map(({ voiceId }) => voiceId) ?? [];
  const isPaidFor = (voice: Voice): boolean => voice.id === audio?.voiceId || completeIds.includes(voice.id);
  return {
    minutesLeft,
    isPaidFor,
    isCostless: (voice) => isPaidFor(voice) || improvesOn(voice.id, fresh?.audios ?? []),
  };
}

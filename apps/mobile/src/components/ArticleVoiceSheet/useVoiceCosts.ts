import { improvesOn, minutesToFinish, type Article, type Audio, type Voice } from '@earmark/contract';
import { useEffect, useState } from 'react';
import { api, reportUnexpected } from '../../api';
import { useMinutesLeft } from '../../hooks/useMinutesLeft';

interface VoiceCosts {
  minutesLeft: number;
  /** Its audio exists, so it stays open after a subscription ends. */
  isPaidFor: (voice: Voice) => boolean;
  isCostless: (voice: Voice) => boolean;
  minutesFor: (voice: Voice) => number;
}

/** Until the server has said which audio an article has, every other voice counts as costing minutes. */
export function useVoiceCosts({ id, audio, estMinutes }: Article): VoiceCosts {
  const [audios, setAudios] = useState<Audio[]>([]);
  useEffect(() => void api.listAudios(id).then(setAudios, reportUnexpected), [id, audio?.id, audio?.complete]);

  // A switch gives back what is reserved for the unspoken part of the present voice.
  const minutesLeft = useMinutesLeft(audio && !audio.complete ? Math.max(0, estMinutes * 60 - audio.durationSec) : 0);
  const audioIn = (voice: Voice): Audio | undefined => audios.find(({ voiceId }) => voiceId === voice.id);
  const isPaidFor = (voice: Voice): boolean => voice.id === audio?.voiceId || !!audioIn(voice)?.complete;
  return {
    minutesLeft,
    isPaidFor,
    isCostless: (voice) => isPaidFor(voice) || improvesOn(voice.id, audios),
    minutesFor: (voice) => minutesToFinish(estMinutes, audioIn(voice)?.durationSec),
  };
}

import type { Voice } from '@earmark/contract';
import { useState } from 'react';
import { explainFailure } from '../api';
import { showToast } from '../stores';
import { chooseDefaultVoice } from '../voices/voiceChoice';

interface DefaultVoiceChoice {
  /** The voice on its way to the account. */
  savingId: string | undefined;
  choose: (voice: Voice) => void;
}

export function useDefaultVoiceChoice(): DefaultVoiceChoice {
  const [savingId, setSavingId] = useState<string>();

  function choose(voice: Voice): void {
    if (savingId) return;
    setSavingId(voice.id);
    chooseDefaultVoice(voice)
      .catch((error: unknown) => showToast(explainFailure(error)))
      .finally(() => setSavingId(undefined));
  }

  return { savingId, choose };
}

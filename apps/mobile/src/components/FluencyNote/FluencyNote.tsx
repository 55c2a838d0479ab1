import { fluencyOf, improvesOn, type Article } from '@earmark/contract';
import { useEffect, type ReactNode } from 'react';
import { reportUnexpected } from '../../api';
import { openVoiceSheet, useOffline, useVoicesStore } from '../../stores';
import { spacing } from '../../theme';
import { loadVoices } from '../../voices/voiceChoice';
import { Button } from '../Button';

const notes = { accented: 'Read with a foreign accent', basic: 'Read by a basic voice' };

/** Tells a listener that a stand-in reads their article, and when a better voice has come. The sheet says why. */
export function FluencyNote({ article: { id, language, audio } }: { article: Article }): ReactNode {
  const fluency = audio ? fluencyOf(audio.voiceId) : 'native';
  const offline = useOffline();
  const hasBetter = useVoicesStore(({ voices }) =>
    voices.some((voice) => audio && voice.language === language && !voice.locked && improvesOn(voice.id, [audio])),
  );

  useEffect(() => {
    if (fluency !== 'native' && !offline) loadVoices().catch(reportUnexpected);
  }, [fluency, offline]);

  if (fluency === 'native') return null;
  return (
    <Button
      size="small"
      variant={hasBetter ? 'tinted' : 'plain'}
      icon={hasBetter ? 'sparkle' : 'info'}
      label={hasBetter ? 'Switch to a better voice for free' : notes[fluency]}
      onPress={() => openVoiceSheet(id)}
      style={{ alignSelf: 'center', marginVertical: -spacing.sm }}
    />
  );
}

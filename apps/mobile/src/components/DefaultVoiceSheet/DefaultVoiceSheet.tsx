import { languageNames, type Language, type Voice } from '@earmark/contract';
import type { ReactNode } from 'react';
import { useSaving } from '../../hooks/useSaving';
import { useUpgrade } from '../../hooks/useUpgrade';
import { spacing } from '../../theme';
import { chooseDefaultVoice } from '../../voices/voiceChoice';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { VoiceList } from '../VoiceList';

interface DefaultVoiceSheetProps {
  visible: boolean;
  language: Language;
  voices: Voice[];
  onClose: () => void;
}

export function DefaultVoiceSheet({ visible, language, voices, onClose }: DefaultVoiceSheetProps): ReactNode {
  const [savingId, choose] = useSaving(chooseDefaultVoice);
  const upgrade = useUpgrade(onClose);
  return (
    <BottomSheet tall visible={visible} onClose={onClose} title="Default voice" subtitle={languageNames[language]}>
      <VoiceList
        voices={voices}
        currentId={voices.find(({ chosen }) => chosen)?.id}
        proposedId={savingId}
        busy={Boolean(savingId)}
        onChoose={({ id }) => choose(id)}
        onLocked={upgrade}
      />
      <AppText variant="supporting" color="inkSoft" centred style={{ padding: spacing.lg }}>
        Reads the {languageNames[language]} articles that you save from now on.
      </AppText>
    </BottomSheet>
  );
}

import { languageNames, type Language } from '@earmark/contract';
import type { ReactNode } from 'react';
import { useDefaultVoiceChoice } from '../../hooks/useDefaultVoiceChoice';
import { useUpgrade } from '../../hooks/useUpgrade';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { VoiceList } from '../VoiceList';

interface DefaultVoiceSheetProps {
  visible: boolean;
  language: Language;
  onClose: () => void;
}

export function DefaultVoiceSheet({ visible, language, onClose }: DefaultVoiceSheetProps): ReactNode {
  const { savingId, choose } = useDefaultVoiceChoice();
  const upgrade = useUpgrade(onClose);
  return (
    <BottomSheet tall visible={visible} onClose={onClose} title="Default voice" subtitle={languageNames[language]}>
      <VoiceList
        language={language}
        selectedId={savingId}
        busy={Boolean(savingId)}
        onChoose={choose}
        onLocked={upgrade}
      />
      <AppText variant="supporting" color="inkSoft" centred style={{ padding: spacing.lg }}>
        Reads the {languageNames[language]} articles that you save from now on.
      </AppText>
    </BottomSheet>
  );
}

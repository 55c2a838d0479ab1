import { languageNames, type Article, type Language } from '@earmark/contract';
import type { ReactNode } from 'react';
import { useUpgrade } from '../../hooks/useUpgrade';
import { BottomSheet } from '../BottomSheet';
import { VoiceChange } from './VoiceChange';

interface ArticleVoiceSheetProps {
  visible: boolean;
  article: Article;
  language: Language;
  onClose: () => void;
}

export function ArticleVoiceSheet({ visible, article, language, onClose }: ArticleVoiceSheetProps): ReactNode {
  const upgrade = useUpgrade(onClose);
  return (
    <BottomSheet tall visible={visible} onClose={onClose} title="Voice" subtitle={languageNames[language]}>
      <VoiceChange key={article.id} article={article} language={language} onDone={onClose} onUpgrade={upgrade} />
    </BottomSheet>
  );
}

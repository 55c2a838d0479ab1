import { languageNames, toLanguage } from '@earmark/contract';
import { useEffect, type ReactNode } from 'react';
import { useUpgrade } from '../../hooks/useUpgrade';
import { closeVoiceSheet, useArticle, useVoiceSheetStore } from '../../stores';
import { BottomSheet } from '../BottomSheet';
import { VoiceChange } from './VoiceChange';

/** Opened by `openVoiceSheet`. It names its article once the screen behind it shows another. */
export function ArticleVoiceSheet({ shownArticleId }: { shownArticleId: string }): ReactNode {
  const { articleId, open } = useVoiceSheetStore();
  const article = useArticle(articleId);
  const language = article && toLanguage(article.language);
  const upgrade = useUpgrade(closeVoiceSheet);
  useEffect(() => closeVoiceSheet, []);
  if (!article || !language) return null;

  const subtitle = articleId === shownArticleId ? languageNames[language] : `For “${article.title}”`;
  return (
    <BottomSheet tall visible={open} onClose={closeVoiceSheet} title="Voice" subtitle={subtitle}>
      <VoiceChange key={articleId} article={article} language={language} onUpgrade={upgrade} />
    </BottomSheet>
  );
}

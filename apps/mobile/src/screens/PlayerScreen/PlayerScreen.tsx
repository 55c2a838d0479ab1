import type { Article } from '@earmark/contract';
import { useState, type ReactNode } from 'react';
import {
  ArticleCover,
  ArticleVoiceSheet,
  Awaiting,
  ControlPanel,
  PlaybackBanner,
  ReadAlong,
  Screen,
} from '../../components';
import { useArticleText } from '../../hooks/useArticleText';
import { usePlaybackStore } from '../../stores';
import type { ScreenProps } from '../../types/routes';
import { siteNameOf } from '../../utils/siteName';
import { PlayerHeader } from './PlayerHeader';
import { SilentArticle } from './SilentArticle';
import { useRoutedArticle } from './useRoutedArticle';

/** Whatever acts on the article is keyed by it, so that nothing begun on one carries over to the next. */
export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>): ReactNode {
  const { articleId } = route.params;
  const article = useRoutedArticle({ route, navigation });
  const isOpen = usePlaybackStore((playback) => playback.articleId === articleId);
  const { text, ...loading } = useArticleText(articleId);
  const [textShown, setTextShown] = useState(false);

  function renderMiddle(shown: Article): ReactNode {
    if (!textShown) return <ArticleCover key={articleId} article={shown} onReadText={() => setTextShown(true)} />;
    return text ? <ReadAlong key={articleId} text={text} /> : <Awaiting subject="the text" {...loading} />;
  }

  function renderBody(): ReactNode {
    if (!article) return <Awaiting subject="this article" {...loading} />;
    if (!isOpen) return <SilentArticle key={articleId} article={article} text={text} />;
    return (
      <>
        {renderMiddle(article)}
        <PlaybackBanner article={article} />
        <ControlPanel article={article} textShown={textShown} onToggleText={() => setTextShown(!textShown)} />
      </>
    );
  }

  // The cover names the site itself.
  const title = article && (textShown || !isOpen) ? siteNameOf(article) : undefined;
  return (
    <Screen>
      <PlayerHeader title={title} article={article} onBack={() => navigation.goBack()} />
      {renderBody()}
      <ArticleVoiceSheet shownArticleId={articleId} />
    </Screen>
  );
}

import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { DownloadButton, IconButton, ScreenHeader, useArticleMenu } from '../../components';
import { toggleFavourite } from '../../playlist/articleActions';

interface PlayerHeaderProps {
  title?: string;
  article?: Article;
  onBack: () => void;
}

function Actions({ article, onMenu }: { article: Article; onMenu: (article: Article) => void }): ReactNode {
  return (
    <>
      <DownloadButton articleId={article.id} />
      <IconButton
        icon={article.favourite ? 'starFilled' : 'star'}
        label={article.favourite ? 'Remove from favourites' : 'Add to favourites'}
        selected={article.favourite}
        onPress={() => void toggleFavourite(article.id)}
      />
      <IconButton icon="more" label="More" onPress={() => onMenu(article)} />
    </>
  );
}

export function PlayerHeader({ title, article, onBack }: PlayerHeaderProps): ReactNode {
  const { menu, openMenu } = useArticleMenu();
  return (
    <ScreenHeader title={title} onBack={onBack}>
      {article && <Actions key={article.id} article={article} onMenu={openMenu} />}
      {menu}
    </ScreenHeader>
  );
}

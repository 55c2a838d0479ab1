import type { Article } from '@earmark/contract';
import { useCallback, useState, type ReactNode } from 'react';
import { useArticle } from '../../stores';
import { ArticleMenu } from './ArticleMenu';

/** A menu that stays with the article it was opened for, and closes if that article goes. */
export function useArticleMenu(): { menu: ReactNode; openMenu: (article: Article) => void } {
  const [openedFor, setOpenedFor] = useState<Article>();
  const [visible, setVisible] = useState(false);
  const gone = useArticle(openedFor?.id ?? '') === undefined;
  if (visible && gone) setVisible(false);

  const openMenu = useCallback((article: Article) => {
    setOpenedFor(article);
    setVisible(true);
  }, []);

  return {
    openMenu,
    menu: openedFor && <ArticleMenu article={openedFor} visible={visible} onClose={() => setVisible(false)} />,
  };
}

import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { downloadArticle, toggleFavourite } from '../../services/articleActions';
import { deleteWithUndo } from '../../services/deleting';
import { removeDownloads } from '../../services/downloads';
import { useDownload } from '../../stores/downloadsStore';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';

interface ArticleMenuProps {
  article: Article;
  visible: boolean;
  onClose: () => void;
}

/** A row's actions, for anyone who would rather not swipe. */
export function ArticleMenu({ article, visible, onClose }: ArticleMenuProps): ReactNode {
  const { id, title, language, favourite, state } = article;
  const downloaded = useDownload(id) !== undefined;

  function closing(action: () => unknown): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Article">
      <AppText variant="rowTitle" language={language} numberOfLines={4}>
        {title}
      </AppText>
      <Button
        variant="outlined"
        icon="star"
        label={favourite ? 'Remove from favourites' : 'Add to favourites'}
        onPress={closing(() => toggleFavourite(id))}
      />
      {(downloaded || state === 'ready') && (
        <Button
          variant="outlined"
          icon="download"
          label={downloaded ? 'Remove download' : 'Download'}
          onPress={closing(() => (downloaded ? removeDownloads(id) : downloadArticle(id)))}
        />
      )}
      <Button variant="danger" icon="trash" label="Delete" onPress={closing(() => deleteWithUndo(article))} />
    </BottomSheet>
  );
}

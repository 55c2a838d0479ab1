import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { downloadArticle, removeDownloads } from '../../downloads/downloads';
import { toggleFavourite } from '../../playlist/articleActions';
import { deleteWithUndo } from '../../playlist/deleting';
import { useDownload } from '../../stores';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { OptionRow } from '../OptionRow';
import { styles } from './ArticleMenu.styles';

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
    <BottomSheet visible={visible} onClose={onClose} title={siteNameOf(article)}>
      <AppText variant="rowTitle" language={language} numberOfLines={4}>
        {title}
      </AppText>
      <View style={styles.options}>
        <OptionRow
          kind="action"
          icon="star"
          title={favourite ? 'Remove from favourites' : 'Add to favourites'}
          onPress={closing(() => toggleFavourite(id))}
        />
        {(downloaded || state === 'ready') && (
          <OptionRow
            kind="action"
            icon="download"
            title={downloaded ? 'Remove download' : 'Download'}
            onPress={closing(() => (downloaded ? removeDownloads(id) : downloadArticle(id)))}
          />
        )}
        <OptionRow kind="destructive" icon="trash" title="Delete" onPress={closing(() => deleteWithUndo(article))} />
      </View>
    </BottomSheet>
  );
}

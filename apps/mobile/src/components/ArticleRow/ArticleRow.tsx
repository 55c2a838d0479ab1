import { errorMessages, type Article } from '@earmark/contract';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { retryArticle, toggleFavourite } from '../../playlist/articleActions';
import { deleteWithUndo } from '../../playlist/deleting';
import { FINISHED_PERCENT, useDownload, useDownloadProgress, useHeardPercent, useOffline } from '../../stores';
import { siteNameOf } from '../../utils/siteName';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { RowFailure } from '../RowFailure';
import { RowFrame } from '../RowFrame';
import { RowSummary } from '../RowSummary';
import { SwipeRow } from '../SwipeRow';
import { useStyles } from './ArticleRow.styles';
import { badgesOf } from './badgesOf';

interface ArticleRowProps {
  article: Article;
  onPress: (article: Article) => void;
  onLongPress: (article: Article) => void;
}

export const ArticleRow = memo(function ArticleRow({ article, onPress, onLongPress }: ArticleRowProps): ReactNode {
  const styles = useStyles();
  const { id, title, language, favourite, estMinutes, state } = article;
  const downloaded = useDownload(id) !== undefined;
  const outOfReach = useOffline() && !downloaded;
  const heardPercent = useHeardPercent(id);
  const badges = badgesOf(article, { downloaded, outOfReach, heardPercent, downloadProgress: useDownloadProgress(id) });

  const site = siteNameOf(article);
  const details = estMinutes > 0 ? [site, `${estMinutes} min`] : [site];
  const favouriteLabel = favourite ? 'Remove from favourites' : 'Add to favourites';
  const onFavourite = (): void => void toggleFavourite(id);
  const onDelete = (): void => deleteWithUndo(article);

  return (
    <SwipeRow
      left={{ label: 'Delete', icon: 'trash', tone: 'critical', onSwipe: onDelete }}
      right={{
        label: favourite ? 'Unfavourite' : 'Favourite',
        icon: favourite ? 'star' : 'starFilled',
        tone: 'accent',
        onSwipe: onFavourite,
      }}
    >
      <RowFrame
        corner={
          <IconButton
            icon={favourite ? 'starFilled' : 'star'}
            iconSize={22}
            color={favourite ? 'accent' : 'inkFaint'}
            label={favouriteLabel}
            onPress={onFavourite}
          />
        }
      >
        <Pressable
          role="button"
          aria-label={[title, ...details, ...badges.map(({ label }) => label)].join(', ')}
          accessibilityActions={[
            { name: 'favourite', label: favouriteLabel },
            { name: 'delete', label: 'Delete' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete() : onFavourite()
          }
          onKeyDown={({ nativeEvent }) => nativeEvent.key === 'Delete' && !nativeEvent.repeat && onDelete()}
          onPress={() => onPress(article)}
          onLongPress={() => onLongPress(article)}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <RowSummary
            site={site}
            title={title}
            language={language}
            minutes={estMinutes}
            muted={outOfReach || state === 'failed' || heardPercent === FINISHED_PERCENT}
          >
            {badges.map((badge, place) => (
              <Badge key={place} {...badge} />
            ))}
          </RowSummary>
        </Pressable>
        {state === 'failed' && (
          <RowFailure
            key={id}
            code={article.errorCode ?? 'SERVER_ERROR'}
            message={article.error ?? errorMessages.SERVER_ERROR}
            onRetry={() => retryArticle(id)}
            onDelete={onDelete}
          />
        )}
      </RowFrame>
    </SwipeRow>
  );
});

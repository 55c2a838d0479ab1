import type { Article } from '@earmark/contract';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { downloadLabel } from '../../downloads/downloadLabel';
import { useMinutesReturned } from '../../hooks/useMinutesReturned';
import { useTimeToHear } from '../../hooks/useTimeToHear';
import { toggleFavourite } from '../../playlist/articleActions';
import { deleteWithUndo } from '../../playlist/deleting';
import { FINISHED_PERCENT, useDownload, useDownloadProgress, useHeardPercent, useOffline } from '../../stores';
import { siteNameOf } from '../../utils/siteName';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { ArticleRowFailure } from '../RowFailure';
import { RowFrame } from '../RowFrame';
import { RowSummary } from '../RowSummary';
import { SwipeRow } from '../SwipeRow';
import { useStyles } from './ArticleRow.styles';
import { badgesOf } from './badgesOf';
import { RowPlayButton } from './RowPlayButton';

interface ArticleRowProps {
  article: Article;
  onOpen: (article: Article) => void;
  onPlay: (article: Article) => void;
  onMenu: (article: Article) => void;
}

export const ArticleRow = memo(function ArticleRow({ article, onOpen, onPlay, onMenu }: ArticleRowProps): ReactNode {
  const styles = useStyles();
  const { id, title, language, favourite } = article;
  const download = useDownload(id);
  const outOfReach = useOffline() && !download;
  const heardPercent = useHeardPercent(id);
  const time = useTimeToHear(article);
  const failed = article.state === 'failed';
  const finished = heardPercent === FINISHED_PERCENT;
  const downloaded = download && downloadLabel(article, download);
  const downloadProgress = useDownloadProgress(id);
  const minutesReturned = useMinutesReturned(article);
  const badges = badgesOf(article, { downloaded, outOfReach, finished, downloadProgress, minutesReturned });

  const site = siteNameOf(article);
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
        corner={!failed && !outOfReach && <RowPlayButton article={article} onPlay={() => onPlay(article)} />}
        foot={
          <>
            <IconButton
              icon={favourite ? 'starFilled' : 'star'}
              iconSize={20}
              color={favourite ? 'accent' : 'inkFaint'}
              label={favouriteLabel}
              onPress={onFavourite}
            />
            <IconButton
              icon="more"
              iconSize={20}
              color="inkFaint"
              label={`More for ${title}`}
              onPress={() => onMenu(article)}
            />
          </>
        }
        failure={failed && <ArticleRowFailure key={id} article={article} />}
      >
        <Pressable
          role="button"
          aria-label={[title, site, time, ...badges.map(({ label }) => label)].filter(Boolean).join(', ')}
          accessibilityActions={[
            { name: 'favourite', label: favouriteLabel },
            { name: 'delete', label: 'Delete' },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? onDelete() : onFavourite()
          }
          onKeyDown={({ nativeEvent }) => nativeEvent.key === 'Delete' && !nativeEvent.repeat && onDelete()}
          onPress={() => onOpen(article)}
          onLongPress={() => onMenu(article)}
          style={({ pressed }) => [styles.pressArea, pressed && styles.pressed]}
        >
          <RowSummary
            site={site}
            title={title}
            language={language}
            time={time}
            muted={outOfReach || failed || finished}
          >
            {heardPercent > 0 && !finished && (
              <View style={styles.track}>
                <View testID="heard-part" style={[styles.heard, { width: `${heardPercent}%` }]} />
              </View>
            )}
            {badges.map((badge, place) => (
              <Badge key={place} {...badge} />
            ))}
          </RowSummary>
        </Pressable>
      </RowFrame>
    </SwipeRow>
  );
});

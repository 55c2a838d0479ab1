import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { useNeighbours } from '../../hooks/useNeighbours';
import { useTimeToHear } from '../../hooks/useTimeToHear';
import { goToNext } from '../../playback/listening';
import { raiseTapShield } from '../../stores';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { SiteTile } from '../SiteTile';
import { useStyles } from './ArticleCover.styles';

function playNow(): void {
  raiseTapShield();
  goToNext();
}

function NextArticle({ article }: { article: Article }): ReactNode {
  const styles = useStyles();
  const largeText = useLargeText();
  const time = useTimeToHear(article);
  return (
    <Pressable
      role="button"
      aria-label={`Up next, ${article.title}`}
      onPress={playNow}
      style={({ pressed }) => [styles.source, styles.upNext, pressed && styles.pressed]}
    >
      {!largeText && <SiteTile site={siteNameOf(article)} size="small" />}
      <View style={styles.words}>
        <AppText variant="capitals" color="inkFaint">
          {time ? `Up next · ${time}` : 'Up next'}
        </AppText>
        <AppText variant="rowTitle" language={article.language} numberOfLines={1} style={styles.toTheLeft}>
          {article.title}
        </AppText>
      </View>
    </Pressable>
  );
}

export function UpNext(): ReactNode {
  const { next } = useNeighbours();
  if (next) return <NextArticle key={next.id} article={next} />;
  return (
    <AppText variant="supporting" color="inkFaint" centred>
      Nothing is up next
    </AppText>
  );
}

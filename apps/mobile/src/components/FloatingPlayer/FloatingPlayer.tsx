import type { Article } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePlaybackNotice } from '../../hooks/usePlaybackNotice';
import { closeArticle } from '../../playback/listening';
import { raiseTapShield, useArticle, useHeardPercent, usePlaybackStore } from '../../stores';
import { spacing, TOUCH_SIZE } from '../../theme';
import type { Navigation } from '../../types/routes';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PlayButton } from '../PlayButton';
import { SiteTile } from '../SiteTile';
import { CARD_HEIGHT, useStyles } from './FloatingPlayer.styles';

// Two lines of text must fit the card, whose height the screens rely on.
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

function useOpenArticle(): Article | undefined {
  return useArticle(usePlaybackStore(({ articleId }) => articleId ?? ''));
}

// A second tap would land on the row beneath.
function close(): void {
  raiseTapShield();
  closeArticle();
}

/** The height that content beneath the floating player must leave free. */
export function useFloatingPlayerRoom(): number {
  return useOpenArticle() ? CARD_HEIGHT + spacing.md : 0;
}

/** `bottom` is its distance from the bottom edge of its parent. */
export function FloatingPlayer({ bottom }: { bottom: number }): ReactNode {
  const article = useOpenArticle();
  return article ? <Card article={article} bottom={bottom} /> : null;
}

function Card({ article, bottom }: { article: Article; bottom: number }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const heardPercent = useHeardPercent(article.id);
  const notice = usePlaybackNotice(article);
  const site = siteNameOf(article);
  return (
    <View style={[styles.card, { bottom }]}>
      <Pressable
        role="button"
        aria-label={`Open player, ${article.title}`}
        onPress={() => navigation.navigate('Player', { articleId: article.id }, { pop: true })}
        style={({ pressed }) => [styles.opener, pressed && styles.pressed]}
      >
        <SiteTile site={site} size="small" />
        <View style={styles.words}>
          <AppText variant="rowTitle" language={article.language} {...oneLine}>
            {article.title}
          </AppText>
          <AppText variant="supporting" color={notice ? 'caution' : 'inkSoft'} {...oneLine}>
            {notice?.message ?? site}
          </AppText>
        </View>
      </Pressable>
      <PlayButton size={TOUCH_SIZE} />
      <IconButton icon="close" label="Stop and close" color="inkSoft" iconSize={20} onPress={close} />
      <View style={styles.track}>
        <View style={[styles.heard, { width: `${heardPercent}%` }]} />
      </View>
    </View>
  );
}

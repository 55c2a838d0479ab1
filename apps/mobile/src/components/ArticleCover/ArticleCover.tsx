import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { formatMinutes } from '../../playlist/listeningTime';
import { headlineScale } from '../../theme';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { FluencyNote } from '../FluencyNote';
import { SiteTile } from '../SiteTile';
import { GUTTER, useStyles } from './ArticleCover.styles';
import { SpokenPage } from './SpokenPage';
import { UpNext } from './UpNext';

const CRAMPED_BELOW_HEIGHT = 700;
const CRAMPED_HEADLINE_SCALE = 0.72;

/** The open article with its text off: what it is, the sentence being spoken, and what comes after it. */
export function ArticleCover({ article, onReadText }: { article: Article; onReadText: () => void }): ReactNode {
  const styles = useStyles();
  const { width, height } = useRoom();
  const { title, author, estMinutes, language } = article;
  const site = siteNameOf(article);
  const cramped = height < CRAMPED_BELOW_HEIGHT;
  const details = [cramped && site, author, estMinutes > 0 && formatMinutes(estMinutes * 60)].filter(Boolean);
  const scale = Math.min(headlineScale(title, width - 2 * GUTTER), cramped ? CRAMPED_HEADLINE_SCALE : 1);

  return (
    <ScrollView contentContainerStyle={[styles.cover, cramped && styles.cramped]}>
      <View style={styles.source}>
        {!cramped && <SiteTile site={site} size="small" />}
        <View style={styles.words}>
          {!cramped && (
            <AppText variant="button" numberOfLines={1} style={styles.toTheLeft}>
              {site}
            </AppText>
          )}
          <AppText variant="supporting" color="inkSoft" numberOfLines={2} style={styles.toTheLeft}>
            {details.join(' · ')}
          </AppText>
        </View>
      </View>
      <AppText variant="display" scale={scale} role="heading" language={language} numberOfLines={4}>
        {title}
      </AppText>
      <SpokenPage article={article} cramped={cramped} onPress={onReadText} />
      <FluencyNote article={article} />
      <UpNext />
    </ScrollView>
  );
}

import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { siteNameOf } from '../../utils/siteName';
import { AppText } from '../AppText';
import { SiteTile } from '../SiteTile';
import { styles } from './ArticleCover.styles';

const SHORTEST_WITH_LARGE_TILE = 660;
const LONGEST_LARGE_TITLE = 60;

export function ArticleCover({ article }: { article: Article }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const site = siteNameOf(article);
  const roomy = height / fontScale >= SHORTEST_WITH_LARGE_TILE;
  const titleVariant = roomy && article.title.length <= LONGEST_LARGE_TITLE ? 'display' : 'headline';
  return (
    <ScrollView contentContainerStyle={styles.cover}>
      <SiteTile site={site} />
      <View style={styles.words}>
        <AppText variant={titleVariant} role="heading" language={article.language} numberOfLines={5} centred>
          {article.title}
        </AppText>
        <AppText variant="supporting" color="inkSoft" centred>
          {article.estMinutes > 0 ? `${article.estMinutes} min · ${site}` : site}
        </AppText>
      </View>
    </ScrollView>
  );
}

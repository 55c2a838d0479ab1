import type { Article, ArticleWithText } from '@earmark/contract';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Notice, ReadAlong } from '../../components';
import { useFailure } from '../../hooks/useFailure';
import { playArticle } from '../../playback/listening';
import { spacing } from '../../theme';
import { useStyles } from './PlayerScreen.styles';

/** An article that is only looked at, because it failed or has since been retried. Any text it has can be read. */
export function SilentArticle({ article, text }: { article: Article; text?: ArticleWithText }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const failure = useFailure(article);
  const status = failure?.message ?? 'Play it whenever you like';
  const actions = (
    <View style={styles.remedies}>
      {failure?.remedies.map((remedy, place) => (
        <Button key={remedy.label} variant={place === 0 ? 'filled' : 'outlined'} {...remedy} />
      )) ?? <Button icon="play" label="Play" onPress={() => playArticle(article.id)} />}
    </View>
  );

  if (!text) {
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        <View>
          <Notice icon={failure ? 'alert' : 'waveform'} title={status} message={article.advice ?? article.title} />
        </View>
        {actions}
      </ScrollView>
    );
  }
  return (
    <>
      <ReadAlong text={text} silent={failure !== undefined} />
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}
      >
        <AppText variant="supporting" color="inkSoft" centred>
          {status}
        </AppText>
        {actions}
      </ScrollView>
    </>
  );
}

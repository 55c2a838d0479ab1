import { errorMessages, type Article, type ArticleWithText } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTransition, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Notice, ReadAlong } from '../../components';
import { playArticle } from '../../playback/listening';
import { retryArticle } from '../../playlist/articleActions';
import { spacing } from '../../theme';
import type { Navigation } from '../../types/routes';
import { retryCanHelp, upgradeCanHelp } from '../../utils/remedies';
import { useStyles } from './PlayerScreen.styles';

function Remedies({ article }: { article: Article }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const [retrying, startRetry] = useTransition();
  const code = article.errorCode ?? 'SERVER_ERROR';
  return (
    <View style={styles.remedies}>
      {retryCanHelp(code) && (
        <Button
          variant="outlined"
          label="Retry"
          busy={retrying}
          onPress={() => startRetry(() => retryArticle(article.id))}
        />
      )}
      {upgradeCanHelp(code) && <Button label="Upgrade" onPress={() => navigation.navigate('Paywall')} />}
    </View>
  );
}

/** An article that is only looked at, because it failed or has since been retried. Any text it has can be read. */
export function SilentArticle({ article, text }: { article: Article; text?: ArticleWithText }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const failed = article.state === 'failed';
  const status = failed ? (article.error ?? errorMessages.SERVER_ERROR) : 'Play it whenever you like';
  const actions = failed ? (
    <Remedies article={article} />
  ) : (
    <View style={styles.remedies}>
      <Button icon="play" label="Play" onPress={() => playArticle(article.id)} />
    </View>
  );

  if (!text) {
    return (
      <ScrollView contentContainerStyle={styles.notice}>
        <View>
          <Notice icon={failed ? 'alert' : 'waveform'} title={status} message={article.advice ?? article.title} />
        </View>
        {actions}
      </ScrollView>
    );
  }
  return (
    <>
      <ReadAlong text={text} silent={failed} />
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

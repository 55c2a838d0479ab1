import { errorMessages, type Article } from '@earmark/contract';
import { useTransition, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Notice } from '../../components';
import { retryArticle } from '../../playlist/articleActions';
import { retryCanHelp, upgradeCanHelp } from '../../utils/remedies';
import { styles } from './PlayerScreen.styles';

export function FailedArticle({ article, onUpgrade }: { article: Article; onUpgrade: () => void }): ReactNode {
  const [retrying, startRetry] = useTransition();
  const code = article.errorCode ?? 'SERVER_ERROR';
  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <View>
        <Notice icon="alert" title={article.error ?? errorMessages[code]} message={article.title} />
      </View>
      <View style={styles.remedies}>
        {retryCanHelp(code) && (
          <Button
            variant="outlined"
            label="Retry"
            busy={retrying}
            onPress={() => startRetry(() => retryArticle(article.id))}
          />
        )}
        {upgradeCanHelp(code) && <Button label="Upgrade" onPress={onUpgrade} />}
      </View>
    </ScrollView>
  );
}

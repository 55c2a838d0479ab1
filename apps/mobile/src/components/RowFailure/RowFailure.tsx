import type { Article } from '@earmark/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFailure, type Failure } from '../../hooks/useFailure';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { styles } from './RowFailure.styles';

/** Why an item failed, with whatever can be done about it. */
export function RowFailure({ message, advice, remedies }: Failure): ReactNode {
  return (
    <View style={styles.failure}>
      <View>
        <AppText variant="supporting">{message}</AppText>
        {advice ? (
          <AppText variant="supporting" color="inkSoft">
            {advice}
          </AppText>
        ) : null}
      </View>
      <View style={styles.remedies}>
        {remedies.map((remedy, place) => (
          <Button key={remedy.label} size="small" variant={place === 0 ? 'tinted' : 'plain'} {...remedy} />
        ))}
      </View>
    </View>
  );
}

export function ArticleRowFailure({ article }: { article: Article }): ReactNode {
  const failure = useFailure(article);
  return failure && <RowFailure {...failure} />;
}

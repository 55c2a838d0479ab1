import type { ErrorCode } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTransition, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Navigation } from '../../types/routes';
import { retryCanHelp, upgradeCanHelp } from '../../utils/remedies';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { styles } from './RowFailure.styles';

interface RowFailureProps {
  code: ErrorCode;
  message: string;
  onRetry: () => Promise<void>;
  onDelete: () => void;
}

/** Why an item failed, with whatever can be done about it. */
export function RowFailure({ code, message, onRetry, onDelete }: RowFailureProps): ReactNode {
  const navigation = useNavigation<Navigation>();
  const [retrying, startRetry] = useTransition();

  return (
    <View style={styles.failure}>
      <AppText variant="supporting" color="inkSoft">
        {message}
      </AppText>
      <View style={styles.remedies}>
        {retryCanHelp(code) ? (
          <Button size="small" variant="outlined" label="Retry" busy={retrying} onPress={() => startRetry(onRetry)} />
        ) : (
          <Button size="small" variant="outlined" label="Delete" onPress={onDelete} />
        )}
        {upgradeCanHelp(code) && (
          <Button size="small" variant="tinted" label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
        )}
      </View>
    </View>
  );
}

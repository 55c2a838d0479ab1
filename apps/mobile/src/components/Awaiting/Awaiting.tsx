import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Loading } from '../../hooks/useLoading';
import { useOffline } from '../../stores';
import { spacing } from '../../theme';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';

interface AwaitingProps extends Loading {
  /** What is on its way, such as "the voices". */
  subject: string;
}

/** Holds the place of content that has not arrived: a spinner, or the reason with a way to try again. */
export function Awaiting({ subject, failure, retry }: AwaitingProps): ReactNode {
  const offline = useOffline();
  const action = { label: 'Try again', onPress: retry, busy: !failure };
  if (offline)
    return <Notice icon="offline" title="You're offline" message={`Connect to see ${subject}.`} action={action} />;
  if (failure) return <Notice icon="alert" title={`Couldn't load ${subject}`} message={failure} action={action} />;
  return (
    <View style={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.huge }}>
      <Spinner size={28} label={`Loading ${subject}`} />
    </View>
  );
}

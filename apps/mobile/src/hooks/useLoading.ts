import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { explainFailure } from '../api';
import { onReconnect } from '../stores';

export interface Loading {
  /** Why the last attempt failed, in a listener's words. */
  failure?: string;
  retry: () => void;
}

/** Runs `load` whenever the screen comes into view or the connection returns. */
export function useLoading(load: () => Promise<unknown>): Loading {
  const [failure, setFailure] = useState<string>();

  const retry = useCallback(() => {
    setFailure(undefined);
    load().catch((error: unknown) => setFailure(explainFailure(error)));
  }, [load]);

  useFocusEffect(
    useCallback(() => {
      retry();
      return onReconnect(retry);
    }, [retry]),
  );

  return { failure, retry };
}

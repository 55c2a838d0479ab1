import { useNavigation } from '@react-navigation/native';
import type { Navigation } from '../types/routes';

/** Leaves a sheet for the Paywall, which would otherwise open beneath it. */
export function useUpgrade(closeSheet: () => void): () => void {
  const navigation = useNavigation<Navigation>();
  return () => {
    closeSheet();
    navigation.navigate('Paywall');
  };
}

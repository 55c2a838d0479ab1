import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToastClearanceStore } from '../stores';

/** Keeps toasts this far above the bottom safe area while the screen is in front, clear of its controls. */
export function useToastClearance(height: number): void {
  useFocusEffect(
    useCallback(() => {
      const claim = { height };
      useToastClearanceStore.setState({ claim });
      return () => useToastClearanceStore.setState((state) => (state.claim === claim ? { claim: undefined } : state));
    }, [height]),
  );
}

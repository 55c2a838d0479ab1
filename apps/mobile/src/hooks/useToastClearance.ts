import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** Undefined when the screen in front has not asked for any. */
export const useToastClearanceStore = create<{ claim?: { height: number } }>(() => ({}));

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

import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

/** Hands over what other apps share with Earmark, whether or not it was running. */
export function useIncomingShare(onShare: (text: string) => void): void {
  // Signing in sends the app to the background, which by default forgets the share.
  const { hasShareIntent, shareIntent, error, resetShareIntent } = useShareIntent({ resetOnBackground: false });

  const take = useEffectEvent(() => {
    // The library's `webUrl` stops at commas, brackets and non-Latin letters.
    onShare(shareIntent.text ?? '');
    resetShareIntent();
  });

  useEffect(() => {
    if (hasShareIntent || error) take();
  }, [hasShareIntent, shareIntent, error]);
}

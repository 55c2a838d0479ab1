import { useEffect } from 'react';

const arrived: string[] = [];

// Taken out of the address before the navigator reads it, so that a reload does not save it again.
if (location.pathname === '/share') {
  arrived.push(new URLSearchParams(location.search).get('text') ?? '');
  history.replaceState(null, '', '/');
}

/** In a browser, a share arrives as the address /share?text=. */
export function useIncomingShare(onShare: (text: string) => void): void {
  useEffect(() => {
    for (const text of arrived.splice(0)) onShare(text);
  }, [onShare]);
}

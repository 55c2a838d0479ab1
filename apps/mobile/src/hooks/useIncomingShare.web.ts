import { useEffect, useState } from 'react';

// Taken out of the address before the navigator reads it, so that a reload does not save it again.
function takeFromAddress(): string[] {
  if (location.pathname !== '/share') return [];
  const text = new URLSearchParams(location.search).get('text') ?? '';
  history.replaceState(null, '', '/');
  return [text];
}

/** In a browser, a share arrives as the address /share?text=. */
export function useIncomingShare(onShare: (text: string) => void): void {
  const [arrived] = useState(takeFromAddress);
  useEffect(() => arrived.splice(0).forEach((text) => onShare(text)), [arrived, onShare]);
}

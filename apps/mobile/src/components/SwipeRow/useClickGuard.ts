import type { RefObject } from 'react';

/** On a phone, a swipe cancels the press beneath it unaided. */
export const useClickGuard: (view: RefObject<unknown>, swiping: boolean) => void = () => undefined;

import { useLayoutEffect, type RefObject } from 'react';

function swallow(event: Event): void {
  event.stopPropagation();
}

/** A browser ends a mouse drag with a click, which would press whatever was dragged. */
export function useClickGuard(view: RefObject<unknown>, swiping: boolean): void {
  useLayoutEffect(() => {
    const element = view.current;
    if (!swiping || !(element instanceof HTMLElement)) return undefined;
    element.addEventListener('click', swallow, { capture: true });
    return () => element.removeEventListener('click', swallow, { capture: true });
  }, [view, swiping]);
}

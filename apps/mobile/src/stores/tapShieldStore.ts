import { create } from 'zustand';

/** Each raising is a new object, so that it gets its full time. */
export const useTapShieldStore = create<{ raising?: object }>(() => ({}));

/** For when something else takes the place of what was just tapped: it must not get the second tap of a double tap. */
export function raiseTapShield(): void {
  useTapShieldStore.setState({ raising: {} });
}

export function lowerTapShield(): void {
  useTapShieldStore.setState({ raising: undefined });
}

import type { ComponentType } from 'react';

export interface BannerProps {
  /** Opens the plans that remove ads. */
  onUpgrade: () => void;
}

export interface AdProvider {
  /** Fills the width of the slot, and chooses its own height. */
  Banner: ComponentType<BannerProps>;
}

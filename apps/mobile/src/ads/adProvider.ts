import type { AdProvider } from './adInterface';

/** No ad network is built in. A build supplies one by replacing this module through its STAND_INS setting. */
export const adProvider: AdProvider | null = null;

import type { ReactNode } from 'react';
import type { BannerProps } from '../../ads/adInterface';
import { adProvider } from '../../ads/adProvider';
import { useSubscriptionStore } from '../../stores';

export function AdSlot(props: BannerProps): ReactNode {
  const showsAds = useSubscriptionStore(({ entitlement }) => entitlement?.ads);
  return showsAds && adProvider ? <adProvider.Banner {...props} /> : null;
}

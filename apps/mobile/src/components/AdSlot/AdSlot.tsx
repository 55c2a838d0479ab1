import type { ReactNode } from 'react';
import type { BannerProps } from '../../ads/adInterface';
import { adProvider } from '../../ads/adProvider';
import { useSubscription } from '../../stores/subscription';

export function AdSlot(props: BannerProps): ReactNode {
  const showsAds = useSubscription(({ entitlement }) => entitlement?.ads);
  return showsAds && adProvider ? <adProvider.Banner {...props} /> : null;
}

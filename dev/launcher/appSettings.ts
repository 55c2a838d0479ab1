import { SIGN_IN_CLIENT_ID, SIGN_IN_PATH } from '../standIns/addresses';

const placeholderAds = 'src/ads/adProvider.ts=../../dev/app/placeholderAds.tsx';
const billingInMemory = 'src/billing/billing.ts=../../dev/app/memoryBilling.ts';

/** Build settings that point the app at the stand-ins. With no `apiUrl`, a web build calls the origin that served it. */
export function appSettings({ apiUrl = '', memoryBilling = false } = {}): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_GOOGLE_ISSUER: apiUrl + SIGN_IN_PATH,
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: SIGN_IN_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: SIGN_IN_CLIENT_ID,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: SIGN_IN_CLIENT_ID,
    STAND_INS: memoryBilling ? `${placeholderAds},${billingInMemory}` : placeholderAds,
  };
}

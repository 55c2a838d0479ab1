import { ResponseType, type AuthRequestConfig } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { clientId, applicationId } = Platform.select({
  ios: {
    clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    applicationId: Constants.expoConfig?.ios?.bundleIdentifier,
  },
  default: {
    clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    applicationId: Constants.expoConfig?.android?.package,
  },
});

/** Google gives installed apps a code, which PKCE lets them exchange without a secret. */
export const googleClient: AuthRequestConfig = {
  clientId: clientId ?? '',
  redirectUri: `${applicationId}:/oauthredirect`,
  responseType: ResponseType.Code,
  usePKCE: true,
};

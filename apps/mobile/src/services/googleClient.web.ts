import { ResponseType, type AuthRequestConfig } from 'expo-auth-session';

/** Google would want a secret in exchange for a web client's code, so the browser asks for the ID token itself. */
export const googleClient: AuthRequestConfig = {
  clientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
  redirectUri: `${location.origin}/sign-in`,
  responseType: ResponseType.IdToken,
  usePKCE: false,
};

import type { Article } from '@earmark/contract';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import { showToast } from '../stores';

/** Opens the page in the listener's own browser, where they may be signed in to its site. */
export async function openOriginal(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => showToast("Couldn't open a browser"));
}

export async function shareLink({ title, url }: Article): Promise<void> {
  try {
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
  } catch (error) {
    // A browser rejects when its share sheet is dismissed, and when it has none.
    if (error instanceof Error && error.name === 'AbortError') return;
    showToast((await setStringAsync(url)) ? 'Link copied' : "Couldn't share the link");
  }
}

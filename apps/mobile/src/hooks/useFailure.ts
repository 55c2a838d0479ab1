import { errorMessages, type Article } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import { useTransition } from 'react';
import { playArticle } from '../playback/listening';
import { retryArticle } from '../playlist/articleActions';
import { openOriginal } from '../playlist/articleLinks';
import { findArticle } from '../stores';
import type { Navigation } from '../types/routes';
import { retryCanHelp, upgradeCanHelp } from '../utils/remedies';
import { useMinutesReturned } from './useMinutesReturned';
import { useUpgrade } from './useUpgrade';

export interface Remedy {
  label: string;
  onPress: () => void;
  busy?: boolean;
}

export interface Failure {
  message: string;
  advice?: string;
  /** The one most likely to help comes first. */
  remedies: Remedy[];
}

/** What to say and offer if an article has failed. `onLeave` runs before a remedy opens another screen. */
export function useFailure(article: Article | undefined, onLeave: () => void = () => undefined): Failure | undefined {
  const navigation = useNavigation<Navigation>();
  const [busy, startRetry] = useTransition();
  const minutesReturned = useMinutesReturned(article);
  const upgrade = { label: 'Upgrade', onPress: useUpgrade(onLeave) };
  if (article?.state !== 'failed') return undefined;

  const { id: articleId, url } = article;
  const retry = { label: 'Retry', busy, onPress: () => startRetry(() => retryArticle(articleId)) };
  const original = { label: 'Open original', onPress: () => void openOriginal(url) };

  async function listen(): Promise<void> {
    await retryArticle(articleId);
    if (findArticle(articleId)?.state === 'failed') return;
    onLeave();
    playArticle(articleId);
    navigation.navigate('Player', { articleId }, { pop: true });
  }

  if (minutesReturned) {
    return {
      message: 'You have enough minutes now',
      remedies: [{ label: 'Listen', busy, onPress: () => startRetry(listen) }, original],
    };
  }
  const code = article.errorCode ?? 'SERVER_ERROR';
  const usual = retryCanHelp(code) ? [retry, original] : [original, retry];
  return {
    message: article.error ?? errorMessages[code],
    advice: article.advice ?? undefined,
    remedies: upgradeCanHelp(code) ? [upgrade, ...usual] : usual,
  };
}

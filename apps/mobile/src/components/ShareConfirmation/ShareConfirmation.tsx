import { siteOf, type Article } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useFailure, type Failure } from '../../hooks/useFailure';
import { dismissShare, useAccountStore, useArticle, useShareStore, type Share } from '../../stores';
import type { Navigation } from '../../types/routes';
import { MAKE_ROOM, waitingCanHelp } from '../../utils/remedies';
import type { ButtonProps } from '../Button';
import { Dialog } from '../Dialog';

type Card = Omit<ComponentProps<typeof Dialog>, 'visible' | 'onClose'>;

const done: ButtonProps = { label: 'Done', onPress: dismissShare };

function leaving(label: string, go: () => void): ButtonProps {
  return {
    label,
    onPress() {
      dismissShare();
      go();
    },
  };
}

function savedForLater(icon: Card['icon'], message: string): Card {
  return { icon, tone: 'caution', title: 'Saved for later', message, actions: [done] };
}

interface Surroundings {
  navigation: Navigation;
  article: Article | undefined;
  /** The e-mail address of the account that the device holds. */
  owner: string | undefined;
}

function cardFor({ url, outcome }: Share, { navigation, article, owner }: Surroundings): Card {
  const site = url && siteOf(url);
  const name = article?.estMinutes ? article.title : site;
  switch (outcome.kind) {
    case 'saving':
      return { icon: 'link', title: 'Saving…', message: site, actions: [{ ...done, busy: true }] };
    case 'saved':
    case 'duplicate':
      return {
        icon: 'tick',
        tone: 'positive',
        title: outcome.kind === 'saved' ? 'Saved to playlist' : 'Already saved',
        message: outcome.kind === 'saved' ? name : 'It moved to the top of your playlist.',
        actions: [
          leaving('Listen now', () => navigation.navigate('Player', { articleId: outcome.articleId }, { pop: true })),
          { ...done, variant: 'plain' },
        ],
      };
    case 'queued':
      return savedForLater('offline', `This link from ${site} joins your playlist when you're back online.`);
    case 'signedOut':
      return {
        icon: 'link',
        title: 'Sign in to finish saving',
        message: owner
          ? `Your session has ended. This link from ${site} is waiting for ${owner}.`
          : `This link from ${site} joins your playlist as soon as you do.`,
        actions: [{ ...done, label: 'OK' }],
      };
    case 'discarded':
      return {
        icon: 'alert',
        tone: 'caution',
        title: "Couldn't save this link",
        message: 'The account it was meant for is no longer on this device. Sign in, then share it again.',
        actions: [{ ...done, label: 'OK' }],
      };
    case 'noLink':
      return {
        icon: 'link',
        tone: 'caution',
        title: 'No link found',
        message: 'Earmark reads web articles. Share the page itself, or text that includes its address.',
        actions: [{ ...done, label: 'OK' }],
      };
    case 'refused':
      if (outcome.refusal.code === 'PLAYLIST_FULL') {
        return {
          icon: 'alert',
          tone: 'caution',
          title: outcome.refusal.message,
          message: `${MAKE_ROOM} This link waits until then.`,
          actions: [
            leaving('Upgrade', () => navigation.navigate('Paywall')),
            { ...done, label: 'Not now', variant: 'plain' },
          ],
        };
      }
      return waitingCanHelp(outcome.refusal.code)
        ? savedForLater(
            'timer',
            `Earmark is having trouble. This link from ${site} joins your playlist as soon as it can.`,
          )
        : {
            icon: 'alert',
            tone: 'critical',
            title: "Couldn't save this link",
            message: outcome.refusal.message,
            actions: [{ ...done, label: 'OK' }],
          };
  }
}

function failureCard({ message, advice, remedies }: Failure): Card {
  const actions = [...remedies, done].map((action, place): ButtonProps => ({
    ...action,
    variant: place === 0 ? 'filled' : 'plain',
  }));
  return { icon: 'alert', tone: 'caution', title: message, message: advice, actions };
}

/** The card that answers a share. It follows the saved article for as long as it is open. */
export function ShareConfirmation(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { share, visible } = useShareStore();
  const article = useArticle(share && 'articleId' in share.outcome ? share.outcome.articleId : '');
  const owner = useAccountStore(({ account }) => account?.email);
  const failure = useFailure(article, dismissShare);
  if (!share) return null;

  const card = failure ? failureCard(failure) : cardFor(share, { navigation, article, owner });
  return <Dialog visible={visible} onClose={dismissShare} {...card} />;
}

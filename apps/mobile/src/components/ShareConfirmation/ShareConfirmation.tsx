import { siteOf } from '@earmark/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { dismissShare, useShareStore, type Share } from '../../stores';
import type { Navigation } from '../../types/routes';
import { MAKE_ROOM } from '../../utils/remedies';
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

function cardFor({ url, outcome }: Share, navigation: Navigation): Card {
  const site = url && siteOf(url);
  switch (outcome.kind) {
    case 'saving':
      return { icon: 'link', title: 'Saving…', message: site, actions: [{ ...done, busy: true }] };
    case 'saved':
    case 'duplicate':
      return {
        icon: 'tick',
        tone: 'positive',
        title: 'Saved to playlist',
        message: outcome.kind === 'saved' ? site : 'It was already there, so it moved to the top.',
        actions: [
          leaving('Listen now', () => navigation.navigate('Player', { articleId: outcome.articleId }, { pop: true })),
          { ...done, variant: 'plain' },
        ],
      };
    case 'queued':
      return {
        icon: 'offline',
        tone: 'caution',
        title: 'Saved for later',
        message: `This link from ${site} joins your playlist when you're back online.`,
        actions: [done],
      };
    case 'signedOut':
      return {
        icon: 'link',
        title: 'Sign in to finish saving',
        message: `This link from ${site} joins your playlist as soon as you do.`,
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
      return outcome.refusal.code === 'PLAYLIST_FULL'
        ? {
            icon: 'alert',
            tone: 'caution',
            title: outcome.refusal.message,
            message: MAKE_ROOM,
            actions: [
              leaving('Upgrade', () => navigation.navigate('Paywall')),
              { ...done, label: 'Not now', variant: 'plain' },
            ],
          }
        : {
            icon: 'alert',
            tone: 'critical',
            title: "Couldn't save this link",
            message: outcome.refusal.message,
            actions: [{ ...done, label: 'OK' }],
          };
  }
}

export function ShareConfirmation(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { share, visible } = useShareStore();
  return share && <Dialog visible={visible} onClose={dismissShare} {...cardFor(share, navigation)} />;
}

import { siteOf } from '@earmark/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components';
import { useAccountStore, useQueuedSavesStore, type QueuedSave } from '../../stores';

const PURPOSE = 'Save any web article and hear it read aloud, in the voice you like, at exactly your speed.';

function whatWaits([first, ...others]: QueuedSave[], owner: string | undefined): string | undefined {
  if (!first) return undefined;
  const [links, them] =
    others.length > 0 ? [`${others.length + 1} links are`, 'them'] : [`A link from ${siteOf(first.url)} is`, 'it'];
  return owner
    ? `${links} waiting for that account. Signing in as someone else discards ${them}.`
    : `${links} waiting for you to sign in.`;
}

/** The app's purpose or, after a session has ended, whose it was; and any links that wait. */
export function WhySignIn(): ReactNode {
  const owner = useAccountStore(({ account }) => account?.email);
  const waiting = useQueuedSavesStore(({ saves }) => whatWaits(saves, owner));
  return (
    <>
      <AppText variant="article" color="inkSoft" centred>
        {owner ? `Your session has ended. Sign in again as ${owner}.` : PURPOSE}
      </AppText>
      {waiting ? <AppText centred>{waiting}</AppText> : null}
    </>
  );
}

import { hasSubscription } from '@earmark/contract';
import type { ReactNode } from 'react';
import { deleteAccount, signOut } from '../../account/session';
import { OptionRow, RowGroup } from '../../components';
import { useAccountStore, useSubscriptionStore } from '../../stores';
import { AskFirstRow } from './AskFirstRow';

const DELETION =
  "Your playlist, audio and settings will be erased. Each of your other devices empties itself when it next reaches the server, if that is within 30 days. This can't be undone.";

export function AccountRows(): ReactNode {
  const { account } = useAccountStore();
  const subscribed = useSubscriptionStore(({ entitlement }) => entitlement !== null && hasSubscription(entitlement));
  return (
    <RowGroup title="Account">
      <OptionRow icon="person" title="Signed in with Google" detail={account?.email} />
      <AskFirstRow
        icon="leave"
        title="Sign out"
        consequence="Downloads and links waiting to be saved will be removed from this device. Your playlist stays in your account."
        action={signOut}
      />
      <AskFirstRow
        destructive
        icon="alert"
        title="Delete account"
        consequence={subscribed ? `Your subscription will be cancelled. ${DELETION}` : DELETION}
        action={deleteAccount}
      />
    </RowGroup>
  );
}

import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useCloudStatus, useTokenProblem } from '@/context/session';
import { CLOUD_DISABLED_TEXT, describeAccountProblem } from '@/lib/session/describeAccountProblem';

import { AccountMenuButton } from './AccountMenuButton';
import { AccountSummary } from './AccountSummary';
import { SignedInCard } from './SignedInCard';
import { useSignOut } from './useSignOut';

function CloudDisabledCard(): ReactElement {
  const account = useAccount();
  const signOut = useSignOut();
  const { title, message } = CLOUD_DISABLED_TEXT;
  return (
    <Card>
      <AccountSummary icon={CloudOff} tone="neutral" title={title} detail={message}>
        {account && <AccountMenuButton email={account.email} />}
      </AccountSummary>
      {account && <Button variant="neutral" label="Sign out" onPress={() => void signOut()} />}
    </Card>
  );
}

function SignedOutCard(): ReactElement {
  const tokenProblem = useTokenProblem();
  return (
    <Card>
      <AccountSummary
        icon={Cloud}
        tone="info"
        title="Cloud saving"
        detail="Back up your links and open them on your other devices."
      />
      {tokenProblem && (
        <Notice tone="warning" icon={LogOut} {...describeAccountProblem(tokenProblem)} />
      )}
      <Button variant="secondary" label="Sign in" onPress={() => router.navigate('/sign-in')} />
    </Card>
  );
}

/** The account and sync area of Settings. */
export function AccountCard(): ReactElement {
  const account = useAccount();
  if (useCloudStatus() === 'disabled') return <CloudDisabledCard />;
  return account ? (
    <SignedInCard userId={account.userId} email={account.email} />
  ) : (
    <SignedOutCard />
  );
}

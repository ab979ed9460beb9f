import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useAccount } from '@/context/session';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { useOfferUpload } from './useOfferUpload';

export function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  const isSignedIn = useAccount() !== null;
  const offerUpload = useOfferUpload();

  // Also closes the screen when a URL opens it over an existing session.
  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  return (
    <StackScreen title="Sign in">
      <ScreenScrollView>
        {isCodeSent ? (
          <CodeForm
            email={email}
            onSignedIn={() => void offerUpload()}
            onChangeEmail={() => setProgress({ email, isCodeSent: false })}
          />
        ) : (
          <EmailForm
            initialEmail={email}
            onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

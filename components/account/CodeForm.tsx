import { useForm, useSelector } from '@tanstack/react-form';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useSessionStore } from '@/context/session';
import { hasErrorCode } from '@/lib/api/problem';
import type { AccountProblem } from '@/lib/session/sessionStore';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  codeSchema,
  describeRejectedCode,
} from '@/lib/session/signInInput';

import { AccountProblemNotice } from './AccountProblemNotice';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SignInHeader } from './SignInHeader';

const RESEND_DELAY_MS = 30_000;

interface CodeFormProps {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onSignedIn, onChangeEmail }: CodeFormProps): ReactElement {
  const sessionStore = useSessionStore();
  const [mail, setMail] = useState(() => ({ sentAtMs: Date.now(), isResent: false }));
  const [resendAtMs, setResendAtMs] = useState(mail.sentAtMs + RESEND_DELAY_MS);
  const [problem, setProblem] = useState<AccountProblem | null>(null);
  const [codeError, setCodeError] = useState<string>();

  const form = useForm({
    defaultValues: { code: '' },
    onSubmit: async ({ value, formApi }) => {
      const newProblem = await sessionStore.signIn(email, value.code);
      if (!newProblem) return onSignedIn();
      if (newProblem.kind === 'tooManyAttempts')
        setResendAtMs(Date.now() + newProblem.retryAfterMs);
      if (!hasErrorCode(newProblem, 'invalid_code')) return setProblem(newProblem);
      formApi.reset();
      setProblem(null);
      setCodeError(describeRejectedCode(Date.now() - mail.sentAtMs));
    },
  });
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  function updateCode(code: string): void {
    // A further submit of the same code would use up one of the five attempts.
    if (isSubmitting || code === form.getFieldValue('code')) return;
    setCodeError(undefined);
    form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH) void form.handleSubmit();
  }

  async function resendCode(): Promise<void> {
    const newProblem = await sessionStore.requestCode(email);
    setProblem(newProblem);
    if (newProblem) return;
    form.reset();
    setCodeError(undefined);
    setMail({ sentAtMs: Date.now(), isResent: true });
    setResendAtMs(Date.now() + RESEND_DELAY_MS);
  }

  return (
    <>
      <SignInHeader icon={Mail} title="Check your email">
        We sent {mail.isResent ? 'a new code' : 'a code'} to <Text weight="semibold">{email}</Text>.
        It works for {CODE_LIFETIME_MIN} minutes.
      </SignInHeader>
      <Card>
        <form.Field name="code" validators={{ onSubmit: codeSchema }}>
          {({ state }) => (
            <CodeField
              code={state.value}
              error={state.meta.errors[0]?.message ?? codeError}
              onChange={updateCode}
            />
          )}
        </form.Field>
        {problem && <AccountProblemNotice problem={problem} />}
        <Button
          label="Verify code"
          isLoading={isSubmitting}
          onPress={() => void form.handleSubmit()}
        />
      </Card>
      <View>
        <ResendButton key={resendAtMs} availableAtMs={resendAtMs} onResend={resendCode} />
        <Button variant="link" label="Use another address" onPress={onChangeEmail} />
      </View>
    </>
  );
}

import { useForm, useSelector } from '@tanstack/react-form';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { useSessionStore } from '@/context/session';
import { hasErrorCode } from '@/lib/api/problem';
import type { AccountProblem } from '@/lib/session/sessionStore';
import { CODE_LENGTH, emailSchema, INVALID_EMAIL_MESSAGE } from '@/lib/session/signInInput';

import { AccountProblemNotice } from './AccountProblemNotice';
import { SignInHeader } from './SignInHeader';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const sessionStore = useSessionStore();
  const [problem, setProblem] = useState<AccountProblem | null>(null);
  const form = useForm({
    defaultValues: { email: initialEmail },
    listeners: { onChange: () => setProblem(null) },
    onSubmit: async ({ value }) => {
      const email = emailSchema.parse(value.email);
      const newProblem = await sessionStore.requestCode(email);
      setProblem(newProblem);
      if (!newProblem) onCodeSent(email);
    },
  });
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const isEmailRejected = problem !== null && hasErrorCode(problem, 'validation_failed');

  function submitForm(): void {
    // A second request would invalidate the first code.
    if (!isSubmitting) void form.handleSubmit();
  }

  return (
    <>
      <SignInHeader icon={Cloud} title="Your links on every device">
        We’ll email you a {CODE_LENGTH}-digit code. There’s no password, and your first sign-in
        creates your account.
      </SignInHeader>
      <Card>
        <form.Field name="email" validators={{ onSubmit: emailSchema }}>
          {({ state, handleChange }) => (
            <TextField
              label="Email address"
              placeholder="name@company.com"
              autoFocus
              autoCapitalize="none"
              autoComplete="email"
              inputMode="email"
              enterKeyHint="send"
              value={state.value}
              error={isEmailRejected ? INVALID_EMAIL_MESSAGE : state.meta.errors[0]?.message}
              onChangeText={handleChange}
              onSubmitEditing={submitForm}
            />
          )}
        </form.Field>
        {problem && !isEmailRejected && <AccountProblemNotice problem={problem} />}
        <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
      </Card>
    </>
  );
}

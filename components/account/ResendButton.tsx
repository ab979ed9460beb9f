import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

const RESEND_DELAY_S = 30;

interface ResendButtonProps {
  sentAtMs: number;
  onResend: () => Promise<void>;
}

/** Counts down from `sentAtMs` by the clock, since timers pause while the mail app is open. */
export function ResendButton({ sentAtMs, onResend }: ResendButtonProps): ReactElement {
  const [nowMs, setNowMs] = useState(sentAtMs);
  const [isSending, setIsSending] = useState(false);
  const remainingS = RESEND_DELAY_S - Math.floor(Math.max(0, nowMs - sentAtMs) / 1000);
  const isWaiting = remainingS > 0;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    await onResend();
    setIsSending(false);
  }

  if (isWaiting) {
    return (
      <Text color="muted" isTabular className="min-h-11 py-[11px] text-center">
        Send a new code in {remainingS} s
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label="Send a new code"
      isLoading={isSending}
      onPress={() => void resendCode()}
    />
  );
}

import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface ResendButtonProps {
  availableAtMs: number;
  onResend: () => Promise<void>;
}

function formatCountdown(durationS: number): string {
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}

/** Counts down to `availableAtMs` by the clock, since timers pause while the mail app is open. */
export function ResendButton({ availableAtMs, onResend }: ResendButtonProps): ReactElement {
  const [nowMs, setNowMs] = useState(() => Date.now());
  const [isSending, setIsSending] = useState(false);
  const remainingS = Math.ceil((availableAtMs - nowMs) / 1000);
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
        Send a new code in {formatCountdown(remainingS)}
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

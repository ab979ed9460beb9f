import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/useShowToast';
import { useSessionStore } from '@/context/session';
import type { AccountProblem } from '@/lib/session/sessionStore';

import { AccountProblemNotice } from './AccountProblemNotice';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const sessionStore = useSessionStore();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [problem, setProblem] = useState<AccountProblem | null>(null);

  async function deleteAccount(): Promise<void> {
    setIsDeleting(true);
    const newProblem = await sessionStore.deleteAccount();
    setIsDeleting(false);
    setProblem(newProblem);
    if (newProblem) return;
    onClose();
    showToast({ tone: 'success', message: 'Account deleted' });
  }

  return (
    <Sheet title="Delete your account?" onClose={onClose}>
      <Text color="muted" className="pb-1">
        Your account and its links are removed from the cloud for good. The links on this device
        stay here.
      </Text>
      {problem && <AccountProblemNotice problem={problem} />}
      <Button
        variant="danger"
        label="Delete account"
        isLoading={isDeleting}
        onPress={() => void deleteAccount()}
      />
      <Button variant="quiet" label="Cancel" isDisabled={isDeleting} onPress={onClose} />
    </Sheet>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { WRITE_ERROR_MESSAGES, type WriteError } from '@/lib/storage/writeResult';

export function WriteErrorMessage({ error }: { error: WriteError }): ReactElement {
  return <InlineMessage tone="danger" icon={CircleAlert} message={WRITE_ERROR_MESSAGES[error]} />;
}

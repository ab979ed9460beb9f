import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { WRITE_ERROR_MESSAGES, type WriteError } from '@/lib/storage/writeResult';

import { InlineMessage } from './InlineMessage';

export function WriteErrorMessage({ error }: { error: WriteError }): ReactElement {
  return <InlineMessage tone="danger" icon={CircleAlert} message={WRITE_ERROR_MESSAGES[error]} />;
}

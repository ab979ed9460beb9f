import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { LinkPlan } from '@/lib/link/schema';

interface SaveSheetProps {
  plan: LinkPlan;
  onClose: () => void;
}

export function SaveSheet({ onClose }: SaveSheetProps): ReactElement {
  return <Sheet title="Save link" onClose={onClose} />;
}

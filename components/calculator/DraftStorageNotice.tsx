import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDraftStorageProblem } from '@/context/draft';
import type { ProblemText } from '@/lib/format/problemText';
import type { StorageProblem } from '@/lib/storage/persistedStore';

const TEXTS: Record<StorageProblem, ProblemText> = {
  unreadable: {
    title: 'The form you last had open could not be read',
    message: 'Saved links are not affected. Save your work before you close Clearhop.',
  },
  writeFailed: {
    title: 'This form could not be stored',
    message: 'Free up some storage, then save it before you close Clearhop.',
  },
};

export function DraftStorageNotice(): ReactNode {
  const problem = useDraftStorageProblem();
  return problem && <Notice tone="warning" icon={TriangleAlert} {...TEXTS[problem]} />;
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { CAVEAT_TEXTS, type ExpectedLevel } from '@/lib/align/expectedLevel';

export function ExpectedLevelCaveats({ rxDbm, caveats }: ExpectedLevel): ReactNode {
  const messages =
    rxDbm === null
      ? ['For an expected level, complete the fields in the Calculator.']
      : caveats.map((caveat) => CAVEAT_TEXTS[caveat].sentence);
  return messages.map((message, index) => (
    <InlineMessage key={index} tone="warning" icon={TriangleAlert} message={message} />
  ));
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useSettings } from '@/context/settings';
import { describeClearance } from '@/lib/path/describeClearance';
import type { PathAnalysis } from '@/lib/path/pathAnalysis';
import { listPathWarnings } from '@/lib/path/pathWarnings';

/** Why a path is not clear, and what the verdict may have missed. */
export function PathRemarks({ pathAnalysis }: { pathAnalysis: PathAnalysis }): ReactElement {
  const settings = useSettings();
  return (
    <>
      {pathAnalysis.clearanceStatus !== 'clear' && (
        <InlineMessage tone="neutral" message={describeClearance(pathAnalysis, settings)} />
      )}
      {listPathWarnings(pathAnalysis, settings).map((warning, index) => (
        <InlineMessage key={index} tone="warning" icon={TriangleAlert} message={warning} />
      ))}
    </>
  );
}

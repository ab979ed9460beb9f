import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useSettings } from '@/context/settings';
import { describeClearance, describeTerrainSources } from '@/lib/clearance/describeClearance';
import type { PathAnalysis } from '@/lib/clearance/pathAnalysis';
import { listPathWarnings } from '@/lib/clearance/pathWarnings';

/** The terrain sources of a clear path or the cause of any other status, and the path warnings. */
export function PathRemarks({ pathAnalysis }: { pathAnalysis: PathAnalysis }): ReactElement {
  const settings = useSettings();
  const remark =
    pathAnalysis.clearanceStatus === 'clear'
      ? `Terrain: ${describeTerrainSources(pathAnalysis.sources)}`
      : describeClearance(pathAnalysis, settings);
  return (
    <>
      <InlineMessage tone="neutral" message={remark} />
      {listPathWarnings(pathAnalysis, settings).map((warning, index) => (
        <InlineMessage key={index} tone="warning" icon={TriangleAlert} message={warning} />
      ))}
    </>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClearanceBadge } from '@/components/profile/ClearanceBadge';
import { Figure } from '@/components/ui/Figure';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useDeferredAnalysis } from '@/context/analysis';
import { useSettings } from '@/context/settings';
import { getClearanceStatus } from '@/lib/clearance/pathAnalysis';

import { listKeyFigures } from './keyFigures';

/** The clearance status and key figures in one line, shown once the profile card has scrolled away. */
export function SummaryLine(): ReactElement {
  const settings = useSettings();
  const analysis = useDeferredAnalysis();
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      role="summary"
      aria-label="Summary"
      className={`absolute inset-x-0 top-0 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-1 border-y border-border bg-surface py-1 ${isNarrow ? 'px-2' : 'px-4'}`}
    >
      <ClearanceBadge status={getClearanceStatus(analysis.pathAnalysis)} wording="short" />
      {listKeyFigures(analysis, settings).map(({ label, text }) => (
        <Figure
          key={label}
          variant={isNarrow ? 'unit' : 'detail'}
          weight="semibold"
          label={label}
          text={text}
        />
      ))}
    </View>
  );
}

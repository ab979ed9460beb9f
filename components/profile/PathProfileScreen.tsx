import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useLinkAnalysis } from '@/context/analysis';
import { useDraft, useDraftPath } from '@/context/draft';
import type { Path } from '@/lib/link/sites';

import { AllowancesCard } from './AllowancesCard';
import { ChartCard } from './ChartCard';
import { CriticalPointCard } from './CriticalPointCard';
import { GapNotice } from './GapNotice';
import { HeightsCard } from './HeightsCard';
import { ObstaclesCard } from './ObstaclesCard';
import { TerrainSourceNote } from './TerrainSourceNote';

function PathCards({ path }: { path: Path }): ReactElement {
  const { pathAnalysis } = useLinkAnalysis();
  return (
    <>
      <ChartCard pathAnalysis={pathAnalysis} />
      {pathAnalysis?.hasGaps && <GapNotice />}
      <HeightsCard pathAnalysis={pathAnalysis} />
      <ObstaclesCard path={path} />
      <AllowancesCard />
      {pathAnalysis?.criticalPoint && (
        <CriticalPointCard criticalPoint={pathAnalysis.criticalPoint} />
      )}
      {pathAnalysis && <TerrainSourceNote sources={pathAnalysis.sources} />}
    </>
  );
}

export function PathProfileScreen(): ReactElement {
  const name = useDraft((draft) => draft.name.trim());
  const path = useDraftPath();
  return (
    <StackScreen title="Path profile" subtitle={name || 'New link'}>
      <ScreenScrollView>
        {path ? (
          <PathCards path={path} />
        ) : (
          <EmptyState
            title="No path yet"
            message="Enter two sites to see the terrain between them and how high the antennas must go."
            action={{ label: 'Enter sites', onPress: navigateBack }}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useDraft, useDraftPath } from '@/context/draft';
import { getDraftTitle } from '@/lib/draft/draft';

import { ChartCard } from './ChartCard';
import { ClearanceInputsCard } from './ClearanceInputsCard';
import { CriticalPointCard } from './CriticalPointCard';
import { GapNotice } from './GapNotice';
import { HeightsCard } from './HeightsCard';
import { ObstaclesCard } from './ObstaclesCard';
import { TerrainSourceNote } from './TerrainSourceNote';
import { useClearanceAnalysis } from './useClearanceAnalysis';

/** `children` go between the cards, and do not re-render with them while a slider moves. */
function AnalysisCards({ children }: PropsWithChildren): ReactElement {
  const pathAnalysis = useClearanceAnalysis();
  const criticalPoint = pathAnalysis?.criticalPoint;
  return (
    <>
      <ChartCard pathAnalysis={pathAnalysis} />
      {pathAnalysis?.hasGaps && <GapNotice />}
      <HeightsCard pathAnalysis={pathAnalysis} />
      {children}
      {criticalPoint && (
        <CriticalPointCard {...criticalPoint.position} distKm={criticalPoint.distKm} />
      )}
      {pathAnalysis && <TerrainSourceNote sources={pathAnalysis.sources} />}
    </>
  );
}

export function PathProfileScreen(): ReactElement {
  const linkTitle = useDraft(getDraftTitle);
  const path = useDraftPath();
  return (
    <StackScreen title="Path profile" subtitle={linkTitle}>
      {/* From iOS 26, a drag to the right on the chart or a slider would also go back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <ScreenScrollView>
        {path ? (
          <AnalysisCards>
            <ObstaclesCard path={path} />
            <ClearanceInputsCard />
          </AnalysisCards>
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

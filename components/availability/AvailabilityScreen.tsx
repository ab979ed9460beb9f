import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { CALCULATOR_ACTION } from '@/components/ui/navigation';
import { StackScreen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { DeferredAnalysisProvider } from '@/context/analysis';
import { useDraft, useDraftPath } from '@/context/draft';
import { AVAILABILITY_METHODS_TEXT } from '@/lib/availability/describeAvailability';
import { getDraftTitle } from '@/lib/draft/draft';

import { AntennaComparisonCard } from './AntennaComparisonCard';
import { CapacityCard } from './CapacityCard';
import { InputsCard } from './InputsCard';
import { StaleClimateNotice } from './StaleClimateNotice';
import { SuggestionsCard } from './SuggestionsCard';
import { SummaryCard } from './SummaryCard';

export function AvailabilityScreen(): ReactElement {
  const title = useDraft(getDraftTitle);
  const path = useDraftPath();
  return (
    <StackScreen title="Availability" subtitle={title}>
      {path ? (
        <DeferredAnalysisProvider>
          <ScreenScrollView>
            <StaleClimateNotice />
            <SummaryCard />
            <SuggestionsCard />
            <CapacityCard />
            <AntennaComparisonCard />
            <InputsCard />
            <Text variant="label" color="muted" className="px-1">
              {AVAILABILITY_METHODS_TEXT}
            </Text>
          </ScreenScrollView>
        </DeferredAnalysisProvider>
      ) : (
        <EmptyState
          title="No path yet"
          message="Enter two sites to see how much of the year the link stays up."
          action={CALCULATOR_ACTION}
        />
      )}
    </StackScreen>
  );
}

import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { DeferredAnalysisProvider } from '@/context/analysis';
import { useDraftFormState } from '@/context/draft';

import { AimingCard } from './AimingCard';
import { BudgetCard } from './BudgetCard';
import { DraftStorageNotice } from './DraftStorageNotice';
import { KEY_FIGURES_OFFSET_PT, ProfileCard } from './ProfileCard';
import { RadioCard } from './RadioCard';
import { SiteCard } from './SiteCard';
import { SummaryLine } from './SummaryLine';
import { TopBar } from './TopBar';

/**
 * Keeps the fields still when the remarks of the profile card, at index 0, change its height. Near
 * the top of the page, the card stays in view instead.
 */
const SCROLL_ANCHORING = { minIndexForVisible: 1, autoscrollToTopThreshold: 24 };

/** Takes the cards as `children`, so that showing the summary line does not re-render them. */
function SummarizedScrollView({ children }: PropsWithChildren): ReactElement {
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  return (
    <View className="flex-1">
      <ScreenScrollView
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={({ nativeEvent }) =>
          setIsSummaryVisible(nativeEvent.contentOffset.y > KEY_FIGURES_OFFSET_PT)
        }
      >
        {children}
      </ScreenScrollView>
      {isSummaryVisible && <SummaryLine />}
    </View>
  );
}

export function CalculatorScreen(): ReactElement {
  const draftKey = useDraftFormState((state) => state.draftKey);
  return (
    <Screen>
      <TopBar />
      <DeferredAnalysisProvider key={draftKey}>
        <SummarizedScrollView>
          <ProfileCard />
          <DraftStorageNotice />
          <SiteCard siteId="A" />
          <SiteCard siteId="B" />
          <RadioCard />
          <AimingCard />
          <BudgetCard />
        </SummarizedScrollView>
      </DeferredAnalysisProvider>
    </Screen>
  );
}

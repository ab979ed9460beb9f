import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { AvailabilityRow } from '@/components/availability/AvailabilityRow';
import { UnusedGainWarning } from '@/components/availability/UnusedGainWarning';
import { Card } from '@/components/ui/Card';
import { RowList } from '@/components/ui/Row';
import { useLinkAnalysis } from '@/context/analysis';
import { useDraft } from '@/context/draft';
import { formatFigure } from '@/lib/format/figures';
import { formatObstructionLoss } from '@/lib/format/obstructionLoss';
import { getEntryValue } from '@/lib/input/numberEntry';
import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';

import { LevelCaveats } from './LevelCaveats';
import { ResultRow, ResultsHeader, SiteResultRow } from './ResultRow';

interface BudgetTableProps {
  plan: DraftPlan;
  analysis: LinkAnalysis;
}

const BudgetTable = memo(function BudgetTable({ plan, analysis }: BudgetTableProps): ReactElement {
  const { results, budget } = analysis;
  const txPowerDbm = getEntryValue(plan.txPowerDbm);
  const extraLossDb = getEntryValue(plan.extraLossDb);
  const receivedPower = formatFigure(results.rxDbm, 'dBm');
  return (
    <Card variant="rows">
      <RowList>
        <ResultsHeader title="Link budget" />
        <ResultRow label="Transmit power" text={formatFigure(txPowerDbm, 'dBm')} />
        <View>
          <SiteResultRow
            label="Antenna gain"
            textA={formatFigure(results.siteA.gainDbi, 'dBi')}
            textB={formatFigure(results.siteB.gainDbi, 'dBi')}
          />
          <UnusedGainWarning className="pb-2" />
        </View>
        <ResultRow label="Free-space path loss" text={formatFigure(results.fsplDb, 'dB')} />
        <ResultRow label="Extra losses" text={formatFigure(extraLossDb, 'dB')} />
        <SiteResultRow
          isEmphasized
          label="Received power"
          textA={receivedPower}
          textB={receivedPower}
        />
        <ResultRow label="Gases" text={formatFigure(budget.gasLossDb, 'dB')} />
        <ResultRow label="Obstruction" text={formatObstructionLoss(budget)} />
        <View>
          <ResultRow
            isEmphasized
            label="Expected on site"
            text={formatFigure(budget.expectedRxDbm, 'dBm')}
          />
          <LevelCaveats className="pb-2" />
        </View>
        <ResultRow label="Fade margin" text={formatFigure(budget.fadeMarginDb, 'dB')} />
        <SiteResultRow
          label="EIRP"
          textA={formatFigure(budget.eirpADbm, 'dBm')}
          textB={formatFigure(budget.eirpBDbm, 'dBm')}
        />
        <AvailabilityRow />
      </RowList>
    </Card>
  );
});

/** Deferred, so that the typed text and the key figures render before this long table. */
export function BudgetCard(): ReactElement {
  const plan = useDeferredValue(useDraft((draft) => draft.plan));
  const analysis = useDeferredValue(useLinkAnalysis());
  return <BudgetTable plan={plan} analysis={analysis} />;
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AvailabilityRow } from '@/components/availability/AvailabilityRow';
import { UnusedGainWarning } from '@/components/availability/UnusedGainWarning';
import { Card } from '@/components/ui/Card';
import { RowList } from '@/components/ui/Row';
import { useDeferredAnalysis } from '@/context/analysis';
import { formatFigure } from '@/lib/format/figures';
import { formatObstructionLoss } from '@/lib/format/obstructionLoss';
import { getEntryValue } from '@/lib/input/numberEntry';

import { LevelCaveats } from './LevelCaveats';
import { ResultRow, ResultsHeader, SiteResultRow } from './ResultRow';

export function BudgetCard(): ReactElement {
  const { plan, results, budget } = useDeferredAnalysis();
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
}

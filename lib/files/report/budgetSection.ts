import { formatFigure } from '@/lib/format/figures';
import { formatCompactNumber } from '@/lib/format/numbers';
import { formatObstructionLoss } from '@/lib/format/obstructionLoss';
import { getApplicableDatasheetGain } from '@/lib/link/antennaGain';
import { NEAR_FIELD_WARNING } from '@/lib/link/levelCaveats';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import { renderBoldRow, renderRow, renderSection, renderTable, renderWarning } from './elements';
import type { Markup } from './markup';
import type { Report } from './report';

export function getExpectedLevelLabel({ analysis }: Report): string {
  return `Expected on site${analysis.budget.isTerrainChecked ? '' : ', terrain not checked'}`;
}

function renderGainRow({ link, analysis }: Report, siteId: SiteId): Markup {
  const site = link[`site${siteId}`];
  const origin =
    getApplicableDatasheetGain(site, link.freqGHz) === null
      ? `at ${formatCompactNumber(site.efficiencyPct)}% efficiency`
      : 'from the datasheet';
  return renderRow(
    `Antenna gain ${siteId}, ${origin}`,
    formatFigure(analysis.results[`site${siteId}`].gainDbi, 'dBi'),
  );
}

export function renderBudgetSection(report: Report): Markup {
  const {
    link,
    analysis: { results, budget },
  } = report;
  const eirpTexts = [budget.eirpADbm, budget.eirpBDbm].map((eirp) => formatFigure(eirp, 'dBm'));
  return renderSection('Link budget', [
    renderTable('values', [
      renderRow('Transmit power', formatFigure(link.txPowerDbm, 'dBm')),
      SITE_IDS.map((siteId) => renderGainRow(report, siteId)),
      renderRow('Free-space path loss', formatFigure(results.fsplDb, 'dB')),
      renderRow('Extra losses', formatFigure(link.extraLossDb, 'dB')),
      renderBoldRow('Received power in free space', formatFigure(results.rxDbm, 'dBm')),
      renderRow('Gases', formatFigure(budget.gasLossDb, 'dB')),
      renderRow('Obstruction', formatObstructionLoss(budget)),
      renderBoldRow(getExpectedLevelLabel(report), formatFigure(budget.expectedRxDbm, 'dBm')),
      renderRow('EIRP at A / B', eirpTexts.join(' / ')),
    ]),
    results.isNearField && renderWarning(`${NEAR_FIELD_WARNING}.`),
  ]);
}

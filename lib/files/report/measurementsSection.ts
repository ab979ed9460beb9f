import sumBy from 'lodash/sumBy';

import { describeDifference } from '@/lib/align/diagnosis';
import { formatCount } from '@/lib/format/count';
import { formatDateTime } from '@/lib/format/dateTime';
import { formatFigure } from '@/lib/format/figures';
import { UNKNOWN_TEXT } from '@/lib/format/numbers';
import type { Measurement } from '@/lib/link/schema';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import {
  renderHeaderRow,
  renderNote,
  renderRow,
  renderSection,
  renderSiteBadge,
  renderTable,
} from './elements';
import { html, type Markup } from './markup';
import type { Report } from './report';

/** Per site. It keeps the report within two pages. */
const MAX_LISTED_COUNT = 4;

function renderMeasurement(measurement: Measurement, siteId: SiteId): Markup {
  const { measuredAt, rxDbm, expectedRxDbm, note } = measurement;
  const difference =
    expectedRxDbm === null ? UNKNOWN_TEXT : describeDifference(rxDbm, expectedRxDbm);
  return renderRow(
    renderSiteBadge(siteId),
    formatDateTime(measuredAt),
    formatFigure(rxDbm, 'dBm', 1),
    formatFigure(expectedRxDbm, 'dBm', 1),
    html`<strong>${difference}</strong>`,
    note,
  );
}

export function renderMeasurementsSection({ link }: Report): Markup | null {
  const getMeasurements = (siteId: SiteId): Measurement[] =>
    link[`site${siteId}`].measurements ?? [];
  const rows = SITE_IDS.flatMap((siteId) =>
    getMeasurements(siteId)
      .slice(0, MAX_LISTED_COUNT)
      .map((measurement) => renderMeasurement(measurement, siteId)),
  );
  if (rows.length === 0) return null;
  const omittedCount = sumBy(SITE_IDS, (siteId) => getMeasurements(siteId).length) - rows.length;
  return renderSection('Recorded readings', [
    renderTable('measurements', [
      renderHeaderRow('End', 'Time', 'Measured', 'Expected', 'Difference', 'Note'),
      rows,
    ]),
    renderNote(
      `“Expected” is the level that the plan gave at the time of the reading.${omittedCount > 0 ? ` Not shown: ${formatCount(omittedCount, 'earlier reading')}.` : ''}`,
    ),
  ]);
}

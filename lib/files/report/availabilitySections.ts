import chunk from 'lodash/chunk';

import type { ModeAvailability } from '@/lib/availability/analyzeAvailability';
import type { TargetStatus } from '@/lib/availability/annualAvailability';
import {
  CLIMATE_KEYS,
  CLIMATE_LABELS,
  type ClimateKey,
  getClimateValue,
  isManualClimateStale,
} from '@/lib/availability/climate';
import {
  describeAvailability,
  listAvailabilityNotes,
} from '@/lib/availability/describeAvailability';
import {
  formatAvailability,
  formatDowntime,
  formatTarget,
  formatTargetStatus,
} from '@/lib/availability/formatAvailability';
import { formatCapacity, formatFigure } from '@/lib/format/figures';
import { getNumberFormat } from '@/lib/input/numberFormats';
import { getThresholdDbm } from '@/lib/link/budget';

import {
  renderBadge,
  renderBoldRow,
  renderHeaderRow,
  renderNote,
  renderRow,
  renderSection,
  renderTable,
  type StatusColor,
} from './elements';
import { html, type Markup } from './markup';
import type { Report } from './report';

const TARGET_COLORS: Record<TargetStatus, StatusColor> = {
  met: 'success',
  metIfClear: 'warning',
  missed: 'warning',
  unconfirmed: 'warning',
};

const MAX_SINGLE_COLUMN_MODE_COUNT = 16;

function renderClimateRow({ link, settings }: Report, key: ClimateKey): Markup {
  const manualOrigin = isManualClimateStale(link) ? ', entered for another path' : ', entered';
  const origin = link.manualClimate?.[key] === undefined ? '' : manualOrigin;
  const { unit } = getNumberFormat(key, settings);
  return renderRow(CLIMATE_LABELS[key] + origin, formatFigure(getClimateValue(link, key), unit, 1));
}

export function renderAvailabilitySection(report: Report): Markup {
  const { availability, budget } = report.analysis;
  const { annual, targetPct } = availability;
  const target = annual?.target;
  const thresholdDbm = getThresholdDbm(report.link, budget);
  return renderSection('Availability', [
    renderTable('values', [
      renderBoldRow('Over an average year', describeAvailability(availability)),
      renderRow(
        'Target',
        target
          ? renderBadge(TARGET_COLORS[target.status], formatTargetStatus(target))
          : formatTarget(targetPct),
      ),
      renderRow('Receiver threshold', formatFigure(thresholdDbm, 'dBm', 1)),
      renderRow('Fade margin', formatFigure(budget.fadeMarginDb, 'dB', 1)),
      renderRow('Downtime from rain', formatDowntime(annual?.rainOutage)),
      renderRow('Downtime from multipath', formatDowntime(annual?.multipathOutage)),
      CLIMATE_KEYS.map((key) => renderClimateRow(report, key)),
    ]),
    renderNote(listAvailabilityNotes(report.analysis).join(' ')),
  ]);
}

function renderModeTable(modes: ModeAvailability[]): Markup {
  return renderTable('modes', [
    renderHeaderRow('Modulation', 'Capacity', 'Margin', 'Availability'),
    modes.map(({ mode, fadeMarginDb, annual }) =>
      renderRow(
        mode.modulation,
        formatCapacity(mode.capacityMbps),
        formatFigure(fadeMarginDb, 'dB', 1),
        formatAvailability(annual, 'symbol'),
      ),
    ),
  ]);
}

export function renderCapacitySection({ link, analysis }: Report): Markup | null {
  if (!link.radio) return null;
  const { modes } = analysis.availability;
  const columnCount = modes.length > MAX_SINGLE_COLUMN_MODE_COUNT ? 2 : 1;
  const tables = chunk(modes, Math.ceil(modes.length / columnCount)).map(renderModeTable);
  return renderSection(`Capacity: ${link.radio.name}`, html`<div class="columns">${tables}</div>`);
}

import { CLEARANCE_LABELS, describeClearance } from '@/lib/clearance/describeClearance';
import {
  type ClearanceStatus,
  getClearanceStatus,
  type PathAnalysis,
} from '@/lib/clearance/pathAnalysis';
import { listPathWarnings } from '@/lib/clearance/pathWarnings';
import { formatPosition } from '@/lib/format/coordinates';
import { formatCount } from '@/lib/format/count';
import { formatCompactHeight } from '@/lib/format/figures';
import { formatCompactNumber } from '@/lib/format/numbers';
import { formatKFactor } from '@/lib/input/kFactor';
import type { DisplaySettings } from '@/lib/settings/settings';

import {
  renderBadge,
  renderNote,
  renderSection,
  renderWarning,
  type StatusColor,
} from './elements';
import { html, type Markup } from './markup';
import { renderProfileChart } from './profileChart';
import type { Report } from './report';

const CLEARANCE_COLORS: Record<ClearanceStatus, StatusColor> = {
  clear: 'success',
  marginal: 'warning',
  blocked: 'danger',
  unknown: 'muted',
};

const NO_PROFILE_TEXT =
  'There is no terrain profile for this link. The figures in this report hold only if the path is clear.';

function describeChart(path: PathAnalysis, settings: DisplaySettings): string {
  const { criticalPoint, clearanceMarginM, clutterHeightM, kFactor, worstCase } = path;
  const obstacleCount = path.obstacles.filter((obstacle) => obstacle.isOnPath).length;
  const inputs = [
    `Height margin ${formatCompactHeight(clearanceMarginM ?? 0, settings)}`,
    `tree allowance ${formatCompactHeight(clutterHeightM ?? 0, settings)}`,
    `${obstacleCount === 0 ? 'no obstacles' : formatCount(obstacleCount, 'obstacle')} entered`,
  ];
  return [
    `Line of sight and first Fresnel zone at k = ${formatKFactor(kFactor)}.`,
    `Dashed: the worst case, k = ${formatCompactNumber(worstCase.kFactor)}.`,
    criticalPoint &&
      `Dot: the critical point, at ${formatPosition(criticalPoint.position, settings)}.`,
    `${inputs.join(', ')}.`,
  ].join(' ');
}

export function renderProfileSection({ analysis: { pathAnalysis }, settings }: Report): Markup {
  const status = getClearanceStatus(pathAnalysis);
  const color = CLEARANCE_COLORS[status];
  const sentence = pathAnalysis ? describeClearance(pathAnalysis, settings) : NO_PROFILE_TEXT;
  return renderSection('Path profile', [
    html`<p class="clearance">${renderBadge(color, CLEARANCE_LABELS[status].long)} ${sentence}</p>`,
    pathAnalysis && [
      listPathWarnings(pathAnalysis, settings).map(renderWarning),
      renderProfileChart(pathAnalysis, color, settings),
      renderNote(describeChart(pathAnalysis, settings)),
    ],
  ]);
}

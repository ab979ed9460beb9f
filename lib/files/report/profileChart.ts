import { buildAxes } from '@/lib/chart/axes';
import {
  buildProfileChart,
  type ProfileChartGeometry,
  projectMarker,
} from '@/lib/chart/profileChart';
import { describeProfileChart } from '@/lib/clearance/describeClearance';
import type { PathAnalysis } from '@/lib/clearance/pathAnalysis';
import type { DisplaySettings } from '@/lib/settings/settings';
import { PALETTES } from '@/lib/theme/palettes';

import type { StatusColor } from './elements';
import { html, type Markup } from './markup';

const colors = PALETTES.light;
const WIDTH = 688;
const HEIGHT = 210;
const PADDING = { left: 52, right: 18, top: 24, bottom: 20 };

function renderAxes(
  chart: ProfileChartGeometry,
  path: PathAnalysis,
  settings: DisplaySettings,
): Markup {
  const { plot } = chart;
  const { gridPath, elevationTicks, distanceTicks } = buildAxes(chart, path, settings);
  return html`
    <clipPath id="plot"><rect y="${plot.top - 1}" width="${WIDTH}" height="${HEIGHT}" /></clipPath>
    <path d="${gridPath}" stroke="${colors.border}" clip-path="url(#plot)" />
    <g fill="${colors.muted}" font-size="9.5">
      ${elevationTicks.map(({ coordinate, label }) => html`<text x="${plot.left - 10}" y="${coordinate + 3}" text-anchor="end">${`${label} ${settings.heightUnit}`}</text>`)}
      ${distanceTicks.map(({ coordinate, label }, index) => html`<text x="${coordinate}" y="${plot.bottom + 14}" text-anchor="middle">${index === 0 ? `${label} ${settings.distUnit}` : label}</text>`)}
    </g>
  `;
}

function renderTerrain(chart: ProfileChartGeometry): Markup {
  const { top, bottom } = chart.plot;
  return html`
    ${chart.gaps.map(({ x, width }) => html`<rect x="${x}" y="${top}" width="${width}" height="${bottom - top}" fill="${colors.warningSubtle}" />`)}
    <path d="${chart.terrainAreaPath}" fill="${colors.terrain}" fill-opacity="0.28" />
    <path d="${chart.clutterAreaPath}" fill="${colors.success}" fill-opacity="0.3" />
    <path
      d="${chart.worstCaseLinePath}"
      stroke="${colors.muted}"
      stroke-width="0.7"
      stroke-dasharray="3 3"
    />
    <path d="${chart.terrainLinePath}" stroke="${colors.terrain}" stroke-width="1.2" />
    ${chart.obstacles.map(({ obstacle, path }) => html`<path d="${path}" stroke="${obstacle.kind === 'trees' ? colors.success : colors.muted}" stroke-width="5" />`)}
  `;
}

function renderBeam(chart: ProfileChartGeometry, color: string): Markup {
  return html`
    <path
      d="${chart.fresnelZonePath}"
      fill="${color}"
      fill-opacity="0.14"
      stroke="${color}"
      stroke-opacity="0.4"
    />
    <path d="${chart.lineOfSightPath}" stroke="${color}" stroke-width="1.4" />
    ${chart.masts.map(
      ({ siteId, antenna, path }) => html`
        <g fill="${colors[`site${siteId}`]}" font-weight="700" text-anchor="middle">
          <path d="${path}" fill="none" stroke="${colors[`site${siteId}`]}" stroke-width="1.4" />
          <circle cx="${antenna.x}" cy="${antenna.y}" r="4" />
          <text x="${antenna.x}" y="${antenna.y - 9}">${siteId}</text>
        </g>
      `,
    )}
  `;
}

function renderCriticalPoint(chart: ProfileChartGeometry, path: PathAnalysis): Markup | null {
  if (!path.criticalPoint) return null;
  const { x, surfaceY, rayY } = projectMarker(chart, path, path.criticalPoint);
  return html`
    <path d="M${x} ${surfaceY}V${rayY}" stroke="${colors.foreground}" stroke-dasharray="2 2" />
    <circle cx="${x}" cy="${surfaceY}" r="2.5" fill="${colors.foreground}" />
  `;
}

export function renderProfileChart(
  path: PathAnalysis,
  color: StatusColor,
  settings: DisplaySettings,
): Markup {
  const chart = buildProfileChart(path, {
    width: WIDTH,
    height: HEIGHT,
    padding: PADDING,
    hasWorstCase: true,
  });
  const layers = [
    renderAxes(chart, path, settings),
    renderTerrain(chart),
    renderBeam(chart, colors[color]),
    renderCriticalPoint(chart, path),
  ];
  return html`
    <svg
      viewBox="0 0 ${WIDTH} ${HEIGHT}"
      fill="none"
      stroke-linejoin="round"
      role="img"
      aria-label="${describeProfileChart(path, settings)}"
    >
      ${layers}
    </svg>
  `;
}

import type { AboutEntry } from '@/lib/about/aboutEntry';
import { OTHER_CREDITS, TERRAIN_CREDITS } from '@/lib/about/credits';
import { METHODS } from '@/lib/about/methods';
import { describeTerrainSources } from '@/lib/clearance/describeClearance';
import { formatKFactor } from '@/lib/input/kFactor';
import type { TerrainSource } from '@/lib/terrain/profile';

import { renderSection } from './elements';
import { html, type Markup } from './markup';
import type { Report } from './report';

function listTerrainEntries(sources: TerrainSource[]): AboutEntry[] {
  if (sources.length === 0) return [];
  return [
    {
      title: 'Terrain',
      text: `${describeTerrainSources(sources)}. Heights are uncertain by metres and may omit trees and buildings: confirm the path on site.`,
    },
    ...TERRAIN_CREDITS.filter(({ title }) => sources.some(({ name }) => name === title)),
  ];
}

export function renderMethodsSection({ analysis, settings }: Report): Markup {
  const curvature = settings.curvatureOn ? 'on' : 'off';
  const entries = [
    {
      title: 'Settings',
      text: `WGS 84 coordinates, k-factor ${formatKFactor(settings.kFactor)}, earth curvature in tilt ${curvature}.`,
    },
    ...METHODS,
    ...listTerrainEntries(analysis.pathAnalysis?.sources ?? []),
    ...OTHER_CREDITS,
  ];
  const paragraphs = entries.map(
    ({ title, text }) => html`<p class="note"><strong>${title}:</strong> ${text}</p>`,
  );
  return renderSection('Methods and data sources', html`<div class="methods">${paragraphs}</div>`);
}

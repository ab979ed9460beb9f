import { formatHeight } from '@/lib/format/figures';
import { RANGES } from '@/lib/link/limits';
import type { AntennaHeights } from '@/lib/propagation/clearance';
import type { DisplaySettings } from '@/lib/settings/settings';

import type { HeightSuggestions, SuggestionTarget } from './suggestHeights';

const TARGETS = ['A', 'B', 'both'] as const;
const VERBS = { raise: 'Raise', lower: 'Lower' };

export interface SuggestionOption {
  label: string;
  value: string;
  /** Null where there is nothing to apply. */
  heights: AntennaHeights | null;
}

function formatMaxHeight(settings: DisplaySettings): string {
  return formatHeight(RANGES.antennaHeightM.max, settings, 0);
}

/** One antenna shows its new height. Both show their change, or two heights if that differs. */
function formatSuggestion(
  target: SuggestionTarget,
  heights: AntennaHeights,
  current: AntennaHeights,
  settings: DisplaySettings,
): [preposition: 'to' | 'by', value: string] {
  const format = (heightM: number): string => formatHeight(heightM, settings, 1);
  if (target !== 'both') return ['to', format(heights[target])];
  const change = format(heights.A - current.A);
  if (change !== format(heights.B - current.B)) {
    return ['to', `${format(heights.A)}, ${format(heights.B)}`];
  }
  return ['by', heights.A > current.A ? `+${change}` : change];
}

export function listSuggestionOptions(
  suggestions: HeightSuggestions,
  settings: DisplaySettings,
): SuggestionOption[] {
  if (!('suggested' in suggestions)) return [];
  const { kind, current, suggested } = suggestions;
  return TARGETS.map((target) => {
    const label = target === 'both' ? 'Both' : `${VERBS[kind]} ${target}`;
    const heights = suggested[target];
    if (!heights) return { label, value: `Over ${formatMaxHeight(settings)}`, heights };
    if (heights.A === current.A && heights.B === current.B)
      return { label, value: 'At lowest', heights: null };
    const [preposition, value] = formatSuggestion(target, heights, current, settings);
    return { label: `${label} ${preposition}`, value, heights };
  });
}

/** The caption above the options, or the reason why there are none. */
export function describeSuggestions(
  suggestions: HeightSuggestions,
  settings: DisplaySettings,
): string {
  switch (suggestions.kind) {
    case 'unavailable':
      return 'Heights are suggested once the terrain has no gaps and every field is valid.';
    case 'needsManualGround':
      return 'To see how far the antennas could come down, type both ground elevations on the Calculator. The terrain data may give a treetop or a roof as the ground.';
    case 'staleManualGround':
      return 'A site has moved since its ground elevation was typed. To see how far the antennas could come down, type it again on the Calculator.';
    case 'lower':
      return 'Lowest heights that stay clear. Choose one.';
    case 'raise':
      return suggestions.suggested.both
        ? 'Lowest heights that clear the path'
        : `${formatMaxHeight(settings)} at both ends is not enough. Move a site or add a repeater.`;
  }
}

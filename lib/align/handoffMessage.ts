import compact from 'lodash/compact';

import { formatSharedPosition } from '@/lib/format/coordinates';
import { formatFrequency } from '@/lib/format/figures';
import { toAsciiMinus } from '@/lib/format/numbers';
import type { DisplaySettings } from '@/lib/settings/settings';

import { computeHandoffAlignment } from './alignment';
import {
  describeCalculationSettings,
  formatAlignment,
  listMagneticWarnings,
} from './describeAlignment';
import { CAVEAT_TEXTS } from './expectedLevel';
import type { Handoff } from './handoff';
import { encodeHandoffUrl } from './handoffUrl';
import { describeLandmark } from './landmark';

export const PASTE_ACTION_LABEL = 'Paste a plan from a crew';

/** The receiver's figures as plain text that is usable without the app, followed by the URL. */
export function writeHandoffMessage(
  handoff: Handoff,
  settings: DisplaySettings,
  time: Date,
): string {
  const alignment = computeHandoffAlignment(handoff, time);
  const { position, landmark, trueAzimuthDeg } = alignment;
  const texts = formatAlignment(alignment, settings);
  const figureLines = compact([
    handoff.content.name,
    formatSharedPosition(`At ${alignment.siteLabel}`, position),
    `Towards ${alignment.remoteSiteLabel}`,
    `Azimuth: ${texts.trueAzimuth} true, ${texts.magneticAzimuth} magnetic`,
    ...listMagneticWarnings(alignment.magneticField),
    landmark && describeLandmark(landmark, position, trueAzimuthDeg),
    `Tilt: ${texts.tilt} (${describeCalculationSettings(alignment.calculationSettings)})`,
    `Antenna height: ${texts.antennaHeight}`,
    `Frequency: ${formatFrequency(handoff.content.freqGHz)}`,
    `Polarisation: ${texts.polarization}`,
    `Beamwidth: ${texts.beamwidth}`,
    `Expected level: ${toAsciiMinus(texts.expectedLevel)}`,
    ...alignment.expectedLevel.caveats.map((caveat) => CAVEAT_TEXTS[caveat].sentence),
  ]);
  return [
    ...figureLines,
    '',
    `Tap the link to open the plan in Clearhop, or copy this message and choose “${PASTE_ACTION_LABEL}” in the Calculator’s menu.`,
    encodeHandoffUrl(handoff),
  ].join('\n');
}

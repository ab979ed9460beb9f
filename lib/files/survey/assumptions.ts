import countBy from 'lodash/countBy';
import uniq from 'lodash/uniq';

import { formatCount } from '@/lib/format/count';
import { getNumberFormat } from '@/lib/input/numberFormats';
import type { DisplaySettings } from '@/lib/settings/settings';

import { FIELDS } from './fields';
import { DEFAULT_VALUES } from './rowReader';
import type { DefaultedField, SurveyLink } from './survey';

function describeScope(count: number, links: readonly SurveyLink[]): string {
  return count === links.length ? '' : ` (${formatCount(count, 'link')})`;
}

/** The defaults that `links` use, such as "frequency 18 GHz" or "antenna height 30 m (2 links)". */
export function listDefaults(links: readonly SurveyLink[], settings: DisplaySettings): string[] {
  const counts = countBy(links.flatMap((link) => uniq(link.provenance.defaultedFields)));
  return (Object.keys(counts) as DefaultedField[]).map((fieldId) => {
    const { format, unit } = getNumberFormat(fieldId, settings);
    const value = `${format(DEFAULT_VALUES[fieldId])}\u00A0${unit}`;
    return `${FIELDS[fieldId].label.toLowerCase()} ${value}${describeScope(counts[fieldId], links)}`;
  });
}

/** Each note of `links`, once. */
export function listNotes(links: readonly SurveyLink[]): string[] {
  const counts = countBy(links.flatMap((link) => uniq(link.provenance.notes)));
  return Object.entries(counts).map(([note, count]) =>
    note.replace(/\.$/, `${describeScope(count, links)}.`),
  );
}

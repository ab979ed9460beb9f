import omit from 'lodash/omit';

import type { LinkContent } from '@/lib/link/content';
import { RADIO_DEFAULTS } from '@/lib/link/defaults';
import { createUniqueNames } from '@/lib/link/names';
import { createDefaultName } from '@/lib/links/defaultName';

import type { DefaultedField, SurveyLink, SurveySite } from './survey';

const RADIO_FIELDS = Object.keys(RADIO_DEFAULTS) as DefaultedField[];

export function getLinkName(link: SurveyLink): string {
  return link.name || createDefaultName(link);
}

/** One link from `hub` to each of `remotes`, with the default radio. */
export function connectSites(hub: SurveySite, remotes: readonly SurveySite[]): SurveyLink[] {
  const siteA = omit(hub, 'provenance');
  return remotes.map(({ provenance, ...siteB }) => ({
    name: '',
    siteA,
    siteB,
    ...RADIO_DEFAULTS,
    provenance: {
      rowNumber: provenance.rowNumber,
      defaultedFields: [
        ...hub.provenance.defaultedFields,
        ...provenance.defaultedFields,
        ...RADIO_FIELDS,
      ],
      notes: [...hub.provenance.notes, ...provenance.notes],
    },
  }));
}

/** What is stored for `links`, under names that differ from `takenNames` and from each other. */
export function createLinkContents(
  links: readonly SurveyLink[],
  takenNames: readonly string[],
): LinkContent[] {
  const names = createUniqueNames(links.map(getLinkName), takenNames);
  return links.map((link, index) => ({ ...omit(link, 'provenance'), name: names[index] }));
}

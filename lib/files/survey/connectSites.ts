import omit from 'lodash/omit';
import partition from 'lodash/partition';

import { RADIO_DEFAULTS } from '@/lib/link/defaults';
import { hasMinimumLength, SITES_TOO_CLOSE_MESSAGE } from '@/lib/link/sites';

import type { DefaultedField, Survey, SurveySite } from './survey';

const RADIO_FIELDS = Object.keys(RADIO_DEFAULTS) as DefaultedField[];

/** One link from `hub` to each of `remotes`, with the default radio. */
export function connectSites(
  hub: SurveySite,
  remotes: readonly SurveySite[],
): Omit<Survey, 'sites'> {
  const siteA = omit(hub, 'provenance');
  const [distantSites, nearSites] = partition(remotes, (siteB) =>
    hasMinimumLength({ siteA, siteB }),
  );
  return {
    links: distantSites.map(({ provenance, ...siteB }) => ({
      name: '',
      siteA,
      siteB,
      ...RADIO_DEFAULTS,
      provenance: {
        rowNumber: provenance.rowNumber,
        defaultedFields: hub.provenance.defaultedFields.concat(
          provenance.defaultedFields,
          RADIO_FIELDS,
        ),
        notes: hub.provenance.notes.concat(provenance.notes),
      },
    })),
    rejectedRows: nearSites.map(({ name, provenance }) => ({
      rowNumber: provenance.rowNumber,
      name,
      reason: `${SITES_TOO_CLOSE_MESSAGE}.`,
    })),
  };
}

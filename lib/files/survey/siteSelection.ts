import xor from 'lodash/xor';

import type { SurveySite } from './survey';

/** A pair is a hub with one remote. */
export interface SiteSelection {
  hub: SurveySite | null;
  remotes: readonly SurveySite[];
}

export const EMPTY_SITE_SELECTION: SiteSelection = { hub: null, remotes: [] };

export function toggleSite({ hub, remotes }: SiteSelection, site: SurveySite): SiteSelection {
  if (site === hub) return EMPTY_SITE_SELECTION;
  return hub ? { hub, remotes: xor(remotes, [site]) } : { hub: site, remotes: [] };
}

/** A change of the column mapping creates new site objects, which are found again by their row. */
export function resolveSiteSelection(
  { hub, remotes }: SiteSelection,
  sites: SurveySite[],
): SiteSelection {
  if (!hub || sites.includes(hub)) return { hub, remotes };
  const sitesByRow = new Map(sites.map((site) => [site.provenance.rowNumber, site]));
  const findSite = (site: SurveySite): SurveySite | undefined =>
    sitesByRow.get(site.provenance.rowNumber);
  const currentHub = findSite(hub);
  if (!currentHub) return EMPTY_SITE_SELECTION;
  return { hub: currentHub, remotes: remotes.flatMap((site) => findSite(site) ?? []) };
}

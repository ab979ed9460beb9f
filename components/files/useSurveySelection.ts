import { useMemo, useState } from 'react';

import { useLinkStore } from '@/context/links';
import { connectSites } from '@/lib/files/survey/createLinks';
import { separateDuplicates } from '@/lib/files/survey/duplicates';
import type { RejectedRow, Survey, SurveyLink, SurveySite } from '@/lib/files/survey/survey';
import { MAX_LINK_COUNT } from '@/lib/link/limits';

import { EMPTY_SITE_SELECTION, type SiteSelection } from './SitePicker';

interface SurveySelection {
  siteSelection: SiteSelection;
  setSiteSelection: (selection: SiteSelection) => void;
  /** The links between the picked sites and those of the file, less the duplicates. */
  newLinks: SurveyLink[];
  linkSelection: readonly SurveyLink[];
  setLinkSelection: (selection: readonly SurveyLink[]) => void;
  capacity: number;
  rejectedRows: RejectedRow[];
  duplicates: RejectedRow[];
}

/** A change of the column mapping creates new site objects, which are found again by their row. */
function resolveSiteSelection({ hub, remotes }: SiteSelection, sites: SurveySite[]): SiteSelection {
  if (!hub || sites.includes(hub)) return { hub, remotes };
  const sitesByRow = new Map(sites.map((site) => [site.provenance.rowNumber, site]));
  const findSite = (site: SurveySite): SurveySite | undefined =>
    sitesByRow.get(site.provenance.rowNumber);
  const currentHub = findSite(hub);
  if (!currentHub) return EMPTY_SITE_SELECTION;
  return { hub: currentHub, remotes: remotes.flatMap((site) => findSite(site) ?? []) };
}

export function useSurveySelection(survey: Survey): SurveySelection {
  // A snapshot, so that background updates do not reset the selection. `storeLinks` checks again.
  const [savedLinks] = useState(useLinkStore().getLinks);
  const capacity = Math.max(0, MAX_LINK_COUNT - savedLinks.length);
  const [pickedSites, setSiteSelection] = useState(EMPTY_SITE_SELECTION);
  const siteSelection = useMemo(
    () => resolveSiteSelection(pickedSites, survey.sites),
    [pickedSites, survey],
  );

  const candidates = useMemo(() => {
    const { hub, remotes } = siteSelection;
    const picked = hub ? connectSites(hub, remotes) : { links: [], rejectedRows: [] };
    return {
      ...separateDuplicates([...picked.links, ...survey.links], savedLinks),
      rejectedRows: [...picked.rejectedRows, ...survey.rejectedRows],
    };
  }, [survey, siteSelection, savedLinks]);

  const { newLinks } = candidates;
  const defaultLinks = newLinks.length <= capacity ? newLinks : [];
  // A selection applies only to the list that it was made in.
  const [pickedLinks, setPickedLinks] = useState<{
    source: SurveyLink[];
    links: readonly SurveyLink[];
  }>();
  return {
    ...candidates,
    siteSelection,
    setSiteSelection,
    linkSelection: pickedLinks?.source === newLinks ? pickedLinks.links : defaultLinks,
    setLinkSelection: (links) => setPickedLinks({ source: newLinks, links }),
    capacity,
  };
}

import { useMemo, useState } from 'react';

import { useLinkStore } from '@/context/links';
import { connectSites } from '@/lib/files/survey/connectSites';
import { separateDuplicates } from '@/lib/files/survey/duplicates';
import {
  EMPTY_SITE_SELECTION,
  resolveSiteSelection,
  type SiteSelection,
} from '@/lib/files/survey/siteSelection';
import type { RejectedRow, Survey, SurveyLink } from '@/lib/files/survey/survey';
import { MAX_LINK_COUNT } from '@/lib/link/limits';

interface SurveySelection {
  siteSelection: SiteSelection;
  setSiteSelection: (selection: SiteSelection) => void;
  /** The links between the picked sites and those of the file, less the duplicates. */
  newLinks: SurveyLink[];
  linkSelection: readonly SurveyLink[];
  setLinkSelection: (selection: readonly SurveyLink[]) => void;
  maxImportCount: number;
  rejectedRows: RejectedRow[];
  duplicates: RejectedRow[];
}

export function useSurveySelection(survey: Survey): SurveySelection {
  // A snapshot, so that background updates do not reset the selection. `storeLinks` checks again.
  const [savedLinks] = useState(useLinkStore().getLinks);
  const maxImportCount = Math.max(0, MAX_LINK_COUNT - savedLinks.length);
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
  const defaultLinks = newLinks.length <= maxImportCount ? newLinks : [];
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
    maxImportCount,
  };
}

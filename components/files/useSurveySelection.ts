import { useMemo, useState } from 'react';

import { useLinkStore } from '@/context/links';
import { connectSites } from '@/lib/files/survey/createLinks';
import { separateDuplicates } from '@/lib/files/survey/duplicates';
import type { RejectedRow, Survey, SurveyLink } from '@/lib/files/survey/survey';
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

/** State that returns to `defaultValue` whenever `key` changes. */
function useKeyedState<T>(key: unknown, defaultValue: T): [T, (value: T) => void] {
  const [state, setState] = useState({ key, value: defaultValue });
  return [
    state.key === key ? state.value : defaultValue,
    (value): void => setState({ key, value }),
  ];
}

export function useSurveySelection(survey: Survey): SurveySelection {
  // A snapshot, so that background updates do not reset the selection. `storeLinks` checks again.
  const [savedLinks] = useState(useLinkStore().getLinks);
  const capacity = Math.max(0, MAX_LINK_COUNT - savedLinks.length);
  const [siteSelection, setSiteSelection] = useKeyedState(survey, EMPTY_SITE_SELECTION);

  const candidates = useMemo(() => {
    const { hub, remotes } = siteSelection;
    const picked = hub ? connectSites(hub, remotes) : { links: [], rejectedRows: [] };
    return {
      ...separateDuplicates([...picked.links, ...survey.links], savedLinks),
      rejectedRows: [...picked.rejectedRows, ...survey.rejectedRows],
    };
  }, [survey, siteSelection, savedLinks]);

  const { newLinks } = candidates;
  const [linkSelection, setLinkSelection] = useKeyedState<readonly SurveyLink[]>(
    newLinks,
    newLinks.length <= capacity ? newLinks : [],
  );
  return {
    ...candidates,
    siteSelection,
    setSiteSelection,
    linkSelection,
    setLinkSelection,
    capacity,
  };
}

import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/context/settings';
import {
  EMPTY_SITE_SELECTION,
  type SiteSelection,
  toggleSite,
} from '@/lib/files/survey/siteSelection';
import type { SurveySite } from '@/lib/files/survey/survey';
import { formatPosition } from '@/lib/format/coordinates';
import { formatCount } from '@/lib/format/count';
import { formatCompactHeight, formatDistance } from '@/lib/format/figures';
import { computeDistanceKm } from '@/lib/geo/geodesy';

import { CardList } from './CardList';
import { CheckRow } from './CheckRow';
import { ListHeading } from './ListHeading';
import { useListSearch } from './useListSearch';

interface SitePickerProps {
  sites: readonly SurveySite[];
  selection: SiteSelection;
  onChange: (selection: SiteSelection) => void;
}

function getSiteName(site: SurveySite): string {
  return site.name || 'Unnamed site';
}

export function SitePicker({ sites, selection, onChange }: SitePickerProps): ReactElement {
  const settings = useSettings();
  const { matches, searchField, isSearching } = useListSearch('Search sites', sites, getSiteName);
  const { hub, remotes } = selection;
  const bulkAction =
    remotes.length > 0
      ? { label: 'Clear', onPress: () => onChange(EMPTY_SITE_SELECTION) }
      : {
          label: 'Link to all',
          onPress: () => onChange({ hub, remotes: matches.filter((site) => site !== hub) }),
        };

  function describeSite(site: SurveySite): string[] {
    const height = `Antenna ${formatCompactHeight(site.antennaHeightM, settings)}`;
    const distance =
      hub && site !== hub
        ? ` · ${formatDistance(computeDistanceKm(hub, site), settings)} from A`
        : '';
    return [formatPosition(site, settings), height + distance];
  }

  return (
    <>
      {searchField}
      <CardList
        items={matches}
        renderItem={(site) => (
          <CheckRow
            label={getSiteName(site)}
            details={describeSite(site)}
            isChecked={site === hub || remotes.includes(site)}
            siteId={site === hub ? 'A' : 'B'}
            onToggle={() => onChange(toggleSite(selection, site))}
          />
        )}
      >
        {!isSearching && (
          <Notice
            tone="info"
            icon={Waypoints}
            title={hub ? 'Now pick the far ends' : 'Pick site A first'}
            message="Pick two sites for one link, or a hub and then several remotes."
          />
        )}
        <ListHeading title={formatCount(matches.length, 'site')} action={hub && bulkAction} />
      </CardList>
    </>
  );
}

import intersection from 'lodash/intersection';
import union from 'lodash/union';
import xor from 'lodash/xor';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Action } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLinkStore } from '@/context/links';
import { useSettings } from '@/context/settings';
import { storeLinks } from '@/lib/files/survey/storeLinks';
import { getLinkName, type SurveyLink } from '@/lib/files/survey/survey';
import { formatCount } from '@/lib/format/count';
import { formatCompactHeight, formatDistance, formatFrequency } from '@/lib/format/figures';
import { computeDistanceKm } from '@/lib/geo/geodesy';
import { MAX_LINK_COUNT } from '@/lib/link/limits';
import type { DisplaySettings } from '@/lib/settings/settings';

import { CardList } from './CardList';
import { CheckRow } from './CheckRow';
import { ImportFooter } from './ImportFooter';
import { ListHeading } from './ListHeading';
import { useConfirmImport } from './useConfirmImport';
import { useListSearch } from './useListSearch';

interface LinkPickerProps extends PropsWithChildren {
  links: readonly SurveyLink[];
  /** How many more links the device can store. */
  maxImportCount: number;
  selection: readonly SurveyLink[];
  onChange: (selection: readonly SurveyLink[]) => void;
}

function describeLink({ siteA, siteB, freqGHz }: SurveyLink, settings: DisplaySettings): string[] {
  const distance = formatDistance(computeDistanceKm(siteA, siteB), settings);
  const heights = [siteA, siteB].map((site) => formatCompactHeight(site.antennaHeightM, settings));
  return [`${distance} · ${formatFrequency(freqGHz)}`, `Heights ${heights.join(' and ')}`];
}

function LimitNotice({ maxImportCount }: { maxImportCount: number }): ReactElement {
  return (
    <Notice
      tone="warning"
      icon={ListChecks}
      title={
        maxImportCount > 0
          ? `Room for ${formatCount(maxImportCount, 'more link')}`
          : 'No room for more links'
      }
      message={`Clearhop keeps up to ${MAX_LINK_COUNT} links. ${maxImportCount > 0 ? 'Pick the ones to import.' : 'Delete some saved links first.'}`}
    />
  );
}

/** The links that will be created, and the button that stores them. `children` are notices. */
export function LinkPicker({
  links,
  maxImportCount,
  selection,
  onChange,
  children,
}: LinkPickerProps): ReactElement {
  const settings = useSettings();
  const linkStore = useLinkStore();
  const { matches, searchField, isSearching } = useListSearch(
    'Search this file',
    links,
    getLinkName,
  );
  const excessCount = selection.length - maxImportCount;
  const confirmation = useConfirmImport(async () => {
    const result = await storeLinks(linkStore, intersection(links, selection));
    return result.ok
      ? { ok: true, value: `Imported ${formatCount(result.value.length, 'link')}` }
      : result;
  });

  function getBulkAction(): Action | null {
    const allLinks = union(selection, matches);
    const nextSelection = allLinks.slice(0, maxImportCount);
    const addedCount = nextSelection.length - selection.length;
    if (addedCount > 0) {
      const label = allLinks.length > maxImportCount ? `Select next ${addedCount}` : 'Select all';
      return { label, onPress: () => onChange(nextSelection) };
    }
    return selection.length > 0 ? { label: 'Select none', onPress: () => onChange([]) } : null;
  }

  return (
    <>
      {searchField}
      <CardList
        items={matches}
        renderItem={(link) => (
          <CheckRow
            label={getLinkName(link)}
            details={describeLink(link, settings)}
            isChecked={selection.includes(link)}
            onToggle={() => onChange(xor(selection, [link]))}
          />
        )}
      >
        {!isSearching && (
          <>
            {links.length > maxImportCount && <LimitNotice maxImportCount={maxImportCount} />}
            {children}
          </>
        )}
        <ListHeading title={formatCount(matches.length, 'new link')} action={getBulkAction()} />
      </CardList>
      <ImportFooter
        {...confirmation}
        label={selection.length > 0 ? `Import ${formatCount(selection.length, 'link')}` : 'Import'}
        isDisabled={selection.length === 0 || excessCount > 0}
        error={
          excessCount > 0
            ? `That is ${excessCount} over the limit of ${MAX_LINK_COUNT} links.`
            : confirmation.error
        }
      />
    </>
  );
}

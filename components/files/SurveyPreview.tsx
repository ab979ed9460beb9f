import { router } from 'expo-router';
import ListX from 'lucide-react-native/icons/list-x';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Survey } from '@/lib/files/survey/survey';
import type { MappingCaveats } from '@/lib/files/table/columnMapping';
import { formatCount } from '@/lib/format/count';

import { Assumptions } from './Assumptions';
import { ImportFooter } from './ImportFooter';
import { LinkPicker } from './LinkPicker';
import { SitePicker } from './SitePicker';
import { type RowNoun, SkippedRows, SkippedRowsNotice } from './SkippedRows';
import { useSurveySelection } from './useSurveySelection';

const TAB_LABELS = { sites: 'Sites', links: 'Links', skipped: 'Skipped', columns: 'Columns' };

type Tab = keyof typeof TAB_LABELS;

interface SurveyPreviewProps {
  survey: Survey;
  rowNoun: RowNoun;
  /** The rows are being read again, and `survey` is still the previous result. */
  isStale?: boolean;
  /** Present for a sheet. */
  columns?: MappingCaveats & { editor: ReactElement; isComplete: boolean };
}

function getFirstTab({ links, sites }: Survey): Tab {
  return links.length === 0 && sites.length > 0 ? 'sites' : 'links';
}

/** Four labels do not fit a narrow phone. Links and Skipped lead to each other, so they alternate. */
function listTabs(currentTab: Tab, hasContent: Record<Tab, boolean>): Tab[] {
  const tabs = (Object.keys(TAB_LABELS) as Tab[]).filter((tab) => hasContent[tab]);
  if (tabs.length < 4) return tabs;
  return ['sites', currentTab === 'links' ? 'links' : 'skipped', 'columns'];
}

export function SurveyPreview({
  survey,
  rowNoun,
  isStale,
  columns,
}: SurveyPreviewProps): ReactElement {
  const selection = useSurveySelection(survey);
  const { newLinks, rejectedRows, duplicates } = selection;
  const isReadable = columns?.isComplete ?? true;
  const [tab, setTab] = useState<Tab>(isReadable ? getFirstTab(survey) : 'columns');

  const hasSites = survey.sites.length > 0;
  const tabs = listTabs(tab, {
    sites: hasSites,
    links: isReadable,
    skipped: rejectedRows.length + duplicates.length > 0,
    columns: columns !== undefined,
  });
  const skippedRows = { rejectedRows, duplicates, rowNoun };
  const needsSites =
    newLinks.length === 0 && hasSites && selection.siteSelection.remotes.length === 0;

  const notices = (
    <>
      <SkippedRowsNotice {...skippedRows} onShowAll={() => setTab('skipped')} />
      <Assumptions links={newLinks} caveats={columns} onEditColumns={() => setTab('columns')} />
    </>
  );

  return (
    <>
      {tabs.length > 1 && (
        <SegmentedControl
          accessibilityLabel="Part of the preview"
          options={tabs.map((value) => ({ value, label: TAB_LABELS[value] }))}
          value={tab}
          onChange={setTab}
          className="mx-4 mb-3 border border-border"
        />
      )}
      {tab === 'sites' && (
        <SitePicker
          sites={survey.sites}
          selection={selection.siteSelection}
          onChange={selection.setSiteSelection}
        />
      )}
      {tab === 'skipped' && <SkippedRows {...skippedRows} />}
      {tab === 'columns' && columns?.editor}
      {tab !== 'links' && (
        <ImportFooter
          label={
            newLinks.length > 0 ? `Review ${formatCount(newLinks.length, 'link')}` : 'Continue'
          }
          isLoading={isStale}
          isDisabled={!isReadable || (needsSites && tab === 'sites')}
          onPress={() => setTab(needsSites ? 'sites' : 'links')}
        />
      )}
      {tab === 'links' && newLinks.length > 0 && (
        <LinkPicker
          links={newLinks}
          maxImportCount={selection.maxImportCount}
          selection={selection.linkSelection}
          onChange={selection.setLinkSelection}
        >
          {notices}
        </LinkPicker>
      )}
      {tab === 'links' && newLinks.length === 0 && (
        <ScreenScrollView>
          {notices}
          <EmptyState
            icon={ListX}
            title="No new links to import"
            action={
              hasSites
                ? { label: 'Pick sites', onPress: () => setTab('sites') }
                : { label: 'Back to Links', onPress: () => router.dismissTo('/links') }
            }
          />
        </ScreenScrollView>
      )}
    </>
  );
}

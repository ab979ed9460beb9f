import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { Disclosure } from '@/components/ui/Disclosure';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDraft, useDraftActions } from '@/context/draft';
import { formatFrequency } from '@/lib/format/figures';
import { formatCompactNumber, formatNumber } from '@/lib/format/numbers';
import { getEntryValue, isInvalidEntry } from '@/lib/input/numberEntry';
import {
  estimateSiteGainDbi,
  getApplicableDatasheetGain,
  hasUnusedDatasheetGain,
  setDatasheetGain,
} from '@/lib/link/antennaGain';
import type { DraftPlan, DraftSite } from '@/lib/link/draftPlan';
import type { SiteId } from '@/lib/link/sites';

function summarizeGain(plan: DraftPlan, siteId: SiteId): string {
  const site = plan[`site${siteId}`];
  if (!site.datasheetGain) return 'Datasheet gain';
  const gainDbi = getEntryValue(getApplicableDatasheetGain(site, getEntryValue(plan.freqGHz)));
  return `Datasheet gain ${gainDbi === null ? 'not used' : `${formatCompactNumber(gainDbi)} dBi`}`;
}

function GainStatus({ site, freqGHz }: { site: DraftSite; freqGHz: number | null }): ReactElement {
  const { datasheetGain } = site;
  if (!datasheetGain || !hasUnusedDatasheetGain(site, freqGHz)) {
    return (
      <InlineMessage tone="neutral" message="Replaces the estimate for this diameter and band." />
    );
  }
  return (
    <InlineMessage
      tone="warning"
      icon={TriangleAlert}
      message={`Not used: it was typed for ${datasheetGain.antennaDiameterM} m at ${formatFrequency(datasheetGain.freqGHz)}.`}
    />
  );
}

function DatasheetGainField({ siteId }: { siteId: SiteId }): ReactElement {
  const { updatePlan } = useDraftActions();
  const site = useDraft(({ plan }) => plan[`site${siteId}`]);
  const freqGHz = useDraft(({ plan }) => getEntryValue(plan.freqGHz));
  const isEditable = freqGHz !== null && getEntryValue(site.antennaDiameterM) !== null;
  const estimateDbi = estimateSiteGainDbi(site, freqGHz);
  return (
    <>
      <PlanField
        isOptional
        fieldPath={`site${siteId}.datasheetGain.gainDbi`}
        quantity="gainDbi"
        label="Datasheet gain"
        accessibilityLabel={`Site ${siteId} datasheet gain`}
        placeholder={estimateDbi === null ? undefined : `${formatNumber(estimateDbi)} estimated`}
        readOnly={!isEditable}
        onChange={(entry) => updatePlan((plan) => setDatasheetGain(plan, siteId, entry))}
      />
      {isEditable ? (
        <GainStatus site={site} freqGHz={freqGHz} />
      ) : (
        <InlineMessage tone="neutral" message="Enter the diameter and the frequency first." />
      )}
    </>
  );
}

/** The "More" section of a site's card. */
export function SiteMoreFields({ siteId }: { siteId: SiteId }): ReactElement {
  const summary = useDraft(({ plan }) => summarizeGain(plan, siteId));
  const hasError = useDraft(({ plan }) =>
    isInvalidEntry(plan[`site${siteId}`].datasheetGain?.gainDbi),
  );
  return (
    <Disclosure
      accessibilityLabel={`More for site ${siteId}`}
      summary={summary}
      hasError={hasError}
    >
      <DatasheetGainField siteId={siteId} />
    </Disclosure>
  );
}

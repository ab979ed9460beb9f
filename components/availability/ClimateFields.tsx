import round from 'lodash/round';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PlanField } from '@/components/draft/PlanField';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Notice } from '@/components/ui/Notice';
import { useDraft, useDraftActions } from '@/context/draft';
import { useClimateRequest } from '@/context/draftTerrain';
import { useSettings } from '@/context/settings';
import {
  CLIMATE_KEYS,
  CLIMATE_LABELS,
  type ClimateKey,
  getClimateValue,
  isManualClimateStale,
  resetManualClimate,
  setManualClimate,
} from '@/lib/availability/climate';
import { getNumberFormat } from '@/lib/input/numberFormats';

import { StaleClimateNotice } from './StaleClimateNotice';

function ClimateField({ climateKey }: { climateKey: ClimateKey }): ReactElement {
  const { updatePlan } = useDraftActions();
  const { unit } = getNumberFormat(climateKey, useSettings());
  const { status } = useClimateRequest();
  const manualEntry = useDraft(({ plan }) => plan.manualClimate?.[climateKey]);
  const automaticValue = useDraft(({ plan }) => plan.climate?.[climateKey]);
  // The automatic value returns on blur, not as soon as the user has deleted the last digit.
  const [isEditing, setIsEditing] = useState(false);
  const isAutomatic = automaticValue !== undefined && manualEntry === undefined && !isEditing;

  return (
    <PlanField
      isOptional
      fieldPath={`manualClimate.${climateKey}`}
      quantity={climateKey}
      label={CLIMATE_LABELS[climateKey]}
      entry={isAutomatic ? round(automaticValue, 1) : manualEntry}
      placeholder={status === 'loading' && automaticValue === undefined ? 'Loading…' : undefined}
      suffix={isAutomatic ? `auto · ${unit}` : unit}
      onChange={(entry) => {
        setIsEditing(true);
        updatePlan((plan) => setManualClimate(plan, climateKey, entry));
      }}
      onBlur={() => setIsEditing(false)}
    />
  );
}

function ClimateStatus(): ReactElement {
  const { updatePlan } = useDraftActions();
  const { status, retry } = useClimateRequest();
  const isManual = useDraft(({ plan }) => plan.manualClimate !== undefined);
  const isStale = useDraft(({ plan }) => isManualClimateStale(plan));
  const isMissing = useDraft(
    ({ plan }) => !plan.climate && CLIMATE_KEYS.some((key) => getClimateValue(plan, key) === null),
  );

  if (isStale) return <StaleClimateNotice />;
  if (isMissing && status === 'unavailable') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title="Climate unavailable — enter manually"
        message="R0.01 is the rain rate exceeded for 0.01% of the year. The figures of a saved link nearby will do."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (!isManual) {
    return (
      <InlineMessage
        tone="neutral"
        message="The climate comes from the ITU maps, midway between the sites. Type local figures if you have them."
      />
    );
  }
  return (
    <Button
      variant="link"
      icon={Undo2}
      label="Use ITU map values"
      className="-my-2.5 self-start"
      onPress={() => updatePlan(resetManualClimate)}
    />
  );
}

export function ClimateFields(): ReactElement {
  return (
    <View className="gap-3">
      <FieldRow minFieldWidth={150}>
        {CLIMATE_KEYS.map((key) => (
          <ClimateField key={key} climateKey={key} />
        ))}
      </FieldRow>
      <ClimateStatus />
    </View>
  );
}

import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Row, RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatAvailability, formatTarget } from '@/lib/availability/formatAvailability';
import { describePlanChange } from '@/lib/availability/planChange';
import {
  suggestChanges,
  type Suggestion,
  type TargetSuggestions,
} from '@/lib/availability/suggestChanges';
import { MIN_RAIN_EXCEEDANCE_PCT } from '@/lib/propagation/rain';

import { useAlternatives } from './useAlternatives';
import { useApplyChange } from './useApplyChange';

const MAX_CONFIRMABLE_PCT = 100 - MIN_RAIN_EXCEEDANCE_PCT;

function describeOutcome({ change, analysis }: Suggestion): string {
  const availability = upperFirst(formatAvailability(analysis.availability.annual));
  const clearanceStatus = analysis.pathAnalysis?.clearanceStatus;
  if (change.freqGHz === undefined || clearanceStatus === 'clear') return availability;
  return clearanceStatus === 'marginal'
    ? `${availability}, but the marginal path gets tighter`
    : `${availability}, if the wider Fresnel zone is clear`;
}

function getFootnote({ targetPct, suggestions }: TargetSuggestions): string | null {
  if (suggestions.some(({ change }) => change.freqGHz !== undefined)) {
    return 'Another band assumes a radio with the same power and thresholds.';
  }
  if (suggestions.length > 0) return null;
  return targetPct >= MAX_CONFIRMABLE_PCT
    ? `The rain method can confirm at most ${formatTarget(MAX_CONFIRMABLE_PCT)}, less multipath. Set a slightly lower target.`
    : 'No standard antenna, polarisation or band reaches it without spoiling the path. Try more power, a more sensitive radio or two shorter hops.';
}

const SuggestionRow = memo(function SuggestionRow({
  suggestion,
}: {
  suggestion: Suggestion;
}): ReactElement {
  const applyChange = useApplyChange();
  const label = describePlanChange(suggestion.change);
  return (
    <Row label={label} detail={describeOutcome(suggestion)}>
      <Button
        variant="link"
        label="Apply"
        accessibilityLabel={`Apply: ${label}`}
        onPress={() => applyChange(suggestion.change)}
      />
    </Row>
  );
});

export function SuggestionsCard(): ReactNode {
  const result = useAlternatives(suggestChanges);
  if (!result) return null;
  const footnote = getFootnote(result);
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader
          title={`Ways to reach ${formatTarget(result.targetPct)}`}
          className="min-h-12"
        />
        {result.suggestions.map((suggestion) => (
          <SuggestionRow key={describePlanChange(suggestion.change)} suggestion={suggestion} />
        ))}
        {footnote !== null && (
          <Text variant="label" color="muted" className="py-3">
            {footnote}
          </Text>
        )}
      </RowList>
    </Card>
  );
}

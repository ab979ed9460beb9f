import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { RowList } from '@/components/ui/Row';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/components/ui/useConfirm';
import { useShowWriteError } from '@/components/ui/useShowWriteError';
import { useDraft, useDraftActions } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { describeDifference } from '@/lib/align/diagnosis';
import { deleteMeasurement } from '@/lib/align/measurements';
import { formatDateTime } from '@/lib/format/dateTime';
import { bindUnitsToNumbers, formatFigure } from '@/lib/format/figures';
import type { Measurement } from '@/lib/link/schema';
import { getSiteLabel, type SiteId } from '@/lib/link/sites';

const COLLAPSED_ROW_COUNT = 3;

function formatLevel(rxDbm: number | null): string {
  return formatFigure(rxDbm, 'dBm', 1);
}

interface MeasurementRowProps {
  measurement: Measurement;
  onDelete: () => void;
}

function MeasurementRow({ measurement, onDelete }: MeasurementRowProps): ReactElement {
  const { rxDbm, expectedRxDbm, note } = measurement;
  return (
    <View className="-mr-3 flex-row items-start py-2.5">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2.5">
          <Figure variant="cardTitle" label="Reading" text={formatLevel(rxDbm)} />
          {expectedRxDbm !== null && (
            <Text variant="detail" weight="medium">
              {describeDifference(rxDbm, expectedRxDbm)}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap gap-x-2.5">
          <Text variant="label" color="muted">
            {formatDateTime(measurement.measuredAt)}
          </Text>
          <Text variant="label" color="muted">
            {bindUnitsToNumbers(`Expected ${formatLevel(expectedRxDbm)}`)}
          </Text>
        </View>
        {note !== '' && <Text variant="detail">{note}</Text>}
      </View>
      <IconButton
        variant="quiet"
        icon={Trash}
        accessibilityLabel={`Delete the reading of ${formatLevel(rxDbm)}`}
        onPress={onDelete}
      />
    </View>
  );
}

/** The recorded measurements of one end, if it has any. */
export function MeasurementsCard({ siteId }: { siteId: SiteId }): ReactNode {
  const site = useDraft(({ plan }) => plan[`site${siteId}`]);
  const target = { linkStore: useLinkStore(), draftActions: useDraftActions(), siteId };
  const confirm = useConfirm();
  const showWriteError = useShowWriteError();
  const [isExpanded, setIsExpanded] = useState(false);
  const { measurements = [] } = site;
  if (measurements.length === 0) return null;

  async function deleteAfterConfirmation(measurement: Measurement): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this reading?',
      message: `${formatLevel(measurement.rxDbm)}, recorded on ${formatDateTime(measurement.measuredAt)}.`,
      confirmLabel: 'Delete reading',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteMeasurement(target, measurement.id);
    if (!result.ok) showWriteError(result.error);
  }

  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title={`Readings at ${getSiteLabel(site, siteId)}`} className="py-3">
          <SiteBadge siteId={siteId} />
        </CardHeader>
        {measurements.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((measurement) => (
          <MeasurementRow
            key={measurement.id}
            measurement={measurement}
            onDelete={() => void deleteAfterConfirmation(measurement)}
          />
        ))}
        {measurements.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="link"
            label={isExpanded ? 'Show fewer' : `Show all ${measurements.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowList>
    </Card>
  );
}

import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { bindUnitsToNumbers, formatCapacity } from '@/lib/format/figures';
import type { RadioMode } from '@/lib/link/schema';
import { describeModeLevels } from '@/lib/radios/describeRadio';

export function ModeRow({
  mode,
  onPress,
}: {
  mode: RadioMode;
  onPress?: () => void;
}): ReactElement {
  return (
    <Row
      label={`${mode.modulation} · ${formatCapacity(mode.capacityMbps)}`}
      detail={bindUnitsToNumbers(describeModeLevels(mode))}
      onPress={onPress}
    />
  );
}

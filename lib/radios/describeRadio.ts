import { formatCapacity } from '@/lib/format/figures';
import { formatCompactNumber } from '@/lib/format/numbers';
import type { RadioMode } from '@/lib/link/schema';

/** "5 modes, up to 450 Mbit/s". */
export function describeModes(modes: readonly RadioMode[]): string {
  const capacity = formatCapacity(Math.max(...modes.map((mode) => mode.capacityMbps)));
  return modes.length === 1 ? `1 mode, ${capacity}` : `${modes.length} modes, up to ${capacity}`;
}

/** "Threshold −77 dBm · max 23 dBm". */
export function describeModeLevels({ rxThresholdDbm, maxTxPowerDbm }: RadioMode): string {
  const threshold = `Threshold ${formatCompactNumber(rxThresholdDbm)} dBm`;
  if (maxTxPowerDbm === undefined) return threshold;
  return `${threshold} · max ${formatCompactNumber(maxTxPowerDbm)} dBm`;
}

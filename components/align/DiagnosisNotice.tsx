import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import type { Alignment } from '@/lib/align/alignment';
import { diagnoseLevel, type Diagnosis } from '@/lib/align/diagnosis';
import { MEASURED_LEVEL_FORMAT, suggestNegatedDbm } from '@/lib/align/measuredLevel';
import { getEntryValue, type NumberEntry } from '@/lib/input/numberEntry';

const APPEARANCES: Record<Diagnosis['status'], Pick<NoticeProps, 'tone' | 'icon'>> = {
  aligned: { tone: 'success', icon: CircleCheck },
  alignedWithCaveats: { tone: 'warning', icon: TriangleAlert },
  low: { tone: 'warning', icon: TriangleAlert },
  sideLobe: { tone: 'warning', icon: TriangleAlert },
  high: { tone: 'info', icon: Info },
};

interface DiagnosisNoticeProps {
  alignment: Alignment;
  entry: NumberEntry;
  onCorrectLevel: (rxDbm: number) => void;
}

/** The diagnosis of the typed level, or the question about its missing minus. */
export function DiagnosisNotice({
  alignment,
  entry,
  onCorrectLevel,
}: DiagnosisNoticeProps): ReactNode {
  const suggestedDbm = suggestNegatedDbm(entry);
  if (suggestedDbm !== null) {
    const level = `${MEASURED_LEVEL_FORMAT.format(suggestedDbm)} dBm`;
    return (
      <Notice
        tone="info"
        icon={Info}
        title={`Did you mean ${level}?`}
        message="Received levels are nearly always negative. Type + before one that is not."
        action={{ label: `Use ${level}`, onPress: () => onCorrectLevel(suggestedDbm) }}
      />
    );
  }

  const rxDbm = getEntryValue(entry);
  if (rxDbm === null) return null;
  const diagnosis = diagnoseLevel(rxDbm, alignment.expectedLevel, alignment.beamwidthDeg);
  return (
    diagnosis && (
      <Notice
        {...APPEARANCES[diagnosis.status]}
        title={diagnosis.title}
        message={diagnosis.advice}
      />
    )
  );
}

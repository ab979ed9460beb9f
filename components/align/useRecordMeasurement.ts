import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as createRandomUuid } from 'uuid';

import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { useServices } from '@/context/services';
import type { Alignment } from '@/lib/align/alignment';
import { recordMeasurement } from '@/lib/align/measurements';
import { getSaveStatus } from '@/lib/draft/draft';
import { MAX_MEASUREMENT_COUNT } from '@/lib/link/limits';
import { WRITE_ERROR_MESSAGES } from '@/lib/storage/writeResult';

const LIMIT_MESSAGE = `An end keeps up to ${MAX_MEASUREMENT_COUNT} readings. Delete one to make room.`;

interface MeasurementRecorder {
  isRecording: boolean;
  /** Why the last measurement was not stored. */
  errorMessage: string | null;
  /** Resolves to whether the measurement was stored. */
  recordLevel: (rxDbm: number, note: string) => Promise<boolean>;
}

export function useRecordMeasurement(alignment: Alignment): MeasurementRecorder {
  const { siteId, expectedLevel } = alignment;
  const { haptics } = useServices();
  const linkStore = useLinkStore();
  const draftActions = useDraftActions();
  const showToast = useShowToast();
  const [isRecording, setIsRecording] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function reportFailure(message: string): false {
    haptics.playFeedback('warning');
    setErrorMessage(message);
    return false;
  }

  async function recordLevel(rxDbm: number, note: string): Promise<boolean> {
    const { measurements = [] } = draftActions.getDraft().plan[`site${siteId}`];
    if (measurements.length >= MAX_MEASUREMENT_COUNT) return reportFailure(LIMIT_MESSAGE);

    const measurement = {
      id: createRandomUuid(),
      measuredAt: new Date().toISOString(),
      rxDbm,
      expectedRxDbm: expectedLevel.rxDbm,
      note: note.trim(),
    };
    setErrorMessage(null);
    setIsRecording(true);
    const result = await recordMeasurement({ linkStore, draftActions, siteId }, measurement);
    setIsRecording(false);
    if (!result.ok) return reportFailure(WRITE_ERROR_MESSAGES[result.error]);

    Keyboard.dismiss();
    haptics.playFeedback('success');
    const hasOtherEdits = getSaveStatus(draftActions.getDraft()) === 'modified';
    const reminder = hasOtherEdits ? '. Your other changes are still unsaved.' : '';
    showToast({ tone: 'success', message: `Reading saved in “${result.value.name}”${reminder}` });
    return true;
  }

  return { isRecording, errorMessage, recordLevel };
}

import { router } from 'expo-router';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useDraftActions } from '@/context/draft';
import { useServices } from '@/context/services';
import { useShowSheet } from '@/context/sheets';
import { splitAllCoordinatePairs } from '@/lib/link/editPlan';
import type { FieldPath } from '@/lib/link/fieldPaths';
import { validatePlan } from '@/lib/link/validatePlan';

import { SaveSheet } from './SaveSheet';

const PROFILE_SCREEN_FIELDS: FieldPath[] = ['clearanceMarginM', 'clutterHeightM'];

export function SaveButton(): ReactElement {
  const { haptics } = useServices();
  const { getDraft, updatePlan, revealInvalidField } = useDraftActions();
  const showSheet = useShowSheet();

  function startSave(): void {
    // A press on a button does not blur the focused field, so a typed pair is still in it.
    updatePlan(splitAllCoordinatePairs);
    const validation = validatePlan(getDraft().plan);
    if (validation.ok) {
      showSheet((close) => <SaveSheet plan={validation.plan} onClose={close} />);
      return;
    }
    haptics.playFeedback('warning');
    revealInvalidField(validation.firstInvalidField);
    if (PROFILE_SCREEN_FIELDS.includes(validation.firstInvalidField)) router.navigate('/profile');
  }

  return <IconButton variant="primary" icon={Save} accessibilityLabel="Save" onPress={startSave} />;
}

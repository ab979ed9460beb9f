import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useDraft } from '@/context/draft';
import { describeModes } from '@/lib/radios/describeRadio';

export function RadioChoiceRow(): ReactElement {
  const radio = useDraft(({ plan }) => plan.radio);
  return (
    <Row
      icon={RadioTower}
      label={radio?.name ?? 'Choose a radio'}
      detail={radio ? describeModes(radio.modes) : 'For availability at each capacity'}
      onPress={() => router.navigate('/radios')}
    />
  );
}
